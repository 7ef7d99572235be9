import { isRefusal, LocalError } from "~/api/errors";
import * as propsApi from "~/api/props";
import { createTag } from "~/api/tags";
import { createWarehouse, editWarehouse } from "~/api/warehouses";
import type { SyncContext } from "~/sync/context";
import { isPhotoEntry, isWaiting, type EntryOf, type OutboxEntry } from "~/sync/outbox/entries";
import { sendEdit } from "~/sync/outbox/sendEdit";
import type { Poller } from "~/sync/Poller";

async function createCapturedProp(context: SyncContext, entry: EntryOf<"capture">): Promise<void> {
  if (!(await context.services.files.exists(entry.photo.fileName))) {
    throw new LocalError("file_missing");
  }
  await propsApi.createProp(context.client, {
    ...entry.details,
    id: entry.propId,
    productionId: entry.productionId,
    updatedAt: entry.createdAt,
  });
}

/** Drops the props' suspended uploads only now, so that a refused deletion loses no photo. */
async function deleteProps(
  { client, outbox }: SyncContext,
  entry: EntryOf<"deleteProps">,
): Promise<void> {
  await propsApi.deleteProps(client, { productionId: entry.productionId, propIds: entry.propIds });
  const propIds = new Set(entry.propIds);
  await outbox.remove(
    outbox.entries.filter(
      (other) => isPhotoEntry(other) && isWaiting(other) && propIds.has(other.propId),
    ),
  );
}

/** Asks the server, since a colleague may have added a photo that the replica lacks. */
async function deleteEmptyProp(
  { client }: SyncContext,
  { productionId, propId }: EntryOf<"deleteEmptyProp">,
): Promise<void> {
  try {
    if ((await propsApi.getProp(client, propId)).photos.length === 0) {
      await propsApi.deleteProps(client, { productionId, propIds: [propId] });
    }
  } catch (error) {
    if (!isRefusal(error, 404)) {
      throw error;
    }
  }
}

/** Sends the JSON request of an entry. */
export async function sendWrite(
  context: SyncContext,
  poller: Poller,
  entry: OutboxEntry,
): Promise<void> {
  const { client } = context;
  const { productionId } = entry;
  switch (entry.kind) {
    case "capture":
      return createCapturedProp(context, entry);
    case "editProps":
      return sendEdit(context, poller, entry);
    case "deleteProps":
      return deleteProps(context, entry);
    case "deleteEmptyProp":
      return deleteEmptyProp(context, entry);
    case "createWarehouse":
      return createWarehouse(client, { ...entry.fields, id: entry.entityId, productionId });
    case "editWarehouse":
      return editWarehouse(client, entry.entityId, { ...entry.fields, operationId: entry.id });
    case "createActor":
      return createTag(client, "actors", { id: entry.entityId, productionId, name: entry.name });
    case "createDecor":
      return createTag(client, "decors", { id: entry.entityId, productionId, name: entry.name });
  }
}
