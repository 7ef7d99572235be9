import { defineConfig } from "@playwright/test";
import path from "node:path";

import { findChromium } from "~/scripts/chromium";
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from "~/scripts/paths";

// Playwright empties its output directory, so concurrent runs need one each. Workers inherit it.
process.env.E2E_OUTPUT_DIRECTORY ??= path.join(BUILD_DIRECTORY, "e2e", String(process.pid));

export default defineConfig({
  testDir: path.join(ROOT_DIRECTORY, "e2e"),
  testMatch: "*.spec.ts",
  globalSetup: path.join(ROOT_DIRECTORY, "e2e", "support", "globalSetup.ts"),
  outputDir: process.env.E2E_OUTPUT_DIRECTORY,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    colorScheme: "dark",
    locale: "en-US",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      // Without a GPU, Chromium emulates one, which is slower than its software compositor.
      args: [
        "--disable-gpu",
        "--use-fake-device-for-media-stream",
        "--use-fake-ui-for-media-stream",
      ],
    },
  },
});
