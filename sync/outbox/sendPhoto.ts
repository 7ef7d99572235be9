import { ApiError, LocalError } from "~/api/errors";
import { uploadPhoto } from "~/api/photos";
import { UPLOAD_STALL_TIMEOUT_MS } from "~/constants/limits";
import type { SyncContext } from "~/sync/context";
import type { PhotoEntry } from "~/sync/outbox/entries";

/** `ViewPublisher` removes the fraction when it publishes the end of the upload. */
function setProgress({ store }: SyncContext, entryId: string, fraction: number): void {
  store.setState(({ uploadProgress }) => ({
    uploadProgress: { ...uploadProgress, [entryId]: fraction },
  }));
}

/** Uploads the entry's file. Times out when progress stalls, however long the upload takes. */
export async function sendPhoto(
  context: SyncContext,
  entry: PhotoEntry,
  controller: AbortController,
): Promise<void> {
  const { files, apiUrl } = context.services;
  if (!(await files.exists(entry.photo.fileName))) {
    throw new LocalError("file_missing");
  }

  let isStalled = false;
  let isFinished = false;
  const startStallTimer = () =>
    context.startTimer(() => {
      isStalled = true;
      controller.abort();
    }, UPLOAD_STALL_TIMEOUT_MS);
  let cancelStallTimer = startStallTimer();

  try {
    await uploadPhoto(files, {
      apiUrl,
      propId: entry.propId,
      photoId: entry.photo.id,
      createdAt: entry.createdAt,
      name: entry.photo.fileName,
      headers: context.authorizationHeaders,
      signal: controller.signal,
      onProgress(fraction) {
        if (!isFinished) {
          cancelStallTimer();
          cancelStallTimer = startStallTimer();
          setProgress(context, entry.id, fraction);
        }
      },
    });
  } catch (error) {
    throw isStalled ? new ApiError("timeout") : error;
  } finally {
    isFinished = true;
    cancelStallTimer();
  }
}
