import type { AxiosInstance } from "axios";
import type { StoreApi } from "zustand/vanilla";

import type { HttpHeaders } from "~/services/types";
import type { Clock } from "~/sync/Clock";
import type { Outbox } from "~/sync/outbox/Outbox";
import type { ProductionList } from "~/sync/ProductionList";
import type { ReplicaStore } from "~/sync/replica/ReplicaStore";
import type { StartTimer, SyncServices } from "~/sync/runtime";
import type { SyncNotice, SyncState } from "~/types/sync";

/** What the parts of one account's engine share. */
export interface SyncContext {
  services: SyncServices;
  userId: string;
  client: AxiosInstance;
  authorizationHeaders: HttpHeaders;
  /** Aborts when the engine stops. */
  signal: AbortSignal;
  startTimer: StartTimer;
  store: StoreApi<SyncState>;
  clock: Clock;
  outbox: Outbox;
  replicas: ReplicaStore;
  productions: ProductionList;
  notify(notice: SyncNotice): void;
  setOnline(isOnline: boolean): void;
}
