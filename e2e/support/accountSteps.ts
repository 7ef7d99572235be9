import type { Page } from "@playwright/test";

import { DEMO_PASSWORD } from "~/dev/seed/Account";
import { createEmail } from "~/e2e/support/Server";

/** Finds a button by its whole name. The screen behind an open sheet is hidden from this query. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

/** Finds text on the top screen; the screens below it stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export async function signIn(page: Page, email: string, password = DEMO_PASSWORD) {
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await getButton(page, "Sign in").click();
}

export async function signUp(page: Page, email = createEmail()) {
  await getButton(page, "Create an account").click();
  await getField(page, "Your name").fill("Art Assistant");
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(DEMO_PASSWORD);
  await getButton(page, "Create account").click();
}

/** Goes from the list of productions to the settings of `production`. */
export async function openSettings(page: Page, production: { name: string }) {
  await page.getByRole("button", { name: production.name }).click();
  await getButton(page, "Production settings").click();
}
