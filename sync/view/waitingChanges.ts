import {
  getChangeKind,
  getPropIdsBeingDeleted,
  isPhotoEntry,
  type OutboxEntry,
} from "~/sync/outbox/entries";
import { createPendingPhoto } from "~/sync/view/pendingProps";
import type { WaitingChange } from "~/types/sync";

/** Entries are immutable, so an unchanged entry keeps the identity of its list item. */
const changesByEntry = new WeakMap<OutboxEntry, WaitingChange>();

function describeEntry(
  entry: OutboxEntry,
  state: WaitingChange["state"],
  userId: string,
): WaitingChange {
  const change = changesByEntry.get(entry) ?? {
    id: entry.id,
    productionId: entry.productionId,
    kind: getChangeKind(entry),
    subject: entry.subject,
    changes: entry.kind === "editProps" ? (entry.edits[0]?.changes ?? null) : null,
    photo: isPhotoEntry(entry) ? createPendingPhoto(entry, userId) : null,
    state,
    attemptCount: entry.attemptCount,
    errorCode: entry.errorCode,
    createdAt: entry.createdAt,
  };
  changesByEntry.set(entry, change);
  return change;
}

/** Omits cancelled uploads and the clean-up after a discard, unless they need the user. */
export function listWaitingChanges(
  entries: readonly OutboxEntry[],
  userId: string,
): WaitingChange[] {
  const deletedPropIds = getPropIdsBeingDeleted(entries);
  return entries.flatMap((entry) => {
    const { state } = entry;
    const isCancelled = isPhotoEntry(entry) && deletedPropIds.has(entry.propId);
    const isInternal = isCancelled || entry.kind === "deleteEmptyProp";
    const needsUser = state === "failed" || state === "rejected";
    return state === "acknowledged" || (isInternal && !needsUser)
      ? []
      : describeEntry(entry, state, userId);
  });
}
