import { createStore, useStore } from "zustand";

import { useSessionStore } from "~/hooks/useSessionStore";
import { INITIAL_SYNC_STATE } from "~/sync/engine";
import type { SyncEngine } from "~/sync/types";
import type { SyncState } from "~/types/sync";

const signedOutStore = createStore(() => INITIAL_SYNC_STATE);

/** Returns null when signed out, which a screen sees while it unmounts. */
export function useSyncEngine(): SyncEngine | null {
  return useSessionStore((session) => session.engine);
}

export function useSyncState<Value>(selector: (state: SyncState) => Value): Value {
  return useStore(useSyncEngine()?.store ?? signedOutStore, selector);
}
