import type { CaptureDetails } from "~/types/entities";

/**
 * Identifies a draft. Without a `productionId` it is the inbox of photos that have no production
 * yet; without a `userId` they were shared while signed out.
 */
export interface DraftKey {
  userId: string | null;
  productionId: string | null;
  /** Set when the photos are for an existing prop. */
  propId: string | null;
}

/** An uncompressed photo in the file store. Its ids never change, so saving it is idempotent. */
export interface DraftPhoto {
  id: string;
  propId: string;
  fileName: string;
  mimeType: string;
  /** True after a save could not decode the file. */
  isUnreadable?: boolean;
}

/** `warehouseId` is absent until the user chooses, and null for "Decide later". */
export type DraftDetails = Omit<CaptureDetails, "warehouseId"> & { warehouseId?: string | null };

export interface SaveProgress {
  photoIndex: number;
  photoCount: number;
}

/** Photos that were taken, picked or shared, and are not in the outbox yet. */
export interface CaptureDraft {
  key: DraftKey;
  photos: DraftPhoto[];
  details: DraftDetails;
  /** Files that are being copied into the draft. */
  importingCount: number;
  /** Files that were left out because they could not be read. */
  skippedCount: number;
  isStorageFull: boolean;
  saveProgress: SaveProgress | null;
}
