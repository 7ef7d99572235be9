import type {
  Actor,
  Decor,
  Member,
  Photo,
  Production,
  Prop,
  PropChanges,
  StatusCounts,
  Warehouse,
} from "~/types/entities";

/** A JPEG or WebP in the file store. Once queued, the file belongs to the outbox, which deletes it. */
export interface LocalPhoto {
  id: string;
  fileName: string;
  width: number;
  height: number;
}

export interface Capture {
  propId: string;
  photo: LocalPhoto;
}

/** Queues the edits that restore the previous values. */
export type Undo = () => Promise<void>;

export interface EditResult {
  /** Excludes props that already had the values and props whose status transition is invalid. */
  editedCount: number;
  undo: Undo;
}

/**
 * - `loading`: nothing to show yet.
 * - `unavailable`: no stored copy, and the last poll failed.
 * - `syncing`: the first pages can be shown, and more follow.
 * - `ready`: a complete copy, possibly an old one.
 * - `removed`: the membership ended or the production was deleted.
 */
export type ProductionLoadState = "loading" | "unavailable" | "syncing" | "ready" | "removed";

/** A production's replica with its outbox entries applied. Unchanged parts keep their identity. */
export interface ProductionView {
  id: string;
  loadState: ProductionLoadState;
  production: Production | null;
  members: Member[];
  warehouses: Warehouse[];
  actors: Actor[];
  decors: Decor[];
  /** Newest first. */
  props: Prop[];
  propsById: ReadonlyMap<string, Prop>;
  statusCounts: StatusCounts;
  /** The key `null` holds the unassigned props. A warehouse without props has no entry. */
  warehouseCounts: ReadonlyMap<string | null, StatusCounts>;
}

export type ChangeKind =
  | "capture"
  | "addPhoto"
  | "editProps"
  | "deleteProps"
  | "createWarehouse"
  | "editWarehouse"
  | "createActor"
  | "createDecor";

/** Identifies what a change concerns, also after its production's replica is gone. */
export interface ChangeSubject {
  /** The name of the first prop, or of the warehouse, actor or decor. May be empty. */
  name: string;
  serialNumber: number | null;
  /** The number of props, or 1 for another entity. */
  count: number;
}

export interface WaitingChange {
  id: string;
  productionId: string;
  kind: ChangeKind;
  subject: ChangeSubject;
  /** The new values of an `editProps` change (of its first prop, if they differ). */
  changes: PropChanges | null;
  photo: Photo | null;
  /** `rejected` is a photo or note that the server refused; it is kept until the user acts on it. */
  state: "queued" | "uploading" | "failed" | "rejected";
  attemptCount: number;
  /** The API's error code, or `timeout`, `unreachable`, `file_missing` or `membership_ended`. */
  errorCode: string | null;
  createdAt: string;
}

export type SyncNotice =
  | { type: "refused"; kind: ChangeKind; subject: ChangeSubject; errorCode: string }
  | { type: "superseded"; subject: ChangeSubject; fields: string[] }
  | { type: "membershipEnded"; productionId: string; productionName: string; isDeleted: boolean }
  | { type: "replicaRebuilt" }
  | { type: "storageFull" };

export interface SyncState {
  /** Null until the list has been stored or fetched once. */
  productions: Production[] | null;
  openProduction: ProductionView | null;
  /** The unacknowledged and rejected changes of every production, oldest first. */
  waitingChanges: WaitingChange[];
  /** The sent fraction of each running upload, by change id. */
  uploadProgress: Readonly<Record<string, number>>;
  isOnline: boolean;
}
