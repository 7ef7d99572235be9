import sharp from "sharp";

import { WAREHOUSES } from "~/dev/seed/demoData";
import { renderPicture } from "~/dev/seed/pictures";

export interface PhotoFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const ARTWORKS = WAREHOUSES.flatMap(({ props }) => props.map(({ artwork }) => artwork));

/** Returns `count` different JPEG files for the library picker or a share. */
export function createPhotos(count: number, { width = 1600, height = 1200 } = {}) {
  const photos = ARTWORKS.slice(0, count).map(async (artwork, index): Promise<PhotoFile> => {
    const picture = await renderPicture(artwork, index);
    const buffer = await sharp(picture).resize(width, height).jpeg().toBuffer();
    return { name: `${artwork}.jpg`, mimeType: "image/jpeg", buffer };
  });
  return Promise.all(photos);
}
