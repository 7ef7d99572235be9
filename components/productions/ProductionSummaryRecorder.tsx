import { useEffect } from "react";

import { saveProductionSummary } from "~/hooks/useProductionSummaryStore";
import { useSyncState } from "~/hooks/useSyncState";

/** Coalesces a run of edits into one write, after the edits are on screen. */
const SAVE_DELAY_MS = 300;

/** Keeps the open production's summary current. */
export function ProductionSummaryRecorder(): null {
  const view = useSyncState((state) => state.openProduction);

  useEffect(() => {
    if (view?.loadState !== "ready") return;
    const timer = setTimeout(() => saveProductionSummary(view), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [view]);

  return null;
}
