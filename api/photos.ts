import type { AxiosInstance } from "axios";

import { ApiError, createResponseError } from "~/api/errors";
import type { FileStore, UploadRequest } from "~/services/types";
import type { PhotoSize } from "~/types/entities";

interface PhotoUpload extends Omit<UploadRequest, "url" | "fields"> {
  apiUrl: string;
  propId: string;
  photoId: string;
  createdAt: string;
}

export function getPhotoUrl(apiUrl: string, photoId: string, size: PhotoSize): string {
  return `${apiUrl}/photos/${photoId}${size === "thumbnail" ? "?size=thumbnail" : ""}`;
}

function parseBody(text: string): { id?: unknown } | null {
  try {
    return JSON.parse(text) as { id?: unknown } | null;
  } catch {
    return null;
  }
}

/** Resolves only if the response names the photo, since the caller then deletes its file. */
export async function uploadPhoto(
  files: FileStore,
  { apiUrl, propId, photoId, createdAt, ...request }: PhotoUpload,
): Promise<void> {
  const response = await files
    .upload({
      ...request,
      url: `${apiUrl}/props/${propId}/photos`,
      fields: { id: photoId, createdAt },
    })
    .catch(() => {
      throw new ApiError("unreachable");
    });
  const body = parseBody(response.body);
  if (response.status >= 300 || body?.id !== photoId) {
    throw createResponseError(response.status, body);
  }
}

export async function deletePhoto(client: AxiosInstance, photoId: string): Promise<void> {
  await client.delete(`/photos/${photoId}`);
}
