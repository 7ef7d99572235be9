import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { subscribeToDataRemoval } from "~/hooks/useSessionStore";
import type { FileStore } from "~/services/types";
import type { SavedDocument } from "~/types/documents";

interface DocumentState {
  /** Of every account and production, newest first. */
  documents: SavedDocument[];
}

export const useDocumentStore = create<DocumentState>()(
  persist((): DocumentState => ({ documents: [] }), {
    name: "documents",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function addDocument(document: SavedDocument): void {
  useDocumentStore.setState(({ documents }) => ({ documents: [document, ...documents] }));
}

export async function deleteDocument(files: FileStore, fileName: string): Promise<void> {
  await files.delete(fileName);
  useDocumentStore.setState(({ documents }) => ({
    documents: documents.filter((document) => document.fileName !== fileName),
  }));
}

subscribeToDataRemoval(async ({ userId, productionId, services }) => {
  if (!useDocumentStore.persist.hasHydrated()) await useDocumentStore.persist.rehydrate();
  for (const document of useDocumentStore.getState().documents) {
    const isRemoved =
      document.userId === userId &&
      (productionId === null || document.productionId === productionId);
    if (isRemoved) await deleteDocument(services.files, document.fileName);
  }
});
