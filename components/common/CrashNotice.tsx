import { reloadAppAsync } from "expo";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/common/Button";
import { EmptyState } from "~/components/common/EmptyState";
import { ScrollBody } from "~/components/common/ScrollBody";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";

export function CrashNotice(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dark } = useAppTheme();
  return (
    <View style={styles.screen}>
      <StatusBar style={dark ? "light" : "dark"} />
      <ScrollBody>
        <EmptyState
          icon="alert-outline"
          title={t("common.crash.title")}
          message={t("common.crash.message")}
        />
        <Button label={t("common.crash.restart")} onPress={reloadAppAsync} />
      </ScrollBody>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
