import { expect, type Page } from "@playwright/test";

import type { Account } from "~/dev/seed/Account";
import { getButton } from "~/e2e/support/locators";

/** Importing and saving each decode every photo of a batch, one after another. */
const BATCH_TIMEOUT_MS = 90_000;

export async function takePhotos(page: Page, count: number) {
  await getButton(page, "Pull props").click();
  for (let number = 1; number <= count; number++) {
    await getButton(page, "Take photo").click();
    await page.getByText(new RegExp(`^${number} photos?$`)).waitFor();
  }
}

export async function saveProps(page: Page) {
  // The button is disabled until every photo has been imported.
  await getButton(page, /^Save \d+ props? to Stage B$/).click({ timeout: BATCH_TIMEOUT_MS });
  await page.getByRole("heading", { name: "Saved!" }).waitFor({ timeout: BATCH_TIMEOUT_MS });
}

export async function pullProps(page: Page, count: number) {
  await takePhotos(page, count);
  await saveProps(page);
  await getButton(page, "Done").click();
}

/** Waits until the server has exactly `count` props, each with one photo, and returns them. */
export async function waitForProps(account: Account, productionId: string, count: number) {
  const listPhotoCounts = async () =>
    (await account.listProps(productionId)).map(({ photos }) => photos.length);
  await expect.poll(listPhotoCounts, { timeout: 45_000 }).toEqual(Array(count).fill(1));
  return (await account.listProps(productionId)).sort((a, b) => a.serialNumber - b.serialNumber);
}
