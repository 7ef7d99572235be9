import { MAX_BATCH_PHOTO_COUNT } from "~/constants/limits";
import { findDraft, removeDraft, updateDraft, useDraftStore } from "~/hooks/useDraftStore";
import { subscribeToDataRemoval } from "~/hooks/useSessionStore";
import type { Services, SharedFile } from "~/services/types";
import { OutboxClosedError } from "~/sync/outbox/Outbox";
import type { DraftKey, DraftPhoto } from "~/types/capture";
import type { Capture } from "~/types/sync";
import { compressPhoto, isReadablePhoto, UnreadablePhotoError } from "~/utils/photoCompression";

export type QueueCapture = (capture: Capture) => Promise<void>;

/** Copies the file out of the purgeable cache. Resolves to null if storage is full. */
async function storePhoto(
  services: Services,
  { uri, mimeType }: SharedFile,
): Promise<DraftPhoto | null> {
  const id = services.generateId();
  const photo = { id, propId: services.generateId(), fileName: `drafts/${id}`, mimeType };
  try {
    await services.files.persist(uri, photo.fileName);
    return photo;
  } catch {
    return null;
  }
}

/** Appends a camera shot to the draft, or sets `isStorageFull`. */
export async function addDraftShot(services: Services, key: DraftKey, uri: string): Promise<void> {
  const photo = await storePhoto(services, { uri, mimeType: "image/jpeg" });
  const isStored =
    photo !== null &&
    (await updateDraft(key, ({ photos }) => ({
      photos: [...photos, photo],
      isStorageFull: false,
    })));
  if (!isStored) await updateDraft(key, () => ({ isStorageFull: true }));
}

/** Appends `files` to the draft one by one, and counts those that it cannot keep as skipped. */
export async function importDraftPhotos(
  services: Services,
  key: DraftKey,
  files: SharedFile[],
): Promise<void> {
  await updateDraft(key, (draft) => ({ importingCount: draft.importingCount + files.length }));
  for (const file of files) {
    const isReadable = await isReadablePhoto(file.uri);
    const photo = isReadable ? await storePhoto(services, file) : null;

    const isDiscarded = !findDraft(key)?.importingCount;
    if (isDiscarded) {
      if (photo) await services.files.delete(photo.fileName);
      return;
    }
    await updateDraft(key, (draft) => ({
      photos: photo ? [...draft.photos, photo] : draft.photos,
      importingCount: draft.importingCount - 1,
      skippedCount: draft.skippedCount + (photo ? 0 : 1),
      isStorageFull: draft.isStorageFull || (isReadable && !photo),
    }));
  }
}

export async function removeDraftPhoto(
  services: Services,
  key: DraftKey,
  photo: DraftPhoto,
): Promise<void> {
  await updateDraft(key, ({ photos }) => ({ photos: photos.filter(({ id }) => id !== photo.id) }));
  await services.files.delete(photo.fileName);
}

export async function discardDraft(
  { files }: Pick<Services, "files">,
  key: DraftKey,
): Promise<void> {
  const photos = findDraft(key)?.photos ?? [];
  await removeDraft(key);
  await Promise.all(photos.map((photo) => files.delete(photo.fileName)));
}

/** Hands a compressed copy of `photo` to the outbox, and returns a URI that previews it. */
async function queuePhoto(
  { files }: Services,
  photo: DraftPhoto,
  isBatch: boolean,
  queueCapture: QueueCapture,
): Promise<string> {
  const source = { uri: files.getUri(photo.fileName), mimeType: photo.mimeType };
  const { uri, width, height, format } = await compressPhoto(source, { isBatch });
  const fileName = `captures/${photo.id}.${format}`;
  await files.persist(uri, fileName);
  await queueCapture({ propId: photo.propId, photo: { id: photo.id, fileName, width, height } });
  return uri;
}

/**
 * Moves the draft's first batch to the outbox and returns a preview URI for each moved photo. A
 * photo leaves the draft only after it is in the outbox, so a crash or a failure loses none.
 */
export async function saveDraftPhotos(
  services: Services,
  key: DraftKey,
  queueCapture: QueueCapture,
): Promise<string[]> {
  const draft = findDraft(key);
  if (!draft || draft.saveProgress) return [];

  const batch = draft.photos.slice(0, MAX_BATCH_PHOTO_COUNT);
  const previewUris: string[] = [];
  let isStorageFull = false;
  for (const [photoIndex, photo] of batch.entries()) {
    await updateDraft(key, () => ({ saveProgress: { photoIndex, photoCount: batch.length } }));
    try {
      previewUris.push(await queuePhoto(services, photo, batch.length > 1, queueCapture));
    } catch (error) {
      if (!(error instanceof UnreadablePhotoError)) {
        isStorageFull = !(error instanceof OutboxClosedError);
        break;
      }
      await updateDraft(key, ({ photos }) => ({
        photos: photos.map((other) => (other === photo ? { ...photo, isUnreadable: true } : other)),
      }));
      continue;
    }
    await removeDraftPhoto(services, key, photo);
  }
  await updateDraft(key, () => ({ saveProgress: null, skippedCount: 0, isStorageFull }));
  return previewUris;
}

// Drafts outlast a sign-out and the loss of their production, but not their account.
subscribeToDataRemoval(async ({ services, userId, isAccountDeleted }) => {
  if (!isAccountDeleted) return;
  const drafts = useDraftStore.getState().drafts.filter(({ key }) => key.userId === userId);
  await Promise.all(drafts.map(({ key }) => discardDraft(services, key)));
});
