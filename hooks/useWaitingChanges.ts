import { useSyncState } from "~/hooks/useSyncState";
import type { WaitingChange } from "~/types/sync";
import { getSubjectTitle } from "~/utils/changeText";

/** Returns the changes of every production, oldest first, including rejected ones. */
export function useWaitingChanges(): WaitingChange[] {
  return useSyncState((state) => state.waitingChanges);
}

function useChangeCount(isCounted: (change: WaitingChange) => boolean): number {
  return useSyncState((state) => state.waitingChanges.filter(isCounted).length);
}

/** Counts the unacknowledged changes of one production, or of all. */
export function useWaitingCount(productionId?: string): number {
  return useChangeCount(
    (change) =>
      change.state !== "rejected" && (!productionId || change.productionId === productionId),
  );
}

export function useFailedCount(): number {
  return useChangeCount(({ state }) => state === "failed");
}

export function useRejectedPhotoCount(): number {
  return useChangeCount(({ state, photo }) => state === "rejected" && photo !== null);
}

export function useRejectedNoteCount(): number {
  return useChangeCount(({ state, photo }) => state === "rejected" && photo === null);
}

/** Returns the sent fraction, from 0 to 1, while the change's photo is uploading. */
export function useUploadProgress(changeId: string): number | undefined {
  return useSyncState((state) => state.uploadProgress[changeId]);
}

/** Names an unnamed capture by the number that its prop has received since it was queued. */
export function useChangeTitle({ subject, photo }: WaitingChange): string {
  const serialNumber = useSyncState(
    ({ openProduction }) => photo && openProduction?.propsById.get(photo.propId)?.serialNumber,
  );
  return getSubjectTitle({ ...subject, serialNumber: serialNumber ?? subject.serialNumber });
}

export function useIsOnline(): boolean {
  return useSyncState((state) => state.isOnline);
}
