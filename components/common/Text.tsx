import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { MD3TypescaleKey } from "react-native-paper";

import type { ColorName } from "~/constants/theme";
import { useAppTheme } from "~/hooks/useAppTheme";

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
  const { colors, fonts } = useAppTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[fonts[variant], { color: colors[color] }, style]}
    />
  );
}
