import type { AxiosInstance } from "axios";
import { create } from "zustand";

import { createSessionState } from "~/sync/session";
import type { SyncEngine } from "~/sync/types";

export { subscribeToDataRemoval } from "~/sync/accountData";

export const useSessionStore = create(createSessionState);

/** For event handlers and effects of signed-in screens. */
export function getSyncEngine(): SyncEngine {
  const { engine, status } = useSessionStore.getState();
  if (!engine) {
    throw new Error(`The sync engine needs a signed-in session, but status=${status}`);
  }
  return engine;
}

export function getApiClient(): AxiosInstance {
  return useSessionStore.getState().getClient();
}
