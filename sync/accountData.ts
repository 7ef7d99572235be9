import type { Unsubscribe } from "~/services/types";
import { Outbox } from "~/sync/outbox/Outbox";
import { deleteReplicaDatabase } from "~/sync/replica/ReplicaDatabase";
import type { SyncServices } from "~/sync/runtime";
import { getProductionListKey } from "~/sync/storageKeys";

export interface DataRemoval {
  services: SyncServices;
  userId: string;
  /** Null when all data of the account is removed. */
  productionId: string | null;
  /** True if the account cannot sign in again, so that its unsent data is removed too. */
  isAccountDeleted: boolean;
}

type DataRemovalListener = (removal: DataRemoval) => void | Promise<void>;

const listeners = new Set<DataRemovalListener>();

/** Lets a store outside the engine delete what it keeps for an account or a production. */
export function subscribeToDataRemoval(listener: DataRemovalListener): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export async function announceDataRemoval(removal: DataRemoval): Promise<void> {
  await Promise.allSettled([...listeners].map(async (listener) => listener(removal)));
}

async function clearOutbox({ keyValueStore, files }: SyncServices, userId: string): Promise<void> {
  const outbox = new Outbox({ keyValueStore, files, userId, onChange: () => undefined });
  await outbox.load();
  await outbox.remove(outbox.entries);
}

/** Deletes what the server can send again, and a deleted account's outbox. Stop the engine first. */
export async function clearAccountData(removal: Omit<DataRemoval, "productionId">): Promise<void> {
  const { services, userId, isAccountDeleted } = removal;
  await Promise.allSettled([
    deleteReplicaDatabase(services.databases, userId),
    services.keyValueStore.removeItem(getProductionListKey(userId)),
    services.imageCache.clear(),
    isAccountDeleted && clearOutbox(services, userId),
    announceDataRemoval({ ...removal, productionId: null }),
  ]);
}
