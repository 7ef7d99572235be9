import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type ImageResult,
} from "expo-image-manipulator";

const SINGLE_MAX_EDGE = 4000;
const SINGLE_QUALITY = 0.85;
const BATCH_WIDTH = 800;
/** Bounds a very tall image below WebP's limit of 16,383 pixels. */
const BATCH_MAX_HEIGHT = 16_000;
const BATCH_QUALITY = 0.5;
const PROBE_EDGE = 64;
const OPAQUE_MIME_TYPE_PATTERN = /^image\/(jpe?g|hei[cf])/i;

export class UnreadablePhotoError extends Error {}

export interface CompressedPhoto extends ImageResult {
  format: SaveFormat;
}

/** Decodes `uri` upright, downsampling it to fit the bounds. A smaller image keeps its size. */
async function decodeImage(uri: string, maxWidth: number, maxHeight: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri, { maxWidth, maxHeight });
  try {
    return await context.renderAsync();
  } catch (error) {
    throw new UnreadablePhotoError(`Unable to decode ${uri}`, { cause: error });
  } finally {
    context.release();
  }
}

async function decodeBatchImage(uri: string): Promise<ImageRef> {
  const image = await decodeImage(uri, BATCH_WIDTH, BATCH_MAX_HEIGHT);
  // The decoder leaves a narrow image as it is, and its rounding can miss the width by a pixel.
  const width = Math.min(BATCH_WIDTH, Math.floor((image.width * BATCH_MAX_HEIGHT) / image.height));
  if (image.width === width) return image;

  const context = ImageManipulator.manipulate(image);
  try {
    return await context.resize({ width }).renderAsync();
  } finally {
    context.release();
    image.release();
  }
}

export async function isReadablePhoto(uri: string): Promise<boolean> {
  try {
    (await decodeImage(uri, PROBE_EDGE, PROBE_EDGE)).release();
    return true;
  } catch {
    return false;
  }
}

/**
 * Writes an upright copy without metadata to the cache. Rejects with `UnreadablePhotoError` if the
 * source cannot be decoded.
 *
 * The copy is a JPEG unless the source format can be transparent. Android's JPEG encoder turns
 * transparency black and the manipulator cannot fill a background there, so such a source becomes
 * a WebP, which the server stores as a JPEG on white.
 */
export async function compressPhoto(
  source: { uri: string; mimeType: string },
  { isBatch }: { isBatch: boolean },
): Promise<CompressedPhoto> {
  const format = OPAQUE_MIME_TYPE_PATTERN.test(source.mimeType) ? SaveFormat.JPEG : SaveFormat.WEBP;
  const image = isBatch
    ? await decodeBatchImage(source.uri)
    : await decodeImage(source.uri, SINGLE_MAX_EDGE, SINGLE_MAX_EDGE);
  try {
    const compress = isBatch ? BATCH_QUALITY : SINGLE_QUALITY;
    return { ...(await image.saveAsync({ format, compress })), format };
  } finally {
    image.release();
  }
}
