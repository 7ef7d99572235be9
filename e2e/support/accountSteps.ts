import type { Page } from "@playwright/test";

import { DEMO_PASSWORD } from "~/dev/seed/Account";
import { getButton, getDialogButton, getField } from "~/e2e/support/locators";
import { createEmail } from "~/e2e/support/Server";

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

/** Signs out from the profile screen. */
export async function signOut(page: Page) {
  await getButton(page, "Sign out").click();
  await getDialogButton(page, "Sign out").click();
}
