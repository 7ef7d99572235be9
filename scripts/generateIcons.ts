import { mkdirSync } from "node:fs";
import path from "node:path";
import sharp, { type Sharp } from "sharp";

import { LOGO_PATH } from "~/constants/logo";
import { ROOT_DIRECTORY } from "~/scripts/paths";

const AMBER = "#FFB627";
const DARK = "#1A1300";
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "assets", "icons");

/** `scale` is the logo's size as a fraction of the image. */
function renderLogo(color: string, scale: number): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-50 -50 100 100">
    <path d="${LOGO_PATH}" fill="${color}" fill-rule="evenodd" transform="scale(${scale}) translate(-50 -50)"/>
  </svg>`;
  return sharp(Buffer.from(svg));
}

const images = {
  // The App Store refuses an icon with an alpha channel.
  "icon.png": renderLogo(DARK, 0.74).flatten({ background: AMBER }),
  // Android may crop everything outside a centred circle with 61% of the image's width.
  "mark.png": renderLogo(DARK, 0.52),
  "mark-dark.png": renderLogo(AMBER, 0.52),
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, image] of Object.entries(images)) {
  void image.toFile(path.join(OUTPUT_DIRECTORY, name));
}
