import type { Page } from "@playwright/test";

import { createProp, expect, test } from "~/e2e/support/fixtures";

const ROW_SELECTOR = "[data-testid^=swipe-]";

test.beforeEach(async ({ crew, production }) => {
  const warehouse = await crew.admin.createWarehouse(production.id, { name: "Stage B" });
  for (const name of ["Clock", "Lamp"]) {
    await createProp(crew.admin, production.id, { name, warehouseId: warehouse.id, photoCount: 0 });
  }
});

/** Checks the first row, and returns each non-zero vertical offset that the second row had. */
async function recordRowOffsets(page: Page) {
  await page.getByRole("button", { name: "Night Shift" }).click();
  await page.getByRole("button", { name: "Stage B" }).click();
  const row = page.locator(ROW_SELECTOR, { hasText: "Clock" });
  const offsets = await row.evaluateHandle((element) => {
    const values: number[] = [];
    new MutationObserver(() => {
      const offset = new DOMMatrix(element.style.transform).m42;
      if (offset !== 0) values.push(offset);
    }).observe(element, { attributeFilter: ["style"] });
    return values;
  });

  await page.getByRole("checkbox", { name: "Return Lamp" }).click();
  await page.getByRole("button", { name: "Undo" }).waitFor();
  await expect(row).toHaveCSS("transform", "matrix(1, 0, 0, 1, 0, 0)");
  return offsets.jsonValue();
}

test("a row slides up when the row above it is returned", async ({ crew, openPhone }) => {
  const { page } = await openPhone({ account: crew.admin });

  expect(await recordRowOffsets(page)).not.toEqual([]);
});

test("a row moves without intermediate frames when motion is reduced", async ({
  crew,
  openPhone,
}) => {
  const { page } = await openPhone({ account: crew.admin, isMotionReduced: true });

  expect(await recordRowOffsets(page)).toEqual([]);
});
