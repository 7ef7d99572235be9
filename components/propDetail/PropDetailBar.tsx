import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppBar } from "~/components/common/AppBar";
import { IconButton } from "~/components/common/IconButton";
import { MediaBar } from "~/components/propDetail/MediaBar";

interface PropDetailBarProps {
  title: string;
  /** False once the photo has scrolled away; the floating buttons then become the app bar. */
  isOverPhoto: boolean;
  onOpenMenu: () => void;
}

export function PropDetailBar({
  title,
  isOverPhoto,
  onOpenMenu,
}: PropDetailBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menuButton = (
    <IconButton
      background={isOverPhoto ? "media" : "accent"}
      icon="dots-vertical"
      label={t("common.moreOptions")}
      onPress={onOpenMenu}
    />
  );

  return isOverPhoto ? (
    <MediaBar>
      <IconButton
        background="media"
        icon="arrow-left"
        label={t("common.back")}
        onPress={navigation.goBack}
      />
      {menuButton}
    </MediaBar>
  ) : (
    <View style={styles.bar}>
      <AppBar title={title} actions={menuButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1 },
});
