import { createProp, expect, test } from "~/e2e/support/fixtures";
import { getButton } from "~/e2e/support/locators";
import { readPdfText } from "~/e2e/support/pdf";
import { selectAllProps } from "~/e2e/support/productionSteps";

test("an offline wrap ends in a correct loss and damage report", async ({
  crew,
  production,
  openPhone,
}) => {
  test.slow();
  const harbor = await crew.admin.createWarehouse(production.id, { name: "Harbor Props" });
  const greens = await crew.admin.createWarehouse(production.id, { name: "Greens" });
  const diner = await crew.admin.createDecor(production.id, "Diner");
  const dinerFields = { warehouseId: harbor.id, decorId: diner.id };
  const addProp = (fields: Parameters<typeof createProp>[2]) =>
    createProp(crew.admin, production.id, fields);
  const shelf = await addProp({ name: "Étagère", ...dinerFields });
  const mirror = await addProp({ name: "Mirror", ...dinerFields });
  await addProp({ name: "Clock", replacementValue: "1250.50", ...dinerFields });
  await addProp({ name: "Fern", warehouseId: greens.id, isDamaged: true, replacementValue: "40" });
  const phone = await openPhone({ account: crew.member });
  const { page } = phone;
  await getButton(page, /^Night Shift/).click();

  await test.step("search for the diner's props and move them to the truck", async () => {
    await getButton(page, "Find a prop, decor or actor").click();
    await page.getByRole("searchbox").fill("diner");
    await expect(getButton(page, /^Clock/)).toBeVisible();
    await expect(getButton(page, /^Fern/)).toBeHidden();
    await selectAllProps(page);
    await getButton(page, "Move selected").click();
    await page.getByRole("textbox", { name: "Find or type a location" }).fill("Truck 2");
    await getButton(page, /Move to “Truck 2”/).click();
    await expect(page.getByText("3 props moved to Truck 2")).toBeVisible();
    await getButton(page, "Back").click();
  });

  await test.step("scan two props back in, offline", async () => {
    await phone.setOffline(true);
    await getButton(page, /^Harbor Props/).click();
    await getButton(page, "More options").click();
    await getButton(page, "Scan to return").last().click();
    await phone.scan(`pullsheet://props/${shelf.id}`);
    await phone.scan(`pullsheet://props/${mirror.id}`);
    await getButton(page, "See the 1 still out").click();
  });

  await test.step("mark the clock missing and the mirror damaged", async () => {
    await getButton(page, /^Clock/).click();
    await page.getByRole("radio", { name: "Missing" }).click();
    await getButton(page, "Back").click();
    await page.getByRole("tab", { name: "Archive 2" }).click();
    await getButton(page, /^Mirror/).click();
    await page.getByRole("switch", { name: "Damaged" }).click();
    await getButton(page, /^Replacement value/).click();
    await page.getByRole("textbox", { name: "Amount in USD" }).fill("780.25");
    await getButton(page, "Save").click();
    await getButton(page, "Back").click();
    await getButton(page, "Back").click();
  });

  await test.step("reconnect", async () => {
    await getButton(page, /^Documents and export/).click();
    await expect(page.getByText("You're offline. New documents")).toBeVisible();
    await phone.setOffline(false);
    await expect(page.getByText(/New documents and exports|still waiting/)).toBeHidden();
  });

  await getButton(page, "New document").click();
  await page.getByRole("radio", { name: "Loss and damage report" }).click();
  await getButton(page, "Create PDF").click();
  const text = readPdfText((await phone.receiveSharedFile(getButton(page, "Open or share"))).path);

  expect(text).toContain("Greens 0 1 0 $40.00 Harbor Props 1 1 0 $2,030.75 Total 1 2 0 $2,070.75");
  expect(text).toMatch(/#2 Mirror Diner · Truck 2 Damaged Marked by Set Dresser on .*\$780\.25/);
  expect(text).toMatch(/#3 Clock Diner · Truck 2 Missing Marked by Set Dresser on .*\$1,250\.50/);
  expect(text).not.toContain("Étagère");
});
