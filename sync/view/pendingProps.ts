import { isWaiting, type EntryOf, type OutboxEntry, type PhotoEntry } from "~/sync/outbox/entries";
import type { PropUpdates } from "~/sync/replica/propIndex";
import type { Replica } from "~/sync/replica/replica";
import type { Photo, Prop, PropChanges, PropSyncState } from "~/types/entities";

const LINK_FIELDS = ["warehouseId", "actorId", "decorId"] as const;
const SYNC_STATES_BY_URGENCY = [undefined, "waiting", "retrying", "failed"] as const;

export interface PendingPropInput {
  replica: Replica;
  /** One production's entries, without the rejected ones. */
  entries: OutboxEntry[];
  /** The ids of the existing warehouses, actors and decors. */
  linkableIds: ReadonlySet<string>;
  userId: string;
}

export function createPendingPhoto(
  { photo, propId, createdAt }: PhotoEntry,
  userId: string,
): Photo {
  const { id, width, height, fileName } = photo;
  return { id, propId, width, height, createdAt, uploadedBy: userId, localFileName: fileName };
}

/** Like the server, ignores a link to a deleted warehouse, actor or decor. */
function omitDeletedLinks(changes: PropChanges, linkableIds: ReadonlySet<string>): PropChanges {
  const validChanges = { ...changes };
  for (const field of LINK_FIELDS) {
    const id = changes[field];
    if (id && !linkableIds.has(id)) {
      delete validChanges[field];
    }
  }
  return validChanges;
}

function createPendingProp(
  entry: EntryOf<"capture">,
  { linkableIds, userId }: PendingPropInput,
): Prop {
  const keepLink = (id: string | null) => (id && linkableIds.has(id) ? id : null);
  return {
    id: entry.propId,
    productionId: entry.productionId,
    serialNumber: null,
    name: entry.details.name,
    warehouseId: keepLink(entry.details.warehouseId),
    decorId: keepLink(entry.details.decorId),
    actorId: keepLink(entry.details.actorId),
    status: "pulled",
    note: "",
    currentLocation: "",
    dueDate: null,
    isDamaged: false,
    replacementValue: null,
    createdBy: userId,
    createdAt: entry.createdAt,
    updatedAt: entry.createdAt,
    returnedAt: null,
    photos: [],
  };
}

function getSyncState(prop: Prop, entry: OutboxEntry): PropSyncState | undefined {
  if (!isWaiting(entry)) {
    return prop.syncState;
  }
  const retryState = entry.attemptCount > 0 ? "retrying" : "waiting";
  const entryState = entry.state === "failed" ? "failed" : retryState;
  const isMoreUrgent =
    SYNC_STATES_BY_URGENCY.indexOf(entryState) > SYNC_STATES_BY_URGENCY.indexOf(prop.syncState);
  return isMoreUrgent ? entryState : prop.syncState;
}

function addPhoto(prop: Prop, entry: PhotoEntry, userId: string): Prop {
  const pendingPhoto = createPendingPhoto(entry, userId);
  const photos = prop.photos.some(({ id }) => id === pendingPhoto.id)
    ? prop.photos.map((photo) => (photo.id === pendingPhoto.id ? pendingPhoto : photo))
    : [...prop.photos, pendingPhoto];
  return { ...prop, photos, syncState: getSyncState(prop, entry) };
}

function editProp(prop: Prop, changes: PropChanges, entry: OutboxEntry): Prop {
  const isReturned = (changes.status ?? prop.status) === "returned";
  return {
    ...prop,
    ...changes,
    returnedAt: isReturned ? (prop.returnedAt ?? entry.createdAt) : null,
    updatedAt: entry.createdAt > prop.updatedAt ? entry.createdAt : prop.updatedAt,
    syncState: getSyncState(prop, entry),
  };
}

/** Returns the current version of each of `propIds`: its replica row with the entries applied. */
export function applyPropEntries(input: PendingPropInput, propIds: Set<string>): PropUpdates {
  const { replica, entries, linkableIds, userId } = input;
  const updates: PropUpdates = new Map();
  propIds.forEach((id) => updates.set(id, replica.propIndex.propsById.get(id) ?? null));

  function updateProp(id: string, update: (prop: Prop) => Prop | null): void {
    const prop = updates.get(id);
    if (prop) {
      updates.set(id, update(prop));
    }
  }

  for (const entry of entries) {
    switch (entry.kind) {
      case "capture":
        if (
          updates.get(entry.propId) === null &&
          !replica.propIndex.propsById.has(entry.propId) &&
          !replica.deletedIds.has(entry.propId)
        ) {
          updates.set(entry.propId, createPendingProp(entry, input));
        }
        updateProp(entry.propId, (prop) => addPhoto(prop, entry, userId));
        break;
      case "addPhoto":
        updateProp(entry.propId, (prop) => addPhoto(prop, entry, userId));
        break;
      case "editProps":
        for (const edit of entry.edits) {
          const changes = omitDeletedLinks(edit.changes, linkableIds);
          edit.propIds.forEach((id) => updateProp(id, (prop) => editProp(prop, changes, entry)));
        }
        break;
      case "deleteProps":
        entry.propIds.forEach((id) => updateProp(id, () => null));
        break;
      case "deleteEmptyProp":
        updateProp(entry.propId, (prop) => (prop.photos.length === 0 ? null : prop));
        break;
    }
  }
  return updates;
}
