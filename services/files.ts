import { randomUUID } from "expo-crypto";
import { File, Paths, UploadType } from "expo-file-system";

import type { FileStore } from "~/services/types";

function getFile(name: string): File {
  return new File(Paths.document, name);
}

function deleteIfPresent(file: File): void {
  if (file.exists) {
    file.delete();
  }
}

/** Lets `write` fill a temporary file and then moves it, so `name` is never partially written. */
async function writeAtomically(
  name: string,
  write: (temporaryFile: File) => Promise<unknown>,
): Promise<void> {
  const temporaryFile = new File(Paths.cache, randomUUID());
  const destination = getFile(name);
  try {
    await write(temporaryFile);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(destination, { overwrite: true });
  } catch (error) {
    deleteIfPresent(temporaryFile);
    throw error;
  }
}

/** The iOS share extension copies into the app group's container, which the system never purges. */
function isInSharedContainer(file: File): boolean {
  return Object.values(Paths.appleSharedContainers).some(({ uri }) => file.uri.startsWith(uri));
}

export const files: FileStore = {
  persist: async (sourceUri, name) => {
    const source = new File(sourceUri);
    await writeAtomically(name, async (temporaryFile) => {
      await source.copy(temporaryFile);
      // On Android, the image manipulator ignores a failed write and returns the empty file.
      if (temporaryFile.size === 0) {
        throw new Error(`The file at sourceUri=${sourceUri} is empty`);
      }
    });
    if (isInSharedContainer(source)) {
      deleteIfPresent(source);
    }
  },

  getUri: (name) => getFile(name).uri,

  exists: async (name) => getFile(name).exists,

  delete: async (name) => deleteIfPresent(getFile(name)),

  upload: ({ name, url, headers, fields, signal, onProgress }) =>
    getFile(name).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      mimeType: "image/jpeg",
      parameters: fields,
      headers,
      signal,
      // An iOS background session waits for a connection instead of rejecting, and follows its
      // own schedule. The upload queue does the retrying.
      sessionType: "foreground",
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),

  download: ({ name, url, headers, signal }) =>
    writeAtomically(name, (temporaryFile) =>
      File.downloadFileAsync(url, temporaryFile, { headers, signal }),
    ),
};
