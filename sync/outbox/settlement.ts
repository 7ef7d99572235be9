import type { SyncContext } from "~/sync/context";
import { isPhotoEntry, NEW_DELIVERY, type OutboxEntry } from "~/sync/outbox/entries";
import type { ThumbnailPrefetcher } from "~/sync/ThumbnailPrefetcher";

/**
 * Removes acknowledged entries whose results are in the replica. A photo's local file stays on
 * screen until its thumbnail is cached, so that the row needs no download.
 */
export async function settleEntries(
  { outbox }: SyncContext,
  thumbnails: ThumbnailPrefetcher,
  entries: OutboxEntry[],
): Promise<void> {
  const removeIfUnchanged = (candidates: OutboxEntry[]) =>
    outbox.remove(candidates.filter((entry) => outbox.entries.includes(entry)));

  const photoEntries = entries.filter(isPhotoEntry);
  void Promise.all(photoEntries.map(({ photo }) => thumbnails.prefetchPhoto(photo.id))).then(() =>
    removeIfUnchanged(photoEntries),
  );
  await removeIfUnchanged(entries.filter((entry) => !isPhotoEntry(entry)));
}

/** Sends again what the server had acknowledged, since a restored backup may not contain it. */
export async function requeueAfterRestore(
  { outbox }: SyncContext,
  productionId: string,
): Promise<void> {
  const entries = outbox.entries.filter(
    (entry) => entry.productionId === productionId && entry.state !== "rejected",
  );
  await Promise.all([
    outbox.update(
      entries.filter((entry) => entry.kind === "capture"),
      { isPropCreated: false },
    ),
    outbox.update(
      entries.filter(({ state }) => state === "acknowledged"),
      NEW_DELIVERY,
    ),
  ]);
}
