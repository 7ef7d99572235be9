import { useMemo } from "react";

import { useSyncEngine } from "~/hooks/useSyncState";
import type { PhotoSource } from "~/sync/types";
import type { Photo, PhotoSize } from "~/types/entities";

/** Returns an expo-image source: the local file while the photo is in the outbox, else its URL. */
export function usePhotoSource(
  photo: Pick<Photo, "id" | "localFileName"> | null | undefined,
  size: PhotoSize,
): PhotoSource | null {
  const engine = useSyncEngine();
  const id = photo?.id;
  const localFileName = photo?.localFileName;
  return useMemo(
    () => (engine && id ? engine.getPhotoSource({ id, localFileName }, size) : null),
    [engine, id, localFileName, size],
  );
}
