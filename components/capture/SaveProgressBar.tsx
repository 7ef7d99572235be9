import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "~/components/common/ProgressBar";
import { Text } from "~/components/common/Text";
import { spacing } from "~/constants/theme";
import type { SaveProgress } from "~/types/capture";

export function SaveProgressBar({ photoIndex, photoCount }: SaveProgress): ReactElement {
  const { t } = useTranslation();
  const label = t("capture.saving.progress", { number: photoIndex + 1, total: photoCount });
  return (
    <View style={styles.container}>
      <Text aria-hidden color="onSurfaceVariant" style={styles.label}>
        {label}
      </Text>
      {/* The photo being compressed counts as half done. */}
      <ProgressBar label={label} progress={(photoIndex + 0.5) / photoCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: "stretch", gap: spacing.md, paddingBottom: spacing.sm },
  label: { textAlign: "center" },
});
