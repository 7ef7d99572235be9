import type { ReactElement } from "react";
import { Pressable, View, useWindowDimensions } from "react-native";

import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import { MIN_TOUCH_SIZE, radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";
import type { IconName } from "~/types/icons";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a toggle; without it the chip is a button. */
  isSelected?: boolean;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

const MAX_WIDTH = 240;

export function Chip({
  label,
  onPress,
  isSelected,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const maxWidth = Math.min(MAX_WIDTH * Math.max(fontScale, 1), width - 2 * spacing.lg);
  const contentColor = isSelected ? "inverseOnSurface" : "onSurface";

  return (
    <Pressable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.touchArea, { maxWidth }, pressed && styles.pressed]}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="labelMedium" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={colors[contentColor]} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingVertical: spacing.xs },
  pressed: { opacity: 0.6 },
  chip: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface },
  label: { flexShrink: 1 },
}));
