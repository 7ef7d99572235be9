import { useEffect, useState } from "react";

import { useSyncEngine } from "~/hooks/useSyncState";
import { useIsOnline } from "~/hooks/useWaitingChanges";
import { reuseEqualItems } from "~/sync/identity";
import type { Prop, PropEvent, PropHistoryEvent } from "~/types/entities";

/** `stored` is the last fetched copy; `unavailable` means that only pending changes are known. */
type HistoryStatus = "loading" | "current" | "stored" | "unavailable";

interface LoadedHistory {
  propId: string;
  events: PropEvent[];
  status: HistoryStatus;
}

/** Returns the prop's events newest first, and fetches them again whenever the prop changes. */
export function usePropHistory(prop: Prop): { events: PropHistoryEvent[]; status: HistoryStatus } {
  const engine = useSyncEngine();
  const isOnline = useIsOnline();
  const [loaded, setLoaded] = useState<LoadedHistory | null>(null);
  const isOnServer = prop.serialNumber !== null;

  useEffect(() => {
    if (!engine || !isOnServer) {
      return;
    }
    let isCurrent = true;
    const show = (events: PropEvent[] | null, status: HistoryStatus) =>
      isCurrent &&
      setLoaded((previous) => ({
        propId: prop.id,
        events: reuseEqualItems(previous?.events ?? [], events ?? []),
        status,
      }));

    void engine.readStoredEvents(prop.id).then(async (storedEvents) => {
      show(storedEvents, storedEvents ? "current" : "loading");
      await engine.fetchEvents(prop.id).then(
        (events) => show(events, "current"),
        () => show(storedEvents, storedEvents ? "stored" : "unavailable"),
      );
    });
    return () => {
      isCurrent = false;
    };
  }, [engine, prop, isOnServer, isOnline]);

  const history = loaded?.propId === prop.id ? loaded : null;
  return {
    events: engine?.addPendingEvents(prop.id, history?.events ?? []) ?? [],
    status: isOnServer ? (history?.status ?? "loading") : "current",
  };
}
