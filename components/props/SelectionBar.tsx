import type { ReactElement } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { TouchableRipple } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import { MAX_CONTENT_WIDTH, radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";
import type { IconName } from "~/types/icons";

export interface SelectionBarButton {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface SelectionBarProps {
  buttons: readonly SelectionBarButton[];
  isDisabled: boolean;
}

/** The toolbar that takes the main button's position in select mode. */
export function SelectionBar({ buttons, isDisabled }: SelectionBarProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.bar, { paddingBottom: insets.bottom + spacing.xs }]}
    >
      {buttons.map(({ icon, label, accessibilityLabel, isDestructive, onPress }) => {
        const enabledColor = isDestructive ? "error" : "onSurface";
        const color = isDisabled ? "onSurfaceDisabled" : enabledColor;
        return (
          <TouchableRipple
            key={icon}
            borderless
            role="button"
            aria-label={accessibilityLabel ?? label}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={styles.button}
          >
            <View style={styles.buttonContent}>
              <Icon name={icon} color={colors[color]} />
              <Text variant="labelSmall" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: "row",
    justifyContent: "center",
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  button: {
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH / 4,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  buttonContent: { alignItems: "center", gap: spacing.xs },
}));
