import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PhotoStrip } from "~/components/capture/PhotoStrip";
import { Button } from "~/components/common/Button";
import { Notice } from "~/components/common/Notice";
import { MAX_BATCH_PHOTO_COUNT } from "~/constants/limits";
import { spacing } from "~/constants/theme";
import type { CaptureDraft, DraftPhoto } from "~/types/capture";

export interface DraftPhotosProps {
  draft: CaptureDraft;
  onOpenCamera: () => void;
  onOpenLibrary: () => void;
  onRemovePhoto: (photo: DraftPhoto) => void;
}

/** The photos of the next batch, what went wrong with any of them, and the ways to add more. */
export function DraftPhotos({
  draft: { photos, importingCount, skippedCount, isStorageFull },
  onOpenCamera,
  onOpenLibrary,
  onRemovePhoto,
}: DraftPhotosProps): ReactElement {
  const { t } = useTranslation();
  const max = MAX_BATCH_PHOTO_COUNT;
  const remainingCount = photos.length + importingCount - max;
  const unreadableCount = photos.filter((photo) => photo.isUnreadable).length;

  return (
    <View style={styles.container}>
      {photos.length + importingCount > 0 && (
        <PhotoStrip
          photos={photos.slice(0, max)}
          importingCount={importingCount}
          onRemove={onRemovePhoto}
        />
      )}
      {isStorageFull && <Notice isError message={t("errors.storage_full")} />}
      {skippedCount > 0 && (
        <Notice isError message={t("capture.notice.leftOut", { count: skippedCount })} />
      )}
      {unreadableCount > 0 && (
        <Notice isError message={t("capture.notice.failed", { count: unreadableCount })} />
      )}
      {remainingCount > 0 && (
        <Notice message={t("capture.notice.overLimit", { max, remainingCount })} />
      )}
      {remainingCount === 0 && <Notice message={t("capture.viewfinder.batchFull", { max })} />}
      {remainingCount < 0 && (
        <View style={styles.sources}>
          <Button
            variant="secondary"
            icon="camera-outline"
            label={t("capture.camera")}
            isDisabled={importingCount > 0}
            onPress={onOpenCamera}
            style={styles.source}
          />
          <Button
            variant="secondary"
            icon="image-multiple-outline"
            label={t("capture.library")}
            isDisabled={importingCount > 0}
            onPress={onOpenLibrary}
            style={styles.source}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  sources: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  source: { flexGrow: 1, minWidth: "40%" },
});
