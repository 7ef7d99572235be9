import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PhotoStackCard } from "~/components/capture/PhotoStackCard";
import { Button } from "~/components/common/Button";
import { Screen } from "~/components/common/Screen";
import { ScrollBody } from "~/components/common/ScrollBody";
import { Text } from "~/components/common/Text";
import { useAnnouncement } from "~/hooks/useAnnouncement";
import { useScreenBackHandler } from "~/hooks/useScreenBackHandler";
import { useIsOnline } from "~/hooks/useWaitingChanges";

export interface SavedBatch {
  previewUris: string[];
  /** Says how many props were saved, and where. */
  message: string;
  /** The photos that are still in the draft. */
  remainingCount: number;
}

interface SavedStepProps {
  batch: SavedBatch;
  onContinue: () => void;
  onPullAnother: () => void;
  onDone: () => void;
}

export function SavedStep({
  batch: { previewUris, message, remainingCount },
  onContinue,
  onPullAnother,
  onDone,
}: SavedStepProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const onLeave = remainingCount > 0 ? onContinue : onDone;
  useScreenBackHandler(onLeave);
  useAnnouncement(message);

  const footer =
    remainingCount > 0 ? (
      <Button
        label={t("capture.saved.remaining", { count: remainingCount })}
        onPress={onContinue}
      />
    ) : (
      <>
        <Button icon="camera" label={t("capture.saved.pullAnother")} onPress={onPullAnother} />
        <Button variant="secondary" label={t("common.done")} onPress={onDone} />
      </>
    );

  return (
    <Screen leading="close" title={t("capture.title")} onLeadingPress={onLeave}>
      <ScrollBody footer={footer}>
        <PhotoStackCard hasCheckMark photoUris={previewUris} title={t("capture.saved.title")}>
          <Text variant="bodyLarge" style={styles.text}>
            {message}
          </Text>
          {!isOnline && (
            <Text variant="bodySmall" color="onSurfaceVariant" style={styles.text}>
              {t("capture.saved.offline")}
            </Text>
          )}
        </PhotoStackCard>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: "100%", textAlign: "center" },
});
