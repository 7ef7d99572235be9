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

export const files: FileStore = {
  persist: (sourceUri, name) =>
    writeAtomically(name, (temporaryFile) => new File(sourceUri).copy(temporaryFile)),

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
