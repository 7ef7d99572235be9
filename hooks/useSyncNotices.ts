import { useEffect, useEffectEvent } from "react";

import { useSyncEngine } from "~/hooks/useSyncState";
import type { SyncNotice } from "~/types/sync";

export function useSyncNotices(onNotice: (notice: SyncNotice) => void): void {
  const engine = useSyncEngine();
  const handleNotice = useEffectEvent(onNotice);
  useEffect(() => engine?.subscribeToNotices((notice) => handleNotice(notice)), [engine]);
}
