import type { ReactElement } from "react";
import { View } from "react-native";

import { fixedColors, radius } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Without a label the bar is decorative and hidden from screen readers. */
  label?: string;
  color?: string;
}

export function ProgressBar({
  progress,
  label,
  color = fixedColors.accent,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(progress * 100);
  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: color }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 4,
    overflow: "hidden",
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  fill: { height: "100%", borderRadius: radius.pill },
}));
