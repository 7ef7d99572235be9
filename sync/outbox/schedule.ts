import {
  getPropIdsBeingDeleted,
  getTargetIds,
  isReadyToUpload,
  isWaiting,
  type OutboxEntry,
  type PhotoEntry,
} from "~/sync/outbox/entries";
import type { PropChanges } from "~/types/entities";

const FIRST_RETRY_DELAYS_MS = [2000, 4000, 8000];
const LATER_RETRY_DELAY_MS = 60_000;

export function getRetryDelayMs(failureCount: number): number {
  return FIRST_RETRY_DELAYS_MS[failureCount - 1] ?? LATER_RETRY_DELAY_MS;
}

function getAssignedValues(entry: OutboxEntry): PropChanges[] {
  if (entry.kind === "capture") {
    return [entry.details];
  }
  return entry.kind === "editProps" ? entry.edits.map(({ changes }) => changes) : [];
}

function dependsOnAny(entry: OutboxEntry, entityIds: Set<string>): boolean {
  const linkedIds = getAssignedValues(entry).flatMap((values) => [
    values.warehouseId,
    values.actorId,
    values.decorId,
  ]);
  return [...getTargetIds(entry), ...linkedIds].some((id) => id && entityIds.has(id));
}

/** Returns the oldest JSON write of each production that no failed entry blocks. */
export function selectNextWrites(entries: readonly OutboxEntry[]): OutboxEntry[] {
  const nextWrites = new Map<string, OutboxEntry>();
  const blockedIds = new Set<string>();
  for (const entry of entries) {
    if (nextWrites.has(entry.productionId) || !isWaiting(entry) || isReadyToUpload(entry)) {
      continue;
    }
    if (entry.state === "failed" || dependsOnAny(entry, blockedIds)) {
      getTargetIds(entry).forEach((id) => blockedIds.add(id));
    } else {
      nextWrites.set(entry.productionId, entry);
    }
  }
  return [...nextWrites.values()];
}

/** Returns the queued photos whose prop exists on the server and is not being deleted. */
export function selectNextUploads(entries: readonly OutboxEntry[]): PhotoEntry[] {
  const unavailablePropIds = getPropIdsBeingDeleted(entries);
  for (const entry of entries) {
    if (entry.kind === "capture" && !entry.isPropCreated && isWaiting(entry)) {
      unavailablePropIds.add(entry.propId);
    }
  }
  return entries
    .filter(isReadyToUpload)
    .filter((entry) => entry.state === "queued" && !unavailablePropIds.has(entry.propId));
}
