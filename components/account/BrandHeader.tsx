import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Text } from "~/components/common/Text";
import { LOGO_PATH, LOGO_VIEW_BOX } from "~/constants/logo";
import { MAX_CONTENT_WIDTH, fixedColors, spacing } from "~/constants/theme";
import { useIsShortWindow } from "~/hooks/useIsShortWindow";

const LOGO_SIZE = 64;
const WINDOW_HEIGHT_FRACTION = 0.34;

export function BrandHeader(): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isCompact = useIsShortWindow();

  return (
    <View style={[styles.header, !isCompact && { minHeight: height * WINDOW_HEIGHT_FRACTION }]}>
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <View aria-hidden style={styles.logo}>
          <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox={LOGO_VIEW_BOX}>
            <Path d={LOGO_PATH} fill={fixedColors.onAccent} fillRule="evenodd" />
          </Svg>
        </View>
        {/* The name is part of the logo. */}
        <Text role="heading" variant="displaySmall" color="onAccent" allowFontScaling={false}>
          {t("common.appName")}
        </Text>
        {!isCompact && (
          <Text variant="bodyLarge" color="onAccent">
            {t("account.tagline")}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: "center",
    justifyContent: "flex-end",
    backgroundColor: fixedColors.accent,
  },
  content: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, padding: spacing.xl, gap: spacing.xs },
  compactContent: { flexDirection: "row", alignItems: "center" },
  // Cancels the view box's left padding, which aligns the tag with the text.
  logo: { marginLeft: -spacing.md },
});
