import type { Page } from "@playwright/test";
import path from "node:path";

import { MAX_DISPLAY_NAME_LENGTH } from "~/constants/limits";
import { seedDemo, type Demo } from "~/dev/seed/seedDemo";
import { findSeriousViolations } from "~/e2e/support/accessibility";
import { test as base, expect } from "~/e2e/support/fixtures";
import { addToContactSheet, SCREENSHOT_DIRECTORY } from "~/e2e/support/screenshotSetup";

export { createPhotos, createProp, expect, type Phone } from "~/e2e/support/fixtures";

export interface ScreenshotOptions {
  hasLongNames: boolean;
  safeAreaInsets: { top: number; bottom: number };
  fontScale: number | undefined;
}

interface ScreenshotFixtures {
  /** The seeded demo production, with its own accounts. */
  demo: Demo;
  /** Returns `name`, lengthened to `maxLength` in the variant with the longest names. */
  formatName: (name: string, maxLength: number) => string;
  /** Saves a screenshot of `page`, by default the latest phone's, and checks it with axe. */
  capture: (name: string, page?: Page) => Promise<void>;
}

const NAME_FILLER =
  " from the Weatherington-Woolworth estate, west wing, second mezzanine storeroom";

const SCREENSHOT_INTERVAL_MS = 200;
/** Ends the wait on a screen with an endless animation. */
const STABILITY_TIMEOUT_MS = 3000;

/** Repeats the screenshot until two consecutive ones are equal. */
async function takeStableScreenshot(page: Page, imagePath: string) {
  const deadline = Date.now() + STABILITY_TIMEOUT_MS;
  let previous: Buffer | undefined;
  for (;;) {
    await page.waitForTimeout(SCREENSHOT_INTERVAL_MS);
    const current = await page.screenshot({ path: imagePath, animations: "disabled" });
    if (previous && (previous.equals(current) || Date.now() > deadline)) {
      return;
    }
    previous = current;
  }
}

export const test = base.extend<ScreenshotFixtures & Pick<ScreenshotOptions, "hasLongNames">>({
  hasLongNames: [false, { option: true }],

  formatName: async ({ hasLongNames }, provide) =>
    provide((name, maxLength) =>
      hasLongNames ? (name + NAME_FILLER).slice(0, maxLength).replace(/ $/, "s") : name,
    ),

  crew: async ({ crew, formatName }, provide) => {
    for (const account of Object.values(crew)) {
      const displayName = formatName(account.user.displayName, MAX_DISPLAY_NAME_LENGTH);
      await account.request("PATCH", "/me", { displayName });
      account.user.displayName = displayName;
    }
    await provide(crew);
  },

  demo: async ({ crew, formatName }, provide) => provide(await seedDemo(crew, { formatName })),

  capture: async ({ browser }, provide, { file, project }) => {
    const directory = path.join(SCREENSHOT_DIRECTORY, path.parse(file).name, project.name);
    await provide(async (name, page = browser.contexts().at(-1)!.pages()[0]!) => {
      const imagePath = path.join(directory, `${name}.png`);
      // A phone has no pointer to hover over the last control that was tapped.
      await page.mouse.move(0, 0);
      await takeStableScreenshot(page, imagePath);
      addToContactSheet(imagePath);
      expect.soft(await findSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
    });
  },
});
