import { Platform, type TextInputProps } from "react-native";

import type { AppTheme } from "~/constants/theme";

/** Returns the theme's colours for a text input's placeholder, cursor, selection and keyboard. */
export function getTextInputColors({ colors, dark }: AppTheme): TextInputProps {
  return {
    placeholderTextColor: colors.onSurfaceVariant,
    cursorColor: colors.link,
    selectionHandleColor: colors.link,
    // Android paints this colour behind selected text as it is, while iOS derives a tint from it.
    selectionColor: Platform.OS === "android" ? colors.textSelection : colors.link,
    keyboardAppearance: dark ? "dark" : "light",
  };
}
