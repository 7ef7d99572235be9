import { getButton } from "~/e2e/support/locators";
import { createPhotos, createProp, expect, test } from "~/e2e/support/screenshotFixtures";

test("waiting changes", async ({ server, crew, production, openPhone, capture, formatName, t }) => {
  const { id: warehouseId, name: warehouse } = await crew.admin.createWarehouse(production.id, {
    name: formatName("Stage B", 40),
  });
  const prop = await createProp(crew.admin, production.id, {
    name: formatName("Mantel clock", 80),
    warehouseId,
  });
  const phone = await openPhone({ account: crew.member });
  const { page } = phone;
  const tap = (name: string) => getButton(page, name).last().click();
  await page.getByRole("button", { name: production.name }).click();
  await page.getByRole("button", { name: warehouse }).click();

  await phone.setOffline(true);
  await tap(t("outbox.banner.offline"));
  await capture("empty");
  await tap(t("common.back"));
  await page.getByRole("checkbox", { name: prop.name }).click();
  await tap(t("props.pull"));
  await phone.pickPhotos(getButton(page, t("capture.library")), await createPhotos(5));
  await tap(t("capture.saveTo", { count: 5, warehouse }));
  await getButton(page, t("common.done")).waitFor();
  await capture("saved-offline");
  await tap(t("common.done"));
  await capture("banner-offline");
  await tap(t("outbox.banner.offlineWaiting", { count: 6 }));
  await capture("offline");
  await tap(t("outbox.discardNamed", { title: prop.name }));
  await capture("discard");
  await tap(t("common.cancel"));

  // One photo fails, one is damaged, two have lost their prop, and the last one keeps uploading.
  const photoUrls: string[] = [];
  await page.route(`${server.apiUrl}/props/*/photos`, async (route) => {
    const url = route.request().url();
    if (!photoUrls.includes(url)) photoUrls.push(url);
    const index = photoUrls.indexOf(url);
    if (index === 0)
      await route.fulfill({ status: 503, json: { code: "service_unavailable", detail: "" } });
    else if (index === 1)
      await route.fulfill({ status: 422, json: { code: "invalid_image", detail: "" } });
    else if (index < 4) await route.fulfill({ status: 404, json: { code: "deleted", detail: "" } });
  });
  await phone.setOffline(false);
  await getButton(page, t("outbox.saveElsewhere.all", { total: 2 })).waitFor();
  await capture("failures");
  await tap(t("outbox.saveElsewhere.all", { total: 2 }));
  await getButton(page, t("capture.decideLater")).waitFor();
  await capture("save-elsewhere");
  await tap(t("common.close"));
  await tap(t("common.back"));
  await capture("banner-rejected");
});

test("slow and failed uploads", async ({ server, crew, production, openPhone, capture, t }) => {
  const phone = await openPhone({ account: crew.member });
  const { page } = phone;
  const tap = (name: string) => getButton(page, name).last().click();
  const uploadingCapture = Promise.withResolvers<void>();
  await page.route(`${server.apiUrl}/props/*/photos`, async (route) => {
    await uploadingCapture.promise;
    await route.fulfill({ status: 503, json: { code: "service_unavailable", detail: "" } });
  });
  await page.clock.install();
  await page.getByRole("button", { name: production.name }).click();
  await tap(t("props.pull"));
  await phone.pickPhotos(getButton(page, t("capture.library")), await createPhotos(2));
  await tap(t("capture.save", { count: 2 }));
  await tap(t("common.done"));
  await page.getByRole("button", { name: t("warehouses.unassigned") }).click();
  await getButton(page, t("outbox.banner.uploading", { count: 2 }))
    .last()
    .waitFor();
  await capture("banner-uploading");

  uploadingCapture.resolve();
  const failedBanner = getButton(page, t("outbox.banner.failed", { count: 2 })).last();
  // Skips the backoff between the attempts.
  await expect(async () => {
    await page.clock.fastForward(10_000);
    await expect(failedBanner).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await capture("banner-failed");
  await tap(t("props.showGrid"));
  await capture("banner-failed-grid");
  await failedBanner.click();
  await capture("failed");
});

test("rejected note", async ({ crew, production, openPhone, capture, formatName, t }) => {
  const warehouse = await crew.admin.createWarehouse(production.id, { name: "Stage B" });
  const prop = await createProp(crew.admin, production.id, {
    name: formatName("Mantel clock", 80),
    warehouseId: warehouse.id,
  });
  const phone = await openPhone({ account: crew.member });
  const { page } = phone;
  await page.getByRole("button", { name: production.name }).click();
  await page.getByRole("button", { name: warehouse.name }).click();
  await page.getByRole("button", { name: prop.name }).click();

  await phone.setOffline(true);
  await page.getByRole("button", { name: t("propDetail.note.add") }).click();
  await page
    .getByRole("textbox")
    .fill("The glass is cracked at the hinge. The key is taped to the back.");
  await getButton(page, t("propDetail.note.save")).click();
  await getButton(page, t("common.back")).last().click();
  await crew.admin.request("POST", "/props/bulk-delete", {
    productionId: production.id,
    propIds: [prop.id],
  });
  await phone.setOffline(false);
  await getButton(page, t("outbox.banner.rejectedNotes", { count: 1 }))
    .last()
    .click();
  await getButton(page, t("propDetail.note.copy")).waitFor();
  await capture("rejected-note");
});
