import { expect, type Page } from "@playwright/test";

import { DEMO_PASSWORD, type Account } from "~/dev/seed/Account";
import { test as base } from "~/e2e/support/fixtures";
import type { Photo, Warehouse } from "~/types/entities";

/** Adds the warehouse "Stage B" to the production. */
export const test = base.extend<{ warehouse: Warehouse }>({
  warehouse: [
    async ({ crew, production }, provide) =>
      provide(await crew.admin.createWarehouse(production.id, { name: "Stage B" })),
    { auto: true },
  ],
});

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export async function openWarehouse(page: Page) {
  await getButton(page, /Night Shift/).click();
  await getButton(page, /^Stage B/).click();
}

export async function takePhotos(page: Page, count: number) {
  await getButton(page, "Pull props").click();
  for (let number = 1; number <= count; number++) {
    await getButton(page, "Take photo").click();
    await page.getByText(new RegExp(`^${number} photos?$`)).waitFor();
  }
}

export async function saveProps(page: Page) {
  await getButton(page, /^Save \d+ props? to Stage B$/).click();
  await page.getByRole("heading", { name: "Saved!" }).waitFor({ timeout: 60_000 });
}

export async function pullProps(page: Page, count: number) {
  await takePhotos(page, count);
  await saveProps(page);
  await getButton(page, "Done").click();
}

export async function signIn(page: Page, { user }: Account) {
  await page.getByLabel("Email", { exact: true }).fill(user.email);
  await page.getByLabel("Password", { exact: true }).fill(DEMO_PASSWORD);
  await getButton(page, "Sign in").click();
}

/** Waits until the server has exactly `count` props, each with one photo, and returns them. */
export async function waitForProps(account: Account, productionId: string, count: number) {
  const listPhotoCounts = async () =>
    (await account.listProps(productionId)).map(({ photos }) => photos.length);
  await expect.poll(listPhotoCounts, { timeout: 45_000 }).toEqual(Array(count).fill(1));
  return (await account.listProps(productionId)).sort((a, b) => a.serialNumber - b.serialNumber);
}

export async function downloadPhoto(account: Account, { id }: Pick<Photo, "id">) {
  return Buffer.from(await (await account.send("GET", `/photos/${id}`)).arrayBuffer());
}
