import type { ChangeQueue } from "~/sync/actions/ChangeQueue";
import { createCaptureDraft } from "~/sync/actions/propDrafts";
import type { SyncContext } from "~/sync/context";
import {
  getTargetIds,
  isPhotoEntry,
  isWaiting,
  type EntryOf,
  type OutboxEntry,
  type PhotoEntry,
} from "~/sync/outbox/entries";
import type { Sender } from "~/sync/outbox/Sender";
import type { WaitingChangeActions } from "~/sync/types";
import type { ViewPublisher } from "~/sync/view/ViewPublisher";

export function createWaitingChangeActions(
  context: SyncContext,
  queue: ChangeQueue,
  sender: Sender,
  views: ViewPublisher,
): WaitingChangeActions {
  const { outbox, services, productions } = context;

  function getEntriesOfProp(propId: string): OutboxEntry[] {
    return outbox.entries.filter((entry) => getTargetIds(entry).includes(propId));
  }

  function findOtherPhoto(capture: EntryOf<"capture">): PhotoEntry | undefined {
    return getEntriesOfProp(capture.propId)
      .filter(isPhotoEntry)
      .find((entry) => entry.id !== capture.id && entry.state !== "rejected");
  }

  /** Deletes the capture's prop and its edits, unless the prop has a photo on the server. */
  async function deleteEmptyProp(capture: EntryOf<"capture">): Promise<void> {
    const { productionId, propId, subject } = capture;
    if (!productions.find(productionId)) {
      return;
    }
    const replica = await context.replicas.load(productionId);
    if (replica.deletedIds.has(propId) || replica.propIndex.propsById.get(propId)?.photos.length) {
      return;
    }
    await outbox.remove(
      getEntriesOfProp(propId).filter(
        ({ kind, subject, state }) =>
          kind === "editProps" && subject.count === 1 && state !== "rejected",
      ),
    );
    await queue.add(productionId, () => [{ change: { kind: "deleteEmptyProp", propId }, subject }]);
  }

  /** Follows the removal of `capture`, and leaves no prop without a photo. */
  async function reassignOrDeleteProp(capture: EntryOf<"capture">): Promise<void> {
    const { details, isPropCreated } = capture;
    const otherPhoto = findOtherPhoto(capture);
    if (!otherPhoto) {
      await deleteEmptyProp(capture);
    } else if (isPropCreated) {
      // The other photo becomes the capture, so that discarding it deletes the prop.
      await outbox.update<OutboxEntry>([otherPhoto], { kind: "capture", details, isPropCreated });
    }
  }

  async function discardCapture(capture: EntryOf<"capture">): Promise<void> {
    const otherPhoto = findOtherPhoto(capture);
    if (otherPhoto && isWaiting(capture) && !capture.isPropCreated) {
      // The prop is still needed, so the capture continues with the other photo.
      const isStored = await outbox.update([capture], { photo: otherPhoto.photo });
      // With storage full, the other entry remains the photo's only record on disk.
      await outbox.remove(isStored ? [otherPhoto] : []);
      await services.files.delete(capture.photo.fileName);
    } else {
      await outbox.remove([capture]);
      await reassignOrDeleteProp(capture);
    }
  }

  async function retryEntries(entries: readonly OutboxEntry[]): Promise<void> {
    await sender.retry(entries);
    views.publish();
  }

  return {
    retryChange: (changeId) => retryEntries(outbox.entries.filter(({ id }) => id === changeId)),
    retryAllChanges: () => retryEntries(outbox.entries),
    retryProp: (propId) => retryEntries(getEntriesOfProp(propId)),

    async discardChange(changeId) {
      const entry = outbox.find(changeId);
      const isUnsent = entry !== undefined && entry.state !== "acknowledged";
      if (isUnsent) {
        await (entry.kind === "capture" ? discardCapture(entry) : outbox.remove([entry]));
        sender.dispatch();
      }
      views.publish();
      return isUnsent;
    },

    async saveRejectedPhoto(changeId, productionId, details) {
      const entry = outbox.find(changeId);
      if (entry?.state !== "rejected" || !isPhotoEntry(entry)) {
        return;
      }
      // The old ids may have tombstones. Reusing the entry's key makes the replacement atomic.
      const capture = {
        propId: services.generateId(),
        photo: { ...entry.photo, id: services.generateId() },
      };
      await queue.add(productionId, () =>
        outbox.find(changeId) === entry
          ? [{ ...createCaptureDraft(capture, details), entryId: changeId }]
          : [],
      );
      if (entry.kind === "capture") {
        await reassignOrDeleteProp(entry);
      }
    },
  };
}
