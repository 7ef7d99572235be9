import type { Page } from "@playwright/test";

import { getButton } from "~/e2e/support/locators";

/** Opens "Night Shift" from the list of productions, then one of its warehouses. */
export async function openWarehouse(page: Page, name: string) {
  await page.getByRole("button", { name: "Night Shift" }).click();
  await page.getByRole("button", { name }).click();
}

/** Goes from the list of productions to the settings of `production`. */
export async function openSettings(page: Page, production: { name: string }) {
  await page.getByRole("button", { name: production.name }).click();
  await getButton(page, "Production settings").click();
}

export async function selectAllProps(page: Page) {
  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Select props" }).click();
  await page.getByRole("button", { name: "Select all" }).click();
}
