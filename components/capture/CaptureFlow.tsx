import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DetailFields } from "~/components/capture/DetailFields";
import { DraftPhotos } from "~/components/capture/DraftPhotos";
import { DraftScreen } from "~/components/capture/DraftScreen";
import { PhotoCamera } from "~/components/capture/PhotoCamera";
import { SavedStep, type SavedBatch } from "~/components/capture/SavedStep";
import { SavingStep } from "~/components/capture/SavingStep";
import { Button } from "~/components/common/Button";
import { ErrorText } from "~/components/common/ErrorText";
import { ScrollBody } from "~/components/common/ScrollBody";
import { MAX_BATCH_PHOTO_COUNT, MAX_PROP_NAME_LENGTH } from "~/constants/limits";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import type { DraftActions } from "~/hooks/useCaptureDraft";
import { countDraftPhotos } from "~/hooks/useDraftStore";
import { getSyncEngine } from "~/hooks/useSessionStore";
import type { CaptureDraft } from "~/types/capture";
import type { ProductionView } from "~/types/sync";
import { resolveDetails } from "~/utils/captureDetails";
import { playHaptic } from "~/utils/haptics";
import { validateText } from "~/utils/textValidation";

interface CaptureFlowProps {
  draft: CaptureDraft;
  actions: DraftActions;
  /** Null until the user has chosen one in `productionField`. */
  productionId: string | null;
  /** Null while it is being read. */
  production: ProductionView | null;
  productionField?: ReactNode;
  startsWithCamera: boolean;
  /** Called after the draft was removed. */
  onExit: (reason: "done" | "discarded") => void;
}

/** Takes a draft from the camera or the library, through its details, to "Saved!". */
export function CaptureFlow({
  draft,
  actions,
  productionId,
  production,
  productionField,
  startsWithCamera,
  onExit,
}: CaptureFlowProps): ReactElement | null {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isCameraOpen, setIsCameraOpen] = useState(startsWithCamera);
  const [cameraHint, setCameraHint] = useState<string>();
  const [savedBatch, setSavedBatch] = useState<SavedBatch | null>(null);
  const [isSaveBlocked, setIsSaveBlocked] = useState(false);

  const details = production ? resolveDetails(draft.details, production) : draft.details;
  const { warehouseId } = details;
  const warehouse = production?.warehouses.find(({ id }) => id === warehouseId);
  const count = Math.min(draft.photos.length, MAX_BATCH_PHOTO_COUNT);
  const isFull = draft.photos.length === MAX_BATCH_PHOTO_COUNT;
  const nameError = validateText(details.name, { maxLength: MAX_PROP_NAME_LENGTH });
  const choiceError =
    productionId === null
      ? t("capture.share.chooseProduction")
      : !production || warehouseId === undefined
        ? t("capture.chooseWarehouse")
        : undefined;
  const formError = choiceError ?? nameError;

  const hasNewShare =
    savedBatch && countDraftPhotos(draft) + draft.skippedCount > savedBatch.remainingCount;
  if (hasNewShare) setSavedBatch(null);

  function getSaveLabel(): string {
    if (!warehouse) return count > 0 ? t("capture.save", { count }) : t("common.save");
    return count > 0
      ? t("capture.saveTo", { count, warehouse: warehouse.name })
      : t("capture.saveToWarehouse", { warehouse: warehouse.name });
  }

  const saving = useAsyncAction(async (targetProductionId: string, keepsShooting: boolean) => {
    const engine = getSyncEngine();
    const fields = { ...details, name: details.name.trim(), warehouseId: warehouseId ?? null };
    const previewUris = await actions.save((capture) =>
      engine.createCaptures(targetProductionId, [capture], fields),
    );
    if (previewUris.length === 0) return;

    playHaptic("success");
    const remainingCount = actions.getCurrent().photos.length;
    const message = t("capture.saved.message", {
      count: previewUris.length,
      warehouse: warehouse?.name ?? t("common.unassigned"),
    });
    if (remainingCount === 0) actions.setDetails({ name: "" });
    if (keepsShooting && remainingCount === 0) {
      // A toast would cover the shutter.
      setCameraHint(message);
      setIsCameraOpen(true);
    } else {
      setCameraHint(undefined);
      setSavedBatch({ previewUris, message, remainingCount });
    }
  });

  function saveBatch({ keepsShooting }: { keepsShooting: boolean }): void {
    setIsCameraOpen(false);
    setIsSaveBlocked(formError !== undefined);
    if (!formError && productionId !== null) void saving.run(productionId, keepsShooting);
  }

  function exitFlow(reason: "done" | "discarded"): void {
    void actions.discard();
    onExit(reason);
  }

  function openLibrary(): void {
    void actions.addFromLibrary(() => setIsCameraOpen(false));
  }

  // Another share can cover this screen, and only one camera preview may be mounted.
  if (!isFocused && isCameraOpen) return null;
  if (saving.isPending) return <SavingStep photos={draft.photos} progress={draft.saveProgress} />;

  if (savedBatch) {
    return (
      <SavedStep
        batch={savedBatch}
        onContinue={() => setSavedBatch(null)}
        onPullAnother={() => {
          setSavedBatch(null);
          setIsCameraOpen(true);
        }}
        onDone={() => exitFlow("done")}
      />
    );
  }

  if (isCameraOpen) {
    const saveLabel = isFull ? t("capture.saveAndContinue") : getSaveLabel();
    return (
      <PhotoCamera
        draft={draft}
        hint={cameraHint ?? t("capture.noPhotos")}
        reviewLabel={t("capture.viewfinder.details")}
        submitLabel={formError ? t("common.next") : saveLabel}
        onShot={actions.addShot}
        onOpenLibrary={openLibrary}
        onReview={() => setIsCameraOpen(false)}
        onSubmit={() => (formError ? setIsCameraOpen(false) : saveBatch({ keepsShooting: isFull }))}
        onClose={() =>
          actions.getCurrent().photos.length > 0 ? setIsCameraOpen(false) : exitFlow("discarded")
        }
      />
    );
  }

  const isSaveDisabled = count === 0 || draft.importingCount > 0;
  const footer = (
    <>
      <ErrorText message={isSaveBlocked ? formError : saving.errorMessage} />
      <Button
        label={getSaveLabel()}
        isDisabled={isSaveDisabled}
        onPress={() => saveBatch({ keepsShooting: false })}
      />
      {isFull && !isSaveDisabled && (
        <Button
          variant="secondary"
          label={t("capture.saveAndContinue")}
          onPress={() => saveBatch({ keepsShooting: true })}
        />
      )}
    </>
  );

  return (
    <DraftScreen
      title={count > 0 ? t("capture.titleWithCount", { count }) : t("capture.title")}
      draft={draft}
      onDiscard={() => exitFlow("discarded")}
    >
      <ScrollBody footer={footer}>
        <DraftPhotos
          draft={draft}
          onOpenCamera={() => setIsCameraOpen(true)}
          onOpenLibrary={openLibrary}
          onRemovePhoto={actions.removePhoto}
        />
        {productionField}
        {productionId !== null && (
          <DetailFields
            production={production}
            details={details}
            isBatch={count > 1}
            nameError={nameError}
            onChange={actions.setDetails}
          />
        )}
      </ScrollBody>
    </DraftScreen>
  );
}
