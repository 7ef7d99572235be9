import type { Page } from "@playwright/test";

import { findOverflowingTexts, findSeriousViolations } from "~/e2e/support/accessibility";
import { createProp, expect, test as base } from "~/e2e/support/fixtures";

/** Adds a page that shows the Admin's productions, of which one has a warehouse with a prop. */
const test = base.extend<{ adminPage: Page }>({
  adminPage: async ({ crew, production, openPhone }, provide) => {
    const warehouse = await crew.admin.createWarehouse(production.id, { name: "Stage B" });
    await createProp(crew.admin, production.id, { name: "Lamp", warehouseId: warehouse.id });
    await provide((await openPhone({ account: crew.admin })).page);
  },
});

/** The buttons that lead from the list of productions to each screen. */
const BUTTON_NAMES_BY_SCREEN = {
  home: ["Night Shift"],
  warehouse: ["Night Shift", "Stage B"],
  "prop detail": ["Night Shift", "Stage B", "Lamp"],
  search: ["Night Shift", /^(Find a prop|Search$)/],
  "production settings": ["Night Shift", "Production settings"],
  profile: ["Profile"],
};

async function pressButtons(page: Page, buttonNames: (string | RegExp)[]) {
  for (const name of buttonNames) {
    await page.getByRole("button", { name }).click();
  }
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
}

for (const [screenName, buttonNames] of Object.entries(BUTTON_NAMES_BY_SCREEN)) {
  test(`axe finds no serious violation on the ${screenName} screen`, async ({ adminPage }) => {
    await pressButtons(adminPage, buttonNames);

    expect(await findSeriousViolations(adminPage)).toEqual([]);
  });
}

test.describe("with text at 200%", () => {
  test.use({ fontScale: 2 });

  for (const [screenName, buttonNames] of Object.entries(BUTTON_NAMES_BY_SCREEN)) {
    test(`no text overflows on the ${screenName} screen`, async ({ adminPage }) => {
      await pressButtons(adminPage, buttonNames);

      await expect.poll(() => findOverflowingTexts(adminPage)).toEqual([]);
    });
  }

  test("a field shows its label in place of a placeholder", async ({ openPhone }) => {
    const { page } = await openPhone();

    await expect(page.getByText("Email", { exact: true })).toBeVisible();
    await expect(page.getByPlaceholder("Email")).toHaveCount(0);
  });

  test("a confirmation's buttons stay in view on a small phone", async ({ adminPage }) => {
    await adminPage.setViewportSize({ width: 320, height: 568 });

    await pressButtons(adminPage, ["Profile", "Sign out"]);

    await expect(adminPage.getByRole("button", { name: "Cancel" })).toBeInViewport({ ratio: 1 });
  });
});

test.describe("with a notch and a home bar", () => {
  const safeAreaInsets = { top: 47, bottom: 34 };
  test.use({ safeAreaInsets });

  test("the app bar's title clears the notch", async ({ adminPage }) => {
    const box = await adminPage.getByRole("heading", { name: "Productions" }).boundingBox();

    expect(box!.y).toBeGreaterThanOrEqual(safeAreaInsets.top);
  });

  test("the bottom button clears the home bar", async ({ adminPage, viewport }) => {
    const box = await adminPage.getByRole("button", { name: "Join with code" }).boundingBox();

    expect(box!.y + box!.height).toBeLessThanOrEqual(viewport!.height - safeAreaInsets.bottom);
  });
});
