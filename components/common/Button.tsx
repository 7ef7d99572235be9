import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { ActivityIndicator, TouchableRipple } from "react-native-paper";

import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radius, spacing, type ColorName } from "~/constants/theme";
import { useAppTheme } from "~/hooks/useAppTheme";
import type { IconName } from "~/types/icons";

type ButtonVariant = "primary" | "secondary" | "destructive" | "text" | "media";

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; fill?: ColorName }> = {
  primary: { content: "onAccent", fill: "accent" },
  secondary: { content: "onSurface", fill: "surface" },
  destructive: { content: "onDestructive", fill: "destructive" },
  text: { content: "link" },
  media: { content: "onMedia", fill: "mediaScrim" },
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  accessibilityLabel,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { content, fill } = VARIANT_COLORS[variant];
  const isCompact = variant === "text" || variant === "media";
  const contentColor = isDisabled ? "onSurfaceDisabled" : content;

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colors[isDisabled ? "surfaceDisabled" : fill] },
        variant === "secondary" && { borderWidth: 1, borderColor: colors.outlineVariant },
        isCompact && styles.compactButton,
        variant === "media" && styles.mediaButton,
        style,
      ]}
    >
      <View style={styles.content}>
        {isLoading && <ActivityIndicator aria-hidden size={18} color={colors[contentColor]} />}
        {icon && !isLoading && <Icon name={icon} size={20} color={colors[contentColor]} />}
        <Text
          variant={isCompact ? "labelLarge" : "titleMedium"}
          color={contentColor}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  compactButton: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  mediaButton: { paddingHorizontal: spacing.lg, borderRadius: radius.pill },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
