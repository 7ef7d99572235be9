import { appendFileSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";

import { renderPicture } from "~/dev/seed/pictures";
import { BUILD_DIRECTORY } from "~/scripts/paths";

export const SCREENSHOT_DIRECTORY = path.join(BUILD_DIRECTORY, "screenshots");
export const CAMERA_FRAME_PATH = path.join(SCREENSHOT_DIRECTORY, "camera.mjpeg");

const COLUMN_COUNT = 5;
const TILES_PER_SHEET = 10;
const CAPTION_HEIGHT = 26;

/** Returns the path of the file that lists this run's screenshots, one on each line. */
function getIndexPath() {
  return path.join(process.env.E2E_OUTPUT_DIRECTORY!, "screenshots.txt");
}

export function addToContactSheet(imagePath: string) {
  appendFileSync(getIndexPath(), `${imagePath}\n`);
}

/** Returns the screenshot under a caption with its name. */
async function renderTile(imagePath: string) {
  const { width } = await sharp(imagePath).metadata();
  const caption = `<svg width="${width}" height="${CAPTION_HEIGHT}">
    <text x="2" y="18" font-family="sans-serif" font-size="15" fill="#FFF">${path.parse(imagePath).name}</text>
  </svg>`;
  return sharp(imagePath)
    .extend({ top: CAPTION_HEIGHT, background: "#555" })
    .composite([{ input: Buffer.from(caption), gravity: "northwest" }])
    .toBuffer();
}

/** Writes `<directory>-1.png`, `<directory>-2.png` and so on beside `directory`. */
async function writeContactSheets(directory: string, imagePaths: string[]) {
  for (let start = 0; start < imagePaths.length; start += TILES_PER_SHEET) {
    const sheetPath = `${directory}-${start / TILES_PER_SHEET + 1}.png`;
    const tiles = await Promise.all(
      imagePaths.slice(start, start + TILES_PER_SHEET).map(renderTile),
    );
    const join = { across: Math.min(COLUMN_COUNT, tiles.length), shim: 10, background: "#555" };
    await (tiles.length > 1 ? sharp(tiles, { join }) : sharp(tiles[0])).png().toFile(sheetPath);
    console.log(`Contact sheet: ${sheetPath}`);
  }
}

/** Writes the fake camera's picture, and returns the teardown that builds the contact sheets. */
export default async function prepareScreenshots() {
  mkdirSync(SCREENSHOT_DIRECTORY, { recursive: true });
  mkdirSync(path.dirname(getIndexPath()), { recursive: true });
  writeFileSync(getIndexPath(), "");
  await sharp(await renderPicture("mantelpiece-clock", 1))
    .extend({ top: 350, bottom: 350, extendWith: "copy" })
    .jpeg()
    .toFile(CAMERA_FRAME_PATH);

  return async () => {
    const imagePaths = readFileSync(getIndexPath(), "utf8").split("\n").slice(0, -1);
    for (const [directory, paths] of Map.groupBy(imagePaths, path.dirname)) {
      await writeContactSheets(directory, paths);
    }
  };
}
