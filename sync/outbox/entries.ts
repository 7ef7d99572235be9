import type { CaptureDetails, PropChanges, PropStatus, WarehouseFields } from "~/types/entities";
import type { ChangeKind, ChangeSubject, LocalPhoto } from "~/types/sync";

export interface PropEdit {
  propIds: string[];
  changes: PropChanges;
  /** The status that the user saw. Present when `changes` has a status. */
  previousStatus?: PropStatus;
}

export type Change =
  | {
      kind: "capture";
      propId: string;
      photo: LocalPhoto;
      details: CaptureDetails;
      isPropCreated: boolean;
    }
  | { kind: "addPhoto"; propId: string; photo: LocalPhoto }
  | { kind: "editProps"; edits: PropEdit[] }
  | { kind: "deleteProps"; propIds: string[] }
  // Follows a discarded capture, and deletes its prop only if that has no photo.
  | { kind: "deleteEmptyProp"; propId: string }
  | { kind: "createWarehouse"; entityId: string; fields: WarehouseFields }
  | { kind: "editWarehouse"; entityId: string; fields: Partial<WarehouseFields> }
  | { kind: "createActor" | "createDecor"; entityId: string; name: string };

export interface Delivery {
  /** An acknowledged entry stays until the replica contains its result. */
  state: "queued" | "uploading" | "failed" | "acknowledged" | "rejected";
  attemptCount: number;
  errorCode: string | null;
}

export type OutboxEntry = Change &
  Delivery & {
    /** Also the `operationId` of an edit. */
    id: string;
    productionId: string;
    /** When the user acted. Increases from entry to entry, and so orders the outbox. */
    createdAt: string;
    subject: ChangeSubject;
  };

export type EntryOf<Kind extends Change["kind"]> = OutboxEntry & { kind: Kind };
export type PhotoEntry = EntryOf<"capture" | "addPhoto">;

export const NEW_DELIVERY: Delivery = { state: "queued", attemptCount: 0, errorCode: null };

export function isPhotoEntry(entry: OutboxEntry): entry is PhotoEntry {
  return entry.kind === "capture" || entry.kind === "addPhoto";
}

/** True for a photo or a note, which the user could not recreate if the entry were dropped. */
export function hasUserContent(entry: OutboxEntry): boolean {
  return entry.kind === "editProps"
    ? entry.edits.some(({ changes }) => changes.note)
    : isPhotoEntry(entry);
}

/** True while the server has neither acknowledged nor refused the entry. */
export function isWaiting({ state }: OutboxEntry): boolean {
  return state !== "acknowledged" && state !== "rejected";
}

/** True if the entry's next request is a photo upload and not a JSON write. */
export function isReadyToUpload(entry: OutboxEntry): entry is PhotoEntry {
  return entry.kind === "addPhoto" || (entry.kind === "capture" && entry.isPropCreated);
}

export function getChangeKind({ kind }: OutboxEntry): ChangeKind {
  return kind === "deleteEmptyProp" ? "deleteProps" : kind;
}

/** Returns the ids of the entities that the entry creates, edits or deletes. */
export function getTargetIds(entry: OutboxEntry): string[] {
  switch (entry.kind) {
    case "capture":
    case "addPhoto":
    case "deleteEmptyProp":
      return [entry.propId];
    case "editProps":
      return entry.edits.flatMap(({ propIds }) => propIds);
    case "deleteProps":
      return entry.propIds;
    default:
      return [entry.entityId];
  }
}

/** Returns the props that a waiting entry deletes. Their uploads are suspended. */
export function getPropIdsBeingDeleted(entries: readonly OutboxEntry[]): Set<string> {
  return new Set(
    entries.flatMap((entry) =>
      entry.kind === "deleteProps" && isWaiting(entry) ? entry.propIds : [],
    ),
  );
}
