import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { subscribeToDataRemoval, useSessionStore } from "~/hooks/useSessionStore";

export interface NoteDraft {
  productionId: string;
  propId: string;
  text: string;
  /** The prop's note when typing began. A different stored note is another member's edit. */
  baseNote: string;
}

type StoredNoteDraft = NoteDraft & { userId: string | undefined };

/** Unsaved note text. Like the outbox, it outlives a sign-out and shows only to its author. */
const useNoteDraftStore = create<{ drafts: StoredNoteDraft[] }>()(
  persist(() => ({ drafts: [] as StoredNoteDraft[] }), {
    name: "noteDrafts",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function getUserId(): string | undefined {
  return useSessionStore.getState().user?.id;
}

function isOwnDraft(draft: StoredNoteDraft, propId: string): boolean {
  return draft.userId === getUserId() && draft.propId === propId;
}

function deleteDrafts(shouldDelete: (draft: StoredNoteDraft) => boolean): void {
  useNoteDraftStore.setState(({ drafts }) => ({
    drafts: drafts.filter((draft) => !shouldDelete(draft)),
  }));
}

export function useNoteDraft(propId: string): NoteDraft | undefined {
  return useNoteDraftStore(({ drafts }) => drafts.find((draft) => isOwnDraft(draft, propId)));
}

export function saveNoteDraft(newDraft: NoteDraft): void {
  useNoteDraftStore.setState(({ drafts }) => ({
    drafts: [
      ...drafts.filter((draft) => !isOwnDraft(draft, newDraft.propId)),
      { ...newDraft, userId: getUserId() },
    ],
  }));
}

export function deleteNoteDraft(propId: string): void {
  deleteDrafts((draft) => isOwnDraft(draft, propId));
}

subscribeToDataRemoval(({ userId, productionId, isAccountDeleted }) =>
  deleteDrafts(
    (draft) => draft.userId === userId && (isAccountDeleted || draft.productionId === productionId),
  ),
);
