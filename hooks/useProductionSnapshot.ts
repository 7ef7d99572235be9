import { useEffect, useState } from "react";

import { useSyncEngine, useSyncState } from "~/hooks/useSyncState";
import type { ProductionView } from "~/types/sync";

/** Reads any production without opening it: the stored copy, then the result of one poll. */
export function useProductionSnapshot(productionId: string | null): ProductionView | null {
  const engine = useSyncEngine();
  const isOnline = useSyncState((state) => state.isOnline);
  const waitingChanges = useSyncState((state) => state.waitingChanges);
  const [view, setView] = useState<ProductionView | null>(null);
  const [pollCount, setPollCount] = useState(0);

  useEffect(() => {
    if (engine && productionId && isOnline) {
      void engine.pollProduction(productionId).then(() => setPollCount((count) => count + 1));
    }
  }, [engine, productionId, isOnline]);

  useEffect(() => {
    let isCurrent = true;
    if (engine && productionId) {
      void engine.readProduction(productionId).then((result) => isCurrent && setView(result));
    }
    return () => {
      isCurrent = false;
    };
  }, [engine, productionId, pollCount, waitingChanges]);

  return view?.id === productionId ? view : null;
}
