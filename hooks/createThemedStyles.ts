import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from "react-native";

import { darkTheme, lightTheme, type AppTheme } from "~/constants/theme";
import { useAppTheme } from "~/hooks/useAppTheme";

/** Builds one style sheet per theme and returns a hook that selects the active one. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (colors: AppTheme["colors"]) => Styles): () => Styles {
  const darkStyles = StyleSheet.create(createStyles(darkTheme.colors));
  const lightStyles = StyleSheet.create(createStyles(lightTheme.colors));
  return function useStyles() {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}
