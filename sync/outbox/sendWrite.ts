import { isRefusal, LocalError } from "~/api/errors";
import * as propsApi from "~/api/props";
import { createTag } from "~/api/tags";
import { createWarehouse, editWarehouse } from "~/api/warehouses";
import type { SyncContext } from "~/sync/context";
import { isPhotoEntry, isWaiting, type EntryOf, type OutboxEntry } from "~/sync/outbox/entries";
import { describeProps } from "~/sync/view/subjects";

/** A bulk edit skips these props without a notice. */
const ABSENT_PROP_CODES = ["deleted", "not_found"];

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

async function editManyProps(context: SyncContext, entry: EntryOf<"editProps">): Promise<void> {
  const { productionId, edits } = entry;
  const { skipped, superseded } = await propsApi.editProps(context.client, {
    productionId,
    edits,
    operationId: entry.id,
    updatedAt: entry.createdAt,
  });
  const { propsById } = (await context.replicas.load(productionId)).propIndex;

  const refused = skipped.filter(({ code }) => !ABSENT_PROP_CODES.includes(code));
  if (refused[0]) {
    const subject = describeProps(
      propsById,
      refused.map(({ propId }) => propId),
    );
    context.notify({ type: "refused", kind: "editProps", subject, errorCode: refused[0].code });
  }
  if (superseded.length > 0) {
    const subject = describeProps(
      propsById,
      superseded.map(({ propId }) => propId),
    );
    const fields = [...new Set(superseded.flatMap((prop) => prop.fields))];
    context.notify({ type: "superseded", subject, fields });
  }
}

async function editProps(context: SyncContext, entry: EntryOf<"editProps">): Promise<void> {
  const [edit] = entry.edits;
  const propId = edit?.propIds[0];
  if (!propId || entry.subject.count > 1) {
    return editManyProps(context, entry);
  }
  const { supersededFields } = await propsApi.editProp(context.client, propId, {
    ...edit.changes,
    previousStatus: edit.previousStatus,
    operationId: entry.id,
    updatedAt: entry.createdAt,
  });
  if (supersededFields.length > 0) {
    context.notify({ type: "superseded", subject: entry.subject, fields: supersededFields });
  }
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
export async function sendWrite(context: SyncContext, entry: OutboxEntry): Promise<void> {
  const { client } = context;
  const { productionId } = entry;
  switch (entry.kind) {
    case "capture":
      return createCapturedProp(context, entry);
    case "editProps":
      return editProps(context, entry);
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
