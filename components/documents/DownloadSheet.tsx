import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { Button } from "~/components/common/Button";
import { ErrorText } from "~/components/common/ErrorText";
import { ProgressBar } from "~/components/common/ProgressBar";
import { Text } from "~/components/common/Text";
import { DocumentIcon } from "~/components/documents/DocumentIcon";
import { Sheet } from "~/components/popups/Sheet";
import { spacing } from "~/constants/theme";
import { useAnnouncement } from "~/hooks/useAnnouncement";
import type { DownloadState } from "~/hooks/useDocumentDownload";
import { useDocumentSharing } from "~/hooks/useDocumentSharing";

interface DownloadSheetProps {
  state: Exclude<DownloadState, { status: "idle" }>;
  onClose: () => void;
}

/** Follows a document or an export from its request to the share sheet. */
export function DownloadSheet({ state, onClose }: DownloadSheetProps): ReactElement {
  const { t } = useTranslation();
  const shareDocument = useDocumentSharing();
  const title = t(`documents.download.${state.status}`);
  const kindTitle = t(`documents.kinds.${state.kind}.title`);
  useAnnouncement(title);

  return (
    <Sheet title={title} ignoresBackdropPress={state.status === "running"} onClose={onClose}>
      <View aria-live="polite" collapsable={false} style={styles.summary}>
        <DocumentIcon kind={state.kind} />
        <View style={styles.texts}>
          <Text variant="titleMedium">{kindTitle}</Text>
          {state.status === "running" && state.progress !== null && (
            <ProgressBar progress={state.progress} label={kindTitle} />
          )}
          {state.status === "done" && (
            <Text variant="bodySmall" color="onSurfaceVariant">
              {t("documents.download.savedOnPhone")}
            </Text>
          )}
          {state.status === "failed" && <ErrorText message={state.errorMessage} />}
        </View>
        {state.status === "running" && state.progress === null && (
          <ActivityIndicator aria-label={t("common.loading")} />
        )}
      </View>
      {state.status === "done" && (
        <Button
          icon="export-variant"
          label={t("documents.download.share")}
          onPress={() => shareDocument(state.document)}
        />
      )}
      {state.status === "failed" && <Button label={t("common.retry")} onPress={state.retry} />}
      <Button
        variant="secondary"
        label={t(state.status === "done" ? "common.done" : "common.cancel")}
        onPress={onClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  texts: { flex: 1, gap: spacing.xs },
});
