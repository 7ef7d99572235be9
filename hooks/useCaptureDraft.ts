import { useMemo } from "react";

import { MAX_BATCH_PHOTO_COUNT } from "~/constants/limits";
import {
  addDraftShot,
  discardDraft,
  importDraftPhotos,
  removeDraftPhoto,
  saveDraftPhotos,
  type QueueCapture,
} from "~/hooks/draftPhotos";
import {
  createEmptyDraft,
  findDraft,
  updateDraft,
  useDraftStore,
  writeDraftState,
} from "~/hooks/useDraftStore";
import { useServices } from "~/hooks/useServices";
import { useSessionStore } from "~/hooks/useSessionStore";
import { showToast } from "~/hooks/useToastStore";
import type { CaptureDraft, DraftDetails, DraftKey, DraftPhoto } from "~/types/capture";
import { i18n } from "~/utils/i18n";
import { pickLibraryPhotos } from "~/utils/photoLibrary";

export interface DraftActions {
  addShot(uri: string): Promise<void>;
  /** Calls `onPick` when the user has picked photos, and resolves once they are in the draft. */
  addFromLibrary(onPick: () => void): Promise<boolean>;
  removePhoto(photo: DraftPhoto): Promise<void>;
  setDetails(changes: Partial<DraftDetails>): void;
  /** Resolves to a preview URI for each saved photo. */
  save(queueCapture: QueueCapture): Promise<string[]>;
  discard(): Promise<void>;
  /** Reads the store, for use after an `await`. */
  getCurrent(): CaptureDraft;
}

/** Returns the signed-in user's draft for a production, for one prop, or (both null) the inbox. */
export function useCaptureDraft(
  productionId: string | null,
  propId: string | null,
): [CaptureDraft, DraftActions] {
  const services = useServices();
  const userId = useSessionStore((state) => state.user?.id ?? null);
  const key = useMemo(
    (): DraftKey => ({ userId, productionId, propId }),
    [userId, productionId, propId],
  );
  const draft = useDraftStore((state) => findDraft(key, state.drafts)) ?? createEmptyDraft(key);

  const actions = useMemo((): DraftActions => {
    const getCurrent = (): CaptureDraft => findDraft(key) ?? createEmptyDraft(key);

    async function addFromLibrary(onPick: () => void): Promise<boolean> {
      void writeDraftState({ pickerKey: key });
      const files = await pickLibraryPhotos(
        MAX_BATCH_PHOTO_COUNT - getCurrent().photos.length,
      ).catch(() => {
        showToast({ message: i18n.t("capture.notice.libraryFailed") });
        return [];
      });
      if (files.length === 0) return false;
      void updateDraft(key, () => ({ skippedCount: 0, isStorageFull: false }));
      onPick();
      await importDraftPhotos(services, key, files);
      return true;
    }

    return {
      getCurrent,
      addFromLibrary,
      addShot: (uri) => addDraftShot(services, key, uri),
      removePhoto: (photo) => removeDraftPhoto(services, key, photo),
      setDetails: (changes) =>
        void updateDraft(key, ({ details }) => ({ details: { ...details, ...changes } })),
      save: (queueCapture) => saveDraftPhotos(services, key, queueCapture),
      discard: () => discardDraft(services, key),
    };
  }, [services, key]);

  return [draft, actions];
}
