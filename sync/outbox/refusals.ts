import { ApiError, LocalError } from "~/api/errors";
import type { SyncContext } from "~/sync/context";
import { getChangeKind, hasUserContent, type OutboxEntry } from "~/sync/outbox/entries";

/** True if sending the same request again cannot succeed. A 401 ends the session instead. */
export function isPermanentFailure(error: unknown): boolean {
  if (error instanceof ApiError) {
    const status = error.status ?? 0;
    return error.kind === "refused" && status < 500 && status !== 429 && status !== 401;
  }
  return error instanceof LocalError;
}

/** Takes entries out of the queue, which undoes them. Photos and notes stay listed. */
export async function withdrawEntries(
  { outbox }: SyncContext,
  entries: OutboxEntry[],
  errorCode: string,
): Promise<void> {
  await Promise.all([
    outbox.update(entries.filter(hasUserContent), { state: "rejected", errorCode }),
    outbox.remove(entries.filter((entry) => !hasUserContent(entry))),
  ]);
}

export async function refuseEntry(
  context: SyncContext,
  entry: OutboxEntry,
  errorCode: string,
): Promise<void> {
  await withdrawEntries(context, [entry], errorCode);
  if (errorCode !== "deleted") {
    context.notify({
      type: "refused",
      kind: getChangeKind(entry),
      subject: entry.subject,
      errorCode,
    });
  }
}
