import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";

export interface SkeletonRow {
  height: number;
  columnCount?: number;
}

/** The loading state: pulsing blocks in the shape of the content to come. */
export function Skeleton({ rows }: { rows: readonly SkeletonRow[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.rows, pulseStyle]}
    >
      {rows.map(({ height, columnCount = 1 }, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { height }]}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={styles.block} />
          ))}
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rows: { gap: spacing.md },
  row: { flexDirection: "row", gap: spacing.md },
  block: { flex: 1, borderRadius: radius.card, backgroundColor: colors.surfaceVariant },
}));
