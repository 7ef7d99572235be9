import { defineConfig } from "@playwright/test";
import path from "node:path";

import { CAMERA_FRAME_PATH } from "~/e2e/support/screenshotSetup";
import type { ScreenshotOptions } from "~/e2e/support/screenshotFixtures";
import baseConfig from "~/playwright.config";

const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};
const TABLET = {
  viewport: { width: 820, height: 1180 },
  safeAreaInsets: { top: 24, bottom: 20 },
};

export default defineConfig<ScreenshotOptions>({
  ...baseConfig,
  testDir: path.join(__dirname, "screenshots"),
  testMatch: "*.ts",
  globalSetup: [baseConfig.globalSetup as string, "./support/screenshotSetup.ts"],
  timeout: 300_000,
  use: {
    ...baseConfig.use,
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    launchOptions: {
      ...baseConfig.use?.launchOptions,
      args: [
        ...(baseConfig.use?.launchOptions?.args ?? []),
        `--use-file-for-fake-video-capture=${CAMERA_FRAME_PATH}`,
      ],
    },
  },
  projects: [
    { name: "dark", use: { ...LARGE_PHONE, colorScheme: "dark" } },
    { name: "light", use: { ...LARGE_PHONE, colorScheme: "light" } },
    { name: "small-german", use: { ...SMALL_PHONE, colorScheme: "dark", locale: "de-DE" } },
    { name: "small-long", use: { ...SMALL_PHONE, colorScheme: "light", hasLongNames: true } },
    { name: "large-text", use: { ...LARGE_PHONE, colorScheme: "dark", fontScale: 2 } },
    { name: "tablet", use: { ...TABLET, colorScheme: "light" } },
  ],
});
