import type { Page } from "@playwright/test";

/** Finds a button by its whole name. The screen behind an open sheet is hidden from this query. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function getDialogButton(page: Page, name: string) {
  return page.getByRole("dialog").getByRole("button", { name });
}

export function getField(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

/** Finds text on the top screen; the screens below it stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}
