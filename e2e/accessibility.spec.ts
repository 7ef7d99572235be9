import { findSeriousViolations } from "~/e2e/support/accessibility";
import { createProp, expect, test } from "~/e2e/support/fixtures";

/** The buttons that lead from the list of productions to each screen. */
const BUTTON_NAMES_BY_SCREEN = {
  home: ["Night Shift"],
  warehouse: ["Night Shift", "Stage B"],
  "prop detail": ["Night Shift", "Stage B", "Lamp"],
  search: ["Night Shift", "Find a prop"],
  "production settings": ["Night Shift", "Production settings"],
  profile: ["Profile"],
};

for (const [screenName, buttonNames] of Object.entries(BUTTON_NAMES_BY_SCREEN)) {
  test(`axe finds no serious violation on the ${screenName} screen`, async ({
    crew,
    production,
    openPhone,
  }) => {
    const warehouse = await crew.admin.createWarehouse(production.id, { name: "Stage B" });
    await createProp(crew.admin, production.id, { name: "Lamp", warehouseId: warehouse.id });
    const { page } = await openPhone({ account: crew.admin });

    for (const name of buttonNames) {
      await page.getByRole("button", { name }).click();
    }
    await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);

    expect(await findSeriousViolations(page)).toEqual([]);
  });
}

test("a sheet opens without intermediate frames when motion is reduced", async ({
  crew,
  openPhone,
}) => {
  const phone = await openPhone({ account: crew.admin });
  const { page } = phone;
  await page.emulateMedia({ reducedMotion: "reduce" });
  await phone.launch();
  const opacities = await page.evaluateHandle(() => {
    const values = [];
    new MutationObserver(() => {
      values.push(document.querySelector("[role=dialog] > div")?.style.opacity);
    }).observe(document.body, { subtree: true, attributeFilter: ["style"] });
    return values;
  });

  await page.getByRole("button", { name: "Create production" }).click();
  await expect(page.locator("[role=dialog] > div").first()).toHaveCSS("opacity", "1");

  expect((await opacities.jsonValue()).filter((opacity) => opacity > 0 && opacity < 1)).toEqual([]);
});
