import type { ReactElement } from "react";
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { MD3TypescaleKey } from "react-native-paper";

import { fonts, type ColorName } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";

interface TextProps extends NativeTextProps {
  variant?: `${MD3TypescaleKey}`;
  color?: ColorName;
}

/** Text in one of the theme's type variants and colours. */
export function Text({
  variant = "bodyMedium",
  color = "onSurface",
  style,
  ...textProps
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[fontStyles[variant], colorStyles[color], style]}
    />
  );
}

const fontStyles = StyleSheet.create(fonts);

const useColorStyles = createThemedStyles(({ elevation, ...colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
