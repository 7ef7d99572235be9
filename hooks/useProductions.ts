import { useSyncState } from "~/hooks/useSyncState";
import type { Production } from "~/types/entities";

/** Returns null until the list has been fetched once. */
export function useProductions(): Production[] | null {
  return useSyncState((state) => state.productions);
}
