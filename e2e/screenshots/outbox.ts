import type { Page, Route } from "@playwright/test";

import { MAX_CONCURRENT_UPLOAD_COUNT } from "~/constants/limits";
import { getButton } from "~/e2e/support/locators";
import { createPhotos, createProp, expect, test } from "~/e2e/support/screenshotFixtures";
import { MIN_BACKLOG_ENTRY_COUNT } from "~/sync/outbox/Sender";

function tapButton(page: Page, name: string) {
  return getButton(page, name).last().click();
}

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
  await page.getByRole("button", { name: production.name }).click();
  await page.getByRole("button", { name: warehouse }).click();

  await phone.setOffline(true);
  await tapButton(page, t("outbox.banner.offline"));
  await capture("empty");
  await tapButton(page, t("common.back"));
  await page.getByRole("checkbox", { name: prop.name }).click();
  await tapButton(page, t("props.pull"));
  await phone.pickPhotos(getButton(page, t("capture.library")), await createPhotos(5));
  await tapButton(page, t("capture.saveTo", { count: 5, warehouse }));
  await getButton(page, t("common.done")).waitFor();
  await capture("saved-offline");
  await tapButton(page, t("common.done"));
  await capture("banner-offline");
  await tapButton(page, t("outbox.banner.offlineWaiting", { count: 6 }));
  await capture("offline");
  await tapButton(page, t("outbox.discardNamed", { title: prop.name }));
  await capture("discard");
  await tapButton(page, t("common.cancel"));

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
  await tapButton(page, t("outbox.saveElsewhere.all", { total: 2 }));
  await getButton(page, t("capture.decideLater")).waitFor();
  await capture("save-elsewhere");
  await tapButton(page, t("common.close"));
  await tapButton(page, t("common.back"));
  await capture("banner-rejected");
});

test("slow and failed uploads", async ({ server, crew, production, openPhone, capture, t }) => {
  const phone = await openPhone({ account: crew.member });
  const { page } = phone;
  const uploadingCapture = Promise.withResolvers<void>();
  await page.route(`${server.apiUrl}/props/*/photos`, async (route) => {
    await uploadingCapture.promise;
    await route.fulfill({ status: 503, json: { code: "service_unavailable", detail: "" } });
  });
  await page.clock.install();
  await page.getByRole("button", { name: production.name }).click();
  await tapButton(page, t("props.pull"));
  await phone.pickPhotos(getButton(page, t("capture.library")), await createPhotos(2));
  await tapButton(page, t("capture.save", { count: 2 }));
  await tapButton(page, t("common.done"));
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
  await tapButton(page, t("props.showGrid"));
  await capture("banner-failed-grid");
  await failedBanner.click();
  await capture("failed");
});

test("a backlog and a late discard", async ({
  server,
  crew,
  production,
  openPhone,
  capture,
  t,
}) => {
  const photoCount = MIN_BACKLOG_ENTRY_COUNT + 2;
  const phone = await openPhone({ account: crew.member });
  const { page } = phone;
  const heldUploads: Route[] = [];
  await page.route(`${server.apiUrl}/props/*/photos`, (route) => heldUploads.push(route));
  await page.clock.install();
  await page.getByRole("button", { name: production.name }).click();
  await tapButton(page, t("props.pull"));
  await phone.pickPhotos(getButton(page, t("capture.library")), await createPhotos(photoCount));
  await tapButton(page, t("capture.save", { count: photoCount }));
  await tapButton(page, t("common.done"));
  await tapButton(page, t("outbox.banner.uploading", { count: photoCount }));
  await capture("backlog");

  const title = t("common.propTitle", { serialNumber: 1 });
  await tapButton(page, t("outbox.discardNamed", { title }));
  await capture("discard-photo");
  // The paused clock holds the publish, so the sheet stays open after its upload has finished.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await heldUploads[0]!.continue();
  await expect.poll(() => heldUploads.length).toBeGreaterThan(MAX_CONCURRENT_UPLOAD_COUNT);
  await tapButton(page, t("common.discard"));
  await page.clock.resume();
  await page.getByText(t("outbox.discard.alreadySent")).waitFor();
  await capture("discard-too-late");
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
