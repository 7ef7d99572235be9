import { editProp, editProps } from "~/api/props";
import type { Schemas } from "~/api/types";
import type { SyncContext } from "~/sync/context";
import type { EntryOf } from "~/sync/outbox/entries";
import type { Poller } from "~/sync/Poller";
import { describeProps } from "~/sync/view/subjects";
import type { PropChanges } from "~/types/entities";

type EditEntry = EntryOf<"editProps">;
type EditOutcome = Schemas["BulkEditResult"];

async function requestEdit({ client }: SyncContext, entry: EditEntry): Promise<EditOutcome> {
  const { productionId, edits } = entry;
  const operation = { operationId: entry.id, updatedAt: entry.createdAt };
  const [edit] = edits;
  const propId = edit?.propIds[0];
  if (!propId || entry.subject.count > 1) {
    return editProps(client, { ...operation, productionId, edits });
  }
  const { changes, previousStatus } = edit;
  const { supersededFields: fields } = await editProp(client, propId, {
    ...operation,
    ...changes,
    previousStatus,
  });
  return { skipped: [], superseded: fields.length > 0 ? [{ propId, fields }] : [] };
}

/** Gives one notice per error code, and none for deleted props. */
async function reportSkipped(
  context: SyncContext,
  entry: EditEntry,
  skipped: EditOutcome["skipped"],
): Promise<void> {
  const errorCodes = new Set(skipped.map(({ code }) => code).filter((code) => code !== "deleted"));
  for (const errorCode of errorCodes) {
    const { propsById } = (await context.replicas.load(entry.productionId)).propIndex;
    const propIds = skipped.filter(({ code }) => code === errorCode).map(({ propId }) => propId);
    const subject = describeProps(propsById, propIds);
    context.notify({ type: "refused", kind: "editProps", subject, errorCode });
  }
}

/** Stays silent about a field to which the newer edit gave the same value. */
async function reportSuperseded(
  context: SyncContext,
  entry: EditEntry,
  superseded: EditOutcome["superseded"],
): Promise<void> {
  const { propsById } = (await context.replicas.load(entry.productionId)).propIndex;
  const changesById = new Map(
    entry.edits.flatMap(({ propIds, changes }) => propIds.map((id) => [id, changes] as const)),
  );
  const lostValues = superseded.flatMap(({ propId, fields }) =>
    (fields as (keyof PropChanges)[])
      .filter((field) => propsById.get(propId)?.[field] !== changesById.get(propId)?.[field])
      .map((field) => ({ propId, field })),
  );
  if (lostValues.length > 0) {
    context.notify({
      type: "superseded",
      subject: describeProps(propsById, [...new Set(lostValues.map(({ propId }) => propId))]),
      fields: [...new Set(lostValues.map(({ field }) => field))],
    });
  }
}

/** Sends an edit of one prop or of many, and tells the user which parts did not apply. */
export async function sendEdit(
  context: SyncContext,
  poller: Poller,
  entry: EditEntry,
): Promise<void> {
  const { skipped, superseded } = await requestEdit(context, entry);

  await reportSkipped(context, entry, skipped);
  if (superseded.length > 0) {
    await poller.poll(entry.productionId);
    await reportSuperseded(context, entry, superseded);
  }
}
