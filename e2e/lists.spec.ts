import { test as base, createProp, expect } from "~/e2e/support/fixtures";
import { openWarehouse, selectAllProps } from "~/e2e/support/productionSteps";

const test = base.extend<{
  warehouseId: string;
  /** Creates "Chair 1" to "Chair N" in Stage B, as the Admin. */
  createChairs: (count: number) => Promise<void>;
}>({
  warehouseId: async ({ crew, production }, provide) =>
    provide((await crew.admin.createWarehouse(production.id, { name: "Stage B" })).id),

  createChairs: ({ crew, production, warehouseId }, provide) =>
    provide(async (count) => {
      for (let number = 1; number <= count; number++) {
        await crew.admin.createProp(production.id, { name: `Chair ${number}`, warehouseId });
      }
    }),
});

test("acceptance 5: a prop swiped to missing raises another phone's counter", async ({
  crew,
  production,
  warehouseId,
  openPhone,
}) => {
  await createProp(crew.admin, production.id, { name: "Lamp", warehouseId });
  const phone = await openPhone({ account: crew.member });
  const { page: otherPage } = await openPhone({ account: crew.manager });
  await openWarehouse(phone.page, "Stage B");
  await otherPage.getByRole("button", { name: "Night Shift" }).click();
  await expect(otherPage.getByRole("button", { name: "0 Missing" })).toBeVisible();

  await phone.swipe(phone.page.getByRole("button", { name: "Lamp" }), { x: -200 });
  // Chromium can drop a tap that follows a fast swipe, as it does after a fling.
  await phone.page.getByRole("button", { name: "Mark missing" }).click();

  await expect(otherPage.getByRole("button", { name: "1 Missing" })).toBeVisible({ timeout: 5000 });
});

test("acceptance 6: a checked prop moves to the Archive with returnedAt set", async ({
  crew,
  production,
  warehouseId,
  openPhone,
}) => {
  const prop = await createProp(crew.admin, production.id, { name: "Lamp", warehouseId });
  const { page } = await openPhone({ account: crew.member });
  await openWarehouse(page, "Stage B");

  await page.getByRole("checkbox", { name: "Return Lamp" }).tap();
  await page.getByRole("tab", { name: "Archive 1" }).tap();

  await expect(page.getByRole("button", { name: "Lamp" })).toContainText("Returned");
  await expect
    .poll(() => crew.admin.getProp(prop.id))
    .toMatchObject({ status: "returned", returnedAt: expect.any(String) });
});

test("acceptance 11: Select all and Delete empty a list of 12 props", async ({
  crew,
  production,
  createChairs,
  openPhone,
}) => {
  await createChairs(12);
  await createProp(crew.admin, production.id, { name: "Lamp" });
  const { page } = await openPhone({ account: crew.manager });
  await page.getByRole("button", { name: "Night Shift" }).click();
  await expect(page.getByRole("button", { name: "13 Pulled" })).toBeVisible();
  await page.getByRole("button", { name: "Stage B" }).click();

  await selectAllProps(page);
  await page.getByRole("button", { name: "Delete selected" }).click();
  await page.getByRole("button", { name: "Delete 12 props" }).click();

  await expect(page.getByRole("heading", { name: "Nothing pulled yet" })).toBeVisible();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(page.getByRole("button", { name: "1 Pulled" })).toBeVisible();
  await expect.poll(() => crew.admin.listProps(production.id)).toMatchObject([{ name: "Lamp" }]);
});

test("a swipe to the right closes the row", async ({ crew, createChairs, openPhone }) => {
  await createChairs(1);
  const phone = await openPhone({ account: crew.member });
  const row = phone.page.getByRole("button", { name: "Chair 1" });
  const missingButton = phone.page.getByRole("button", { name: "Mark missing" });
  await openWarehouse(phone.page, "Stage B");
  await phone.swipe(row, { x: -200 });
  await expect(missingButton).toBeVisible();

  await phone.swipe(row, { x: 100 });

  await expect(missingButton).toBeHidden();
  await expect(row).toBeVisible();
});

test("a recycled row does not keep a swipe", async ({ crew, createChairs, openPhone }) => {
  await createChairs(30);
  const phone = await openPhone({ account: crew.member });
  const rows = phone.page.getByRole("button", { name: "Chair" });
  await openWarehouse(phone.page, "Stage B");
  await phone.swipe(phone.page.getByRole("button", { name: "Chair 30" }), { x: -200 });

  await phone.page.getByRole("button", { name: "Mark missing" }).click();

  await expect(phone.page.getByRole("tab", { name: "Missing 1" })).toBeVisible();
  const getOffsets = () =>
    rows.evaluateAll((elements) => elements.map((row) => row.getBoundingClientRect().x));
  await expect.poll(async () => [...new Set(await getOffsets())]).toEqual([0]);
});

test("a touch scrolls the list through a bounded number of rows", async ({
  crew,
  createChairs,
  openPhone,
}) => {
  await createChairs(40);
  const phone = await openPhone({ account: crew.member });
  const { page } = phone;
  await openWarehouse(page, "Stage B");
  await page.getByRole("button", { name: "Chair 40" }).waitFor();

  while (!(await page.getByText("Chair 1", { exact: true }).isVisible())) {
    await phone.swipe(page.locator("body"), { y: -450 });
  }

  expect(await page.getByText("Chair").count()).toBeLessThan(25);
});

test("a bulk move is one request", async ({ crew, production, createChairs, openPhone }) => {
  await createChairs(40);
  const { page } = await openPhone({ account: crew.member });
  const writtenPaths: string[] = [];
  page.on("request", (request) => {
    const isWrite = ["POST", "PATCH"].includes(request.method());
    if (isWrite) writtenPaths.push(new URL(request.url()).pathname);
  });
  await openWarehouse(page, "Stage B");
  await selectAllProps(page);

  await page.getByRole("button", { name: "Move selected" }).click();
  await page.getByRole("textbox", { name: "Find or type a location" }).fill("Prop truck");
  await page.getByRole("button", { name: "Move to “Prop truck”" }).click();

  await expect
    .poll(() => crew.admin.listProps(production.id))
    .toMatchObject(Array(40).fill({ currentLocation: "Prop truck" }));
  expect(writtenPaths).toEqual(["/props/bulk-edit"]);
});

test("Undo restores each prop of a bulk return", async ({ crew, production, openPhone }) => {
  const lamp = await createProp(crew.admin, production.id, { name: "Lamp" });
  const clock = await createProp(crew.admin, production.id, { name: "Clock", status: "missing" });
  const getStatuses = () =>
    Promise.all([lamp, clock].map(async ({ id }) => (await crew.admin.getProp(id)).status));
  const { page } = await openPhone({ account: crew.member });
  await page.getByRole("button", { name: "Night Shift" }).click();
  await page.getByRole("button", { name: "Find a prop" }).click();
  await selectAllProps(page);
  await page.getByRole("button", { name: "Return selected" }).click();
  await expect.poll(getStatuses).toEqual(["returned", "returned"]);

  await page.getByRole("button", { name: "Undo" }).click();

  await expect.poll(getStatuses).toEqual(["pulled", "missing"]);
});

test("search works offline and ignores accents and word order", async ({
  crew,
  production,
  warehouseId,
  openPhone,
}) => {
  await createProp(crew.admin, production.id, { name: "Étagère", warehouseId });
  await createProp(crew.admin, production.id, { name: "Lamp", warehouseId });
  const phone = await openPhone({ account: crew.member });
  const { page } = phone;
  await page.getByRole("button", { name: "Night Shift" }).click();
  await page.getByRole("button", { name: "Find a prop" }).click();
  await phone.setOffline(true);

  await page.getByRole("searchbox").pressSequentially("stage etagere");

  await expect(page.getByText("1 of 2 in Night Shift")).toBeVisible();
  await expect(page.getByRole("button", { name: "Étagère" })).toBeVisible();
});
