import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Icon } from "~/components/common/Icon";
import { MIN_TOUCH_SIZE, fixedColors, radius } from "~/constants/theme";
import { useAppTheme } from "~/hooks/useAppTheme";
import type { IconName } from "~/types/icons";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** What lies behind the button: a page, the app bar, or a photo. */
  background?: "surface" | "accent" | "media";
  isDisabled?: boolean;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  background = "surface",
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const color = {
    surface: colors.onSurfaceVariant,
    accent: colors.onAccent,
    media: colors.onMedia,
  }[background];

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, background === "media" && styles.media, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  media: { backgroundColor: fixedColors.mediaScrim },
  disabled: { opacity: 0.4 },
});
