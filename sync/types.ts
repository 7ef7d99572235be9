import type { AxiosInstance } from "axios";
import type { StoreApi } from "zustand/vanilla";

import type { HttpHeaders, Unsubscribe } from "~/services/types";
import type {
  CaptureDetails,
  Photo,
  PhotoSize,
  Production,
  PropChanges,
  PropEvent,
  PropHistoryEvent,
  Role,
  WarehouseFields,
} from "~/types/entities";
import type {
  Capture,
  EditResult,
  LocalPhoto,
  ProductionView,
  SyncNotice,
  SyncState,
} from "~/types/sync";

/** Work offline. Each resolves once its outbox entry is on disk, and rejects if storage is full. */
export interface PropActions {
  /** Creates one pulled prop per capture. Skips a capture that was already saved. */
  createCaptures(productionId: string, captures: Capture[], details: CaptureDetails): Promise<void>;
  addPhotos(productionId: string, propId: string, photos: LocalPhoto[]): Promise<void>;
  editProp(productionId: string, propId: string, changes: PropChanges): Promise<EditResult>;
  editProps(productionId: string, propIds: string[], changes: PropChanges): Promise<EditResult>;
  deleteProps(productionId: string, propIds: string[]): Promise<void>;
}

/** Queued like `PropActions`. A create resolves to the new id. */
export interface CollectionActions {
  createWarehouse(productionId: string, fields: WarehouseFields): Promise<string>;
  editWarehouse(productionId: string, id: string, changes: Partial<WarehouseFields>): Promise<void>;
  createActor(productionId: string, name: string): Promise<string>;
  createDecor(productionId: string, name: string): Promise<string>;
}

/** Need a connection and reject with an `ApiError`. Each resolves after the state shows its result. */
export interface OnlineActions {
  refreshProductions(): Promise<void>;
  /** Repeating the call with the same `id` creates no second production. */
  createProduction(fields: { id: string; name: string; currency?: string }): Promise<Production>;
  joinProduction(code: string): Promise<Production>;
  updateProduction(
    productionId: string,
    changes: { name?: string; currency?: string },
  ): Promise<void>;
  regenerateInviteCode(productionId: string): Promise<void>;
  leaveProduction(productionId: string): Promise<void>;
  deleteProduction(productionId: string): Promise<void>;
  changeMemberRole(productionId: string, userId: string, role: Role): Promise<void>;
  removeMember(productionId: string, userId: string): Promise<void>;
  deleteWarehouse(productionId: string, id: string, expectedPropCount: number): Promise<void>;
  deleteActor(productionId: string, id: string): Promise<void>;
  deleteDecor(productionId: string, id: string): Promise<void>;
  deletePhoto(productionId: string, id: string): Promise<void>;
}

export interface WaitingChangeActions {
  retryChange(changeId: string): Promise<void>;
  retryAllChanges(): Promise<void>;
  /** Retries every change of one prop, for the retry badge. */
  retryProp(propId: string): Promise<void>;
  /** Resolves to false if the server has already accepted the change. */
  discardChange(changeId: string): Promise<boolean>;
  /** Queues a rejected photo again, as a new prop. */
  saveRejectedPhoto(changeId: string, productionId: string, details: CaptureDetails): Promise<void>;
}

export interface PropHistory {
  /** Resolves to the last fetched events, or to null if there are none. */
  readStoredEvents(propId: string): Promise<PropEvent[] | null>;
  fetchEvents(propId: string): Promise<PropEvent[]>;
  /** Returns `events` and the prop's pending changes, newest first. */
  addPendingEvents(propId: string, events: PropEvent[]): PropHistoryEvent[];
}

export interface PhotoSource {
  uri: string;
  headers?: HttpHeaders;
}

/** The replica, outbox and poller of one signed-in account. */
export interface SyncEngine
  extends PropActions, CollectionActions, OnlineActions, WaitingChangeActions, PropHistory {
  store: StoreApi<SyncState>;
  client: AxiosInstance;
  authorizationHeaders: HttpHeaders;
  /** Shows the stored replica in `openProduction` and keeps it current until the result is called. */
  openProduction(productionId: string): Unsubscribe;
  /** Resolves to false if the poll failed. */
  pollProduction(productionId: string): Promise<boolean>;
  /** Reads any production without opening it. Polls first if it has no stored copy. */
  readProduction(productionId: string): Promise<ProductionView>;
  /** Reads the stored replica into memory, so that opening the production does not wait for it. */
  preloadProduction(productionId: string): Promise<void>;
  /** Resolves to the id of the stored production that has the prop, or to null. */
  findProductionOfProp(propId: string): Promise<string | null>;
  getPhotoSource(photo: Pick<Photo, "id" | "localFileName">, size: PhotoSize): PhotoSource;
  subscribeToNotices(listener: (notice: SyncNotice) => void): Unsubscribe;
  /** Aborts every request and timer. Stored data stays. */
  stop(): Promise<void>;
}
