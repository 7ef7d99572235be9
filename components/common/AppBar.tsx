import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "~/components/common/IconButton";
import { Text } from "~/components/common/Text";
import { fixedColors, spacing } from "~/constants/theme";
import { useIsLargeText } from "~/hooks/useIsLargeText";

export interface AppBarProps {
  title: string;
  subtitle?: string;
  leading?: "back" | "close" | "none";
  /** Replaces going back as the leading button's action. */
  onLeadingPress?: () => void;
  /** `IconButton`s with `background="accent"`. */
  actions?: ReactNode;
}

// The bar has a fixed height, like the platforms' own, so its text scales less than the page's.
const MAX_FONT_SCALE = 1.3;
const HEIGHT = 56;
const LARGE_TEXT_HEIGHT = 64;

export const AppBar = memo(function AppBar({
  title,
  subtitle,
  leading = "back",
  onLeadingPress,
  actions,
}: AppBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();

  return (
    <View
      style={[
        styles.bar,
        {
          height: insets.top + (isLargeText ? LARGE_TEXT_HEIGHT : HEIGHT),
          paddingTop: insets.top,
          paddingHorizontal: Math.max(insets.left, insets.right) + spacing.xs,
        },
      ]}
    >
      {leading !== "none" && (
        <IconButton
          background="accent"
          icon={leading === "back" ? "arrow-left" : "close"}
          label={t(`common.${leading}`)}
          onPress={onLeadingPress ?? navigation.goBack}
        />
      )}
      <View style={[styles.titles, leading === "none" && styles.titlesWithoutLeading]}>
        <Text
          role="heading"
          variant="titleLarge"
          color="onAccent"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="bodySmall"
            color="onAccent"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: fixedColors.accent,
    gap: spacing.xs,
  },
  titles: { flex: 1, paddingRight: spacing.sm },
  titlesWithoutLeading: { paddingLeft: spacing.md },
});
