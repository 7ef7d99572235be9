import { randomUUID } from "node:crypto";

import { createProp, test } from "~/e2e/support/screenshotFixtures";

test("scanner", async ({ demo, openPhone, capture, formatName, t }) => {
  const otherProduction = await demo.admin.createProduction(formatName("Day Break", 80));
  const otherProp = await createProp(demo.admin, otherProduction.id);
  const phone = await openPhone({ account: demo.admin });
  const { page } = phone;
  const getButton = (name: string) => page.getByRole("button", { name }).last();
  const scanLabel = (id: string) => phone.scan(`pullsheet://props/${id}`);
  const warehouse = demo.warehouses[0]!;
  const findPropId = (isInWarehouse: boolean, status: string) =>
    demo.props.find(
      (prop) => (prop.warehouseId === warehouse.id) === isInWarehouse && prop.status === status,
    )!.id;

  await getButton(otherProduction.name).click();
  await getButton(t("common.unassigned")).waitFor();
  await page.getByRole("button", { name: t("common.back"), exact: true }).click();
  await getButton(demo.production.name).click();
  await getButton(warehouse.name).waitFor();
  await page.getByRole("button", { name: t("warehouses.home.scan"), exact: true }).click();
  await capture("look-up");

  await phone.scan("https://example.com/menu");
  await capture("unknown-code");

  await scanLabel(otherProp.id);
  await capture("other-production");

  await page.getByRole("radio", { name: t("scanner.modes.return") }).click();
  await getButton(t("scanner.torchOn")).click();
  await capture("return");

  await getButton(t("scanner.allWarehouses")).click();
  await capture("warehouses");

  await page.getByRole("radio", { name: warehouse.name }).click();
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await scanLabel(findPropId(true, "pulled"));
  await capture("returned");

  await scanLabel(findPropId(true, "returned"));
  await capture("already-back");

  await scanLabel(findPropId(false, "pulled"));
  await capture("other-warehouse");

  await scanLabel(randomUUID());
  await capture("unknown-label");

  await page.evaluate(() => window.preview.emitScannerFailure());
  await page.getByText(t("capture.unavailable.title")).waitFor();
  await capture("camera-unavailable");
});

test("scanner without camera access", async ({ crew, production, openPhone, capture, t }) => {
  const { page } = await openPhone({ account: crew.member, isCameraDenied: true });

  await page.getByRole("button", { name: production.name }).click();
  await page.getByRole("button", { name: t("warehouses.home.scan"), exact: true }).click();
  await page.getByRole("button", { name: t("common.openSettings") }).waitFor();
  await capture("denied");
});
