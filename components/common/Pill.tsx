import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import { radius, spacing } from "~/constants/theme";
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
  const { content, fill } = TONE_COLORS[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[content] }]} />}
      {icon && <Icon name={icon} size={14} color={colors[content]} />}
      <Text variant="labelSmall" color={content} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
