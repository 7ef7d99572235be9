import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import { radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";
import type { IconName } from "~/types/icons";

const TONE_COLORS = {
  neutral: { content: "onSurfaceVariant", fill: "surfaceVariant" },
  warning: { content: "link", fill: "linkContainer" },
  pulled: { content: "pulled", fill: "pulledContainer" },
  returned: { content: "returned", fill: "returnedContainer" },
  missing: { content: "missing", fill: "missingContainer" },
  media: { content: "onMedia", fill: "mediaScrim" },
} as const;

export type PillTone = keyof typeof TONE_COLORS;

interface PillProps {
  label: string;
  tone?: PillTone;
  icon?: IconName;
  hasDot?: boolean;
}

export const Pill = memo(function Pill({
  label,
  tone = "neutral",
  icon,
  hasDot = false,
}: PillProps): ReactElement {
  const { colors } = useAppTheme();
  const fillStyles = useFillStyles();
  const { content, fill } = TONE_COLORS[tone];
  const pillStyle = [styles.pill, fillStyles[fill]];
  const hasLeading = hasDot || icon !== undefined;

  // Lists hold many pills, so one with only a label needs no view around its text.
  const text = (
    <Text
      variant="labelSmall"
      color={content}
      numberOfLines={1}
      style={hasLeading ? styles.label : pillStyle}
    >
      {label}
    </Text>
  );
  if (!hasLeading) return text;

  return (
    <View style={[pillStyle, styles.row]}>
      {hasDot && <View style={[styles.dot, fillStyles[content]]} />}
      {icon && <Icon name={icon} size={14} color={colors[content]} />}
      {text}
    </View>
  );
});

const useFillStyles = createThemedStyles(({ elevation, ...colors }) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, backgroundColor]) => [name, { backgroundColor }]),
  ),
);

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    maxWidth: "100%",
    overflow: "hidden",
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
