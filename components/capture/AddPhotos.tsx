import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CameraOverlay } from "~/components/capture/CameraOverlay";
import { DraftPhotos } from "~/components/capture/DraftPhotos";
import { PhotoCamera } from "~/components/capture/PhotoCamera";
import { SaveProgressBar } from "~/components/capture/SaveProgressBar";
import { Button } from "~/components/common/Button";
import { DiscardPhotosSheet } from "~/components/popups/DiscardPhotosSheet";
import { Sheet } from "~/components/popups/Sheet";
import { MAX_BATCH_PHOTO_COUNT } from "~/constants/limits";
import { useCaptureDraft } from "~/hooks/useCaptureDraft";
import { countDraftPhotos } from "~/hooks/useDraftStore";
import { useProductionId } from "~/hooks/useProductionId";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { showToast } from "~/hooks/useToastStore";
import { playHaptic } from "~/utils/haptics";

interface AddPhotosProps {
  propId: string;
  onClose?: () => void;
}

/** Adds photos from the camera or the library to an existing prop. */
export function AddPhotos({ propId, onClose }: AddPhotosProps): ReactElement {
  const { t } = useTranslation();
  const productionId = useProductionId();
  const [draft, actions] = useCaptureDraft(productionId, propId);
  const [step, setStep] = useState<"sheet" | "camera" | "discard">("sheet");
  const [isResumed] = useState(draft.photos.length > 0);
  const count = Math.min(draft.photos.length, MAX_BATCH_PHOTO_COUNT);
  const addLabel = count > 0 ? t("capture.addPhotos.add", { count }) : t("common.add");

  function discardAndClose(): void {
    void actions.discard();
    onClose?.();
  }

  function requestClose(): void {
    if (draft.saveProgress) return;
    if (countDraftPhotos(draft) > 0) setStep("discard");
    else discardAndClose();
  }

  async function saveBatch(): Promise<void> {
    setStep("sheet");
    const engine = getSyncEngine();
    const previewUris = await actions.save(({ photo }) =>
      engine.addPhotos(productionId, propId, [photo]),
    );
    if (previewUris.length === 0) return;

    playHaptic("success");
    showToast({ message: t("capture.addPhotos.added", { count: previewUris.length }) });
    if (actions.getCurrent().photos.length === 0) discardAndClose();
  }

  async function openLibrary(): Promise<void> {
    const hasPicked = await actions.addFromLibrary(() => setStep("sheet"));
    // A skipped file keeps the sheet open, so that the user reads about it first.
    if (hasPicked && actions.getCurrent().skippedCount === 0) await saveBatch();
  }

  if (step === "camera") {
    return (
      <CameraOverlay>
        <PhotoCamera
          draft={draft}
          hint={t("capture.addPhotos.title")}
          reviewLabel={t("capture.viewfinder.review")}
          submitLabel={addLabel}
          onShot={actions.addShot}
          onOpenLibrary={openLibrary}
          onReview={() => setStep("sheet")}
          onSubmit={saveBatch}
          onClose={() => setStep("sheet")}
        />
      </CameraOverlay>
    );
  }

  if (step === "discard") {
    return (
      <DiscardPhotosSheet
        photoCount={countDraftPhotos(draft)}
        onConfirm={discardAndClose}
        onClose={() => setStep("sheet")}
      />
    );
  }

  return (
    <Sheet
      title={t(isResumed ? "capture.addPhotos.unsavedTitle" : "capture.addPhotos.title")}
      onClose={requestClose}
    >
      {draft.saveProgress ? (
        <SaveProgressBar {...draft.saveProgress} />
      ) : (
        <>
          <DraftPhotos
            draft={draft}
            onOpenCamera={() => setStep("camera")}
            onOpenLibrary={openLibrary}
            onRemovePhoto={actions.removePhoto}
          />
          {count > 0 && (
            <Button label={addLabel} isDisabled={draft.importingCount > 0} onPress={saveBatch} />
          )}
        </>
      )}
    </Sheet>
  );
}
