import { StatusBar } from "expo-status-bar";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyState } from "~/components/common/EmptyState";
import { IconButton } from "~/components/common/IconButton";
import { darkTheme, spacing } from "~/constants/theme";

type CameraNoticeProps = ComponentProps<typeof EmptyState> & { onClose: () => void };

/** Fills the screen in place of a camera that cannot be shown. */
export function CameraNotice({ onClose, ...emptyStateProps }: CameraNoticeProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <ThemeProvider theme={darkTheme}>
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.topBar}>
          <IconButton background="media" icon="close" label={t("common.close")} onPress={onClose} />
        </View>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState {...emptyStateProps} />
        </ScrollView>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkTheme.colors.background },
  topBar: { paddingTop: spacing.md, paddingHorizontal: spacing.md },
  content: { flexGrow: 1 },
});
