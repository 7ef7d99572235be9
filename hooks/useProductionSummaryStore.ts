import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { subscribeToDataRemoval } from "~/hooks/useSessionStore";
import type { Photo, StatusCounts } from "~/types/entities";
import type { ProductionView } from "~/types/sync";

export const SUMMARY_PHOTO_COUNT = 4;

export interface ProductionSummary {
  statusCounts: StatusCounts;
  /** The first photo of each of the newest uploaded props. */
  photos: Photo[];
  savedAt: string;
}

interface ProductionSummaryState {
  summariesById: Record<string, ProductionSummary>;
}

/** Each production as it was last open, so that the list of productions needs no replica. */
const useProductionSummaryStore = create<ProductionSummaryState>()(
  persist(() => ({ summariesById: {} }), {
    name: "productionSummaries",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useProductionSummary(productionId: string): ProductionSummary | undefined {
  return useProductionSummaryStore((state) => state.summariesById[productionId]);
}

export function useLastOpenedProductionId(): string | undefined {
  return useProductionSummaryStore(({ summariesById }) => {
    const entries = Object.entries(summariesById);
    entries.sort(([, left], [, right]) => Date.parse(right.savedAt) - Date.parse(left.savedAt));
    return entries[0]?.[0];
  });
}

export function saveProductionSummary({ id, props, statusCounts }: ProductionView): void {
  const photos: Photo[] = [];
  for (const prop of props) {
    // A local file is deleted after its upload, possibly while the production is closed.
    const photo = prop.photos.find(({ localFileName }) => !localFileName);
    if (photo) photos.push(photo);
    if (photos.length === SUMMARY_PHOTO_COUNT) break;
  }
  const summary = { statusCounts, photos, savedAt: new Date().toISOString() };
  useProductionSummaryStore.setState(({ summariesById }) => ({
    summariesById: { ...summariesById, [id]: summary },
  }));
}

subscribeToDataRemoval(({ productionId }) => {
  useProductionSummaryStore.setState(({ summariesById }) => ({
    summariesById: Object.fromEntries(
      Object.entries(summariesById).filter(([id]) => productionId !== null && id !== productionId),
    ),
  }));
});
