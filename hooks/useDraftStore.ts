import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { CaptureDraft, DraftKey } from "~/types/capture";

interface DraftState {
  /** The drafts of every account on this phone. */
  drafts: CaptureDraft[];
  /** The draft that opened the photo library last. */
  pickerKey: DraftKey | null;
}

/** Returns `draft` as a restart must find it: an import or a save that was running has ended. */
function toStoredDraft(draft: CaptureDraft): CaptureDraft {
  const skippedCount = draft.skippedCount + draft.importingCount;
  return { ...draft, skippedCount, importingCount: 0, saveProgress: null };
}

export const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({ drafts: [], pickerKey: null }), {
    name: "capture-drafts",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: (state) => ({ ...state, drafts: state.drafts.map(toStoredDraft) }),
    // `useIncomingPhotos` hydrates the store before it accepts a share.
    skipHydration: true,
  }),
);

export function getInboxKey(userId: string | null): DraftKey {
  return { userId, productionId: null, propId: null };
}

export function createEmptyDraft(key: DraftKey): CaptureDraft {
  return {
    key,
    photos: [],
    details: { name: "", decorId: null, actorId: null },
    importingCount: 0,
    skippedCount: 0,
    isStorageFull: false,
    saveProgress: null,
  };
}

export function findDraft(
  key: DraftKey,
  drafts = useDraftStore.getState().drafts,
): CaptureDraft | undefined {
  return drafts.find(
    (draft) =>
      draft.key.userId === key.userId &&
      draft.key.productionId === key.productionId &&
      draft.key.propId === key.propId,
  );
}

/** Includes the files that are still being copied. */
export function countDraftPhotos(draft: CaptureDraft): number {
  return draft.photos.length + draft.importingCount;
}

/** Counts the photos that were shared while signed out and wait for a sign-in. */
export function useSharedPhotoCount(): number {
  const draft = useDraftStore((state) => findDraft(getInboxKey(null), state.drafts));
  return draft ? countDraftPhotos(draft) : 0;
}

/** Applies `changes` at once, and resolves to whether they also reached the disk. */
export async function writeDraftState(changes: Partial<DraftState>): Promise<boolean> {
  try {
    await useDraftStore.setState(changes);
    return true;
  } catch {
    return false;
  }
}

function listOtherDrafts(...keys: DraftKey[]): CaptureDraft[] {
  const excludedDrafts = keys.map((key) => findDraft(key));
  return useDraftStore.getState().drafts.filter((draft) => !excludedDrafts.includes(draft));
}

/** Creates the draft if it does not exist. Resolves like `writeDraftState`. */
export function updateDraft(
  key: DraftKey,
  getChanges: (draft: CaptureDraft) => Partial<CaptureDraft>,
): Promise<boolean> {
  const draft = findDraft(key) ?? createEmptyDraft(key);
  return writeDraftState({ drafts: [...listOtherDrafts(key), { ...draft, ...getChanges(draft) }] });
}

export function removeDraft(key: DraftKey): Promise<boolean> {
  return writeDraftState({ drafts: listOtherDrafts(key) });
}

/** Appends `draft` to the inbox of `userId` in one write. */
export function moveDraftToInbox(draft: CaptureDraft, userId: string): Promise<boolean> {
  const key = getInboxKey(userId);
  const inbox = findDraft(key) ?? { ...createEmptyDraft(key), details: draft.details };
  const mergedInbox = {
    ...inbox,
    photos: [...inbox.photos, ...draft.photos],
    skippedCount: inbox.skippedCount + draft.skippedCount,
    isStorageFull: inbox.isStorageFull || draft.isStorageFull,
  };
  return writeDraftState({ drafts: [...listOtherDrafts(key, draft.key), mergedInbox] });
}
