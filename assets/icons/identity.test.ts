import { readFileSync } from "node:fs";

import { expo as appConfig } from "~/app.json";
import { fixedColors } from "~/constants/theme";

const PNG_COLOR_TYPES = { rgb: 2, rgba: 6 };
const { adaptiveIcon } = appConfig.android;

function readPngHeader(filePath: string) {
  const bytes = readFileSync(filePath);
  return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20), colorType: bytes[25] };
}

it("has an app icon without an alpha channel, which the App Store refuses", () => {
  expect(readPngHeader(appConfig.icon)).toEqual({
    width: 1024,
    height: 1024,
    colorType: PNG_COLOR_TYPES.rgb,
  });
});

it.each(["foregroundImage", "monochromeImage"] as const)(
  "has an alpha channel in the adaptive icon's %s",
  (layerName) => {
    expect(readPngHeader(adaptiveIcon[layerName]).colorType).toBe(PNG_COLOR_TYPES.rgba);
  },
);

it("fills the adaptive icon with the accent", () => {
  expect(adaptiveIcon.backgroundColor).toBe(fixedColors.accent);
});

it("fills the splash screen with the accent", () => {
  expect(appConfig.plugins).toContainEqual([
    "expo-splash-screen",
    expect.objectContaining({ backgroundColor: fixedColors.accent }),
  ]);
});

it.each(["templates/invite.css", "templates/password_reset.html", "reports/templates/theme.typ"])(
  "uses the app's accent in the server's %s",
  (templatePath) => {
    const template = readFileSync(`server/pullsheet/${templatePath}`, "utf8");

    expect(template.toUpperCase()).toContain(fixedColors.accent);
  },
);
