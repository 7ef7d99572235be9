import type { Schemas } from "~/api/types";

export type User = Schemas["User"];
export type Authentication = Schemas["Authentication"];
export type Production = Schemas["Production"];
export type Invite = Schemas["Invite"];
export type Member = Schemas["Member"];
export type Warehouse = Schemas["Warehouse"];
export type Actor = Schemas["Actor"];
export type Decor = Schemas["Decor"];
export type PropEvent = Schemas["PropEvent"];
export type ChangePage = Schemas["ChangePage"];
export type ServerPhoto = Schemas["Photo"];
export type ServerProp = Schemas["Prop"];

export type Role = Production["role"];
export type PropStatus = ServerProp["status"];
export type PhotoSize = "thumbnail" | "full";

/** `retrying` follows a failed attempt; `failed` waits for the user to retry. */
export type PropSyncState = "waiting" | "retrying" | "failed";

export interface Photo extends Omit<ServerPhoto, "bytes"> {
  /** The name in the file store, set while the photo is in the outbox. */
  localFileName?: string;
}

/** A prop as screens show it: the replica's row with the outbox applied. */
export interface Prop extends Omit<ServerProp, "serialNumber" | "photos"> {
  /** Null until the server has assigned it. */
  serialNumber: number | null;
  /** Empty while another member's first photo is still uploading. */
  photos: Photo[];
  /** Absent when the server has acknowledged every change to this prop. */
  syncState?: PropSyncState;
}

export type PropChanges = Partial<
  Pick<
    ServerProp,
    | "name"
    | "warehouseId"
    | "decorId"
    | "actorId"
    | "status"
    | "note"
    | "currentLocation"
    | "dueDate"
    | "isDamaged"
    | "replacementValue"
  >
>;

/** The fields that a capture sets on its new prop. */
export type CaptureDetails = Pick<ServerProp, "warehouseId" | "name" | "decorId" | "actorId">;

export type WarehouseFields = Pick<
  Warehouse,
  "name" | "colorIndex" | "iconIndex" | "dueDate" | "contactPhone" | "address"
>;

export interface PropHistoryEvent extends PropEvent {
  /** True for a change that is still in the outbox. */
  isPending?: boolean;
}

export type StatusCounts = Record<PropStatus, number>;

/** The small collections that the change feed sends whole. */
export interface Collections {
  production: Production;
  members: Member[];
  warehouses: Warehouse[];
  actors: Actor[];
  decors: Decor[];
}
