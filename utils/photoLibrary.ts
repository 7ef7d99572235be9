import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from "expo-image-picker";

import type { SharedFile } from "~/services/types";

function toFiles(assets: ImagePickerAsset[] | null): SharedFile[] {
  return (assets ?? []).map(({ uri, mimeType }) => ({ uri, mimeType: mimeType ?? "image/*" }));
}

/** Opens the system picker, which needs no permission and hands over only what the user picks. */
export async function pickLibraryPhotos(selectionLimit: number): Promise<SharedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit,
  });
  return toFiles(assets);
}

/** Returns what the user picked if Android destroyed the activity while the picker was open. */
export async function getInterruptedPick(): Promise<SharedFile[]> {
  const result = await getPendingResultAsync();
  return result && "assets" in result ? toFiles(result.assets) : [];
}
