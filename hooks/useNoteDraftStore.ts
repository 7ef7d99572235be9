import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { subscribeToDataRemoval } from "~/hooks/useSessionStore";

export interface NoteDraft {
  productionId: string;
  text: string;
  /** The prop's note when typing began. A different stored note is another member's edit. */
  baseNote: string;
}

interface NoteDraftState {
  draftsByPropId: Record<string, NoteDraft>;
}

/** Unsaved note text, which outlives the editor and the app. */
export const useNoteDraftStore = create<NoteDraftState>()(
  persist(() => ({ draftsByPropId: {} }), {
    name: "noteDrafts",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useNoteDraft(propId: string): NoteDraft | undefined {
  return useNoteDraftStore((state) => state.draftsByPropId[propId]);
}

export function saveNoteDraft(propId: string, draft: NoteDraft): void {
  useNoteDraftStore.setState(({ draftsByPropId }) => ({
    draftsByPropId: { ...draftsByPropId, [propId]: draft },
  }));
}

function deleteNoteDrafts(shouldDelete: (propId: string, draft: NoteDraft) => boolean): void {
  useNoteDraftStore.setState(({ draftsByPropId }) => ({
    draftsByPropId: Object.fromEntries(
      Object.entries(draftsByPropId).filter(([propId, draft]) => !shouldDelete(propId, draft)),
    ),
  }));
}

export function deleteNoteDraft(propId: string): void {
  deleteNoteDrafts((draftPropId) => draftPropId === propId);
}

subscribeToDataRemoval(({ productionId }) =>
  deleteNoteDrafts((_, draft) => productionId === null || draft.productionId === productionId),
);
