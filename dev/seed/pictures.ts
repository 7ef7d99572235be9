import { randomUUID } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";

import { BUILD_DIRECTORY } from "~/scripts/paths";

/** Returns a JPEG of the Fluent Emoji `artwork`. Each `variant` gives another backdrop. */
export type PictureSource = (artwork: string, variant: number) => Promise<Buffer>;

const CACHE_DIRECTORY = path.join(BUILD_DIRECTORY, "pictures");
const SIZE = 900;
const ARTWORK_SIZE = 32;

/** Wall and floor colours of paper backdrops. */
const BACKDROPS = [
  ["#E9DCC6", "#C9B493"],
  ["#35524A", "#22362F"],
  ["#D9A58B", "#B67D63"],
  ["#BCCBD3", "#92A5B0"],
  ["#3A4660", "#252D40"],
  ["#C5CBA8", "#9BA37C"],
  ["#6B3A3F", "#47252A"],
  ["#5F8A8B", "#43686A"],
  ["#D8D2CC", "#ACA39B"],
] as const;

function drawScene(artworkBody: string, variant: number): string {
  const [wallColor, floorColor] = BACKDROPS[variant % BACKDROPS.length] ?? BACKDROPS[0];
  const lightX = 35 + ((variant * 13) % 30);
  const artworkWidth = 58 + ((variant * 7) % 10);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}" viewBox="0 0 100 100">
    <linearGradient id="sweep" x2="0" y2="1">
      <stop offset="0.55" stop-color="${wallColor}"/><stop offset="0.74" stop-color="${floorColor}"/>
      <stop offset="1" stop-color="${wallColor}"/>
    </linearGradient>
    <radialGradient id="light" cx="${lightX}%" cy="35%" r="80%">
      <stop stop-color="#FFF" stop-opacity="0.3"/><stop offset="0.6" stop-color="#FFF" stop-opacity="0"/>
      <stop offset="0.6" stop-opacity="0"/><stop offset="1" stop-opacity="0.3"/>
    </radialGradient>
    <radialGradient id="shadow"><stop stop-opacity="0.45"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <rect width="100" height="100" fill="url(#sweep)"/>
    <rect width="100" height="100" fill="url(#light)"/>
    <ellipse cx="50" cy="81" rx="${artworkWidth * 0.55}" ry="5.5" fill="url(#shadow)"/>
    <g transform="translate(${50 - artworkWidth / 2} ${84 - artworkWidth}) scale(${artworkWidth / ARTWORK_SIZE})">${artworkBody}</g>
  </svg>`;
}

let artworks: Record<string, { body: string }> | undefined;

/** Reads the icon set on first use, since it is too large to import in every test process. */
function getArtworkBody(artwork: string): string {
  artworks ??= JSON.parse(
    readFileSync(require.resolve("@iconify-json/fluent-emoji/icons.json"), "utf8"),
  ).icons;
  const body = artworks?.[artwork]?.body;
  if (!body) {
    throw new Error(`Fluent Emoji has no artwork named "${artwork}"`);
  }
  return body;
}

/** Keeps each picture in `CACHE_DIRECTORY`, which concurrent test processes share. */
export const renderPicture: PictureSource = async (artwork, variant) => {
  const cachePath = path.join(CACHE_DIRECTORY, `${artwork}-${variant}.jpg`);
  if (!existsSync(cachePath)) {
    const temporaryPath = `${cachePath}.${randomUUID()}`;
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    const scene = drawScene(getArtworkBody(artwork), variant);
    await sharp(Buffer.from(scene)).jpeg({ quality: 85 }).toFile(temporaryPath);
    renameSync(temporaryPath, cachePath);
  }
  return readFileSync(cachePath);
};

/** Returns a source that cycles through the JPEG, PNG and WebP files in `directory`. */
export function createDirectorySource(directory: string): PictureSource {
  const fileNames = readdirSync(directory).filter((name) => /\.(jpe?g|png|webp)$/i.test(name));
  return (_artwork, variant) => {
    const fileName = fileNames[variant % fileNames.length];
    if (!fileName) {
      throw new Error(`${directory} contains no JPEG, PNG or WebP file`);
    }
    return sharp(path.join(directory, fileName)).autoOrient().resize(SIZE).jpeg().toBuffer();
  };
}
