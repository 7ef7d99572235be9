import type { Page } from "@playwright/test";

import { getButton } from "~/e2e/support/locators";
import { createPhotos, test } from "~/e2e/support/screenshotFixtures";
import { getProductionListKey } from "~/sync/storageKeys";

const BROKEN_FILE = { name: "broken.jpg", mimeType: "image/jpeg", buffer: Buffer.from("text") };

/** Makes the browser's file store reject, hang or work. */
function setFileWrites(page: Page, mode: "failing" | "stalled" | "working") {
  return page.evaluate((value) => {
    const state = window as { put?: Cache["put"]; resumeWrite?: () => void };
    const put = (state.put ??= Cache.prototype.put);
    Cache.prototype.put = async function (...putArguments) {
      if (value === "failing") throw new Error("Storage is full");
      if (value === "stalled") await new Promise<void>((resolve) => (state.resumeWrite = resolve));
      return put.apply(this, putArguments);
    };
    state.resumeWrite?.();
  }, mode);
}

/** Makes the preview fail to start. The permission request, which has no constraints, succeeds. */
function failCameraStart(page: Page) {
  return page.evaluate(() => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = (constraints) =>
      constraints?.video === true
        ? getUserMedia(constraints)
        : Promise.reject(new DOMException("Camera in use", "NotReadableError"));
  });
}

test("pulling props", async ({ demo, openPhone, capture, t }) => {
  await demo.admin.request("POST", "/decors", {
    productionId: demo.production.id,
    name: "Rooftop",
  });
  const phone = await openPhone({ account: demo.member });
  const { page } = phone;
  const warehouse = demo.warehouses[0]!.name;
  const tap = (name: string) => getButton(page, name).last().click();
  await page.getByRole("button", { name: demo.production.name }).click();
  await page.getByRole("button", { name: warehouse }).click();

  await tap(t("props.pull"));
  await getButton(page, t("capture.viewfinder.takePhoto")).click({ trial: true });
  await capture("camera-empty");
  await tap(t("capture.viewfinder.takePhoto"));
  await page.getByText(t("capture.photoCount", { count: 1 })).waitFor();
  await capture("camera-shot");
  await setFileWrites(page, "failing");
  await tap(t("capture.viewfinder.takePhoto"));
  await page.getByText(t("errors.storage_full")).waitFor();
  await capture("camera-storage-full");
  await setFileWrites(page, "working");

  await tap(t("capture.viewfinder.details"));
  await tap(t("capture.removePhoto", { number: 1 }));
  await phone.pickPhotos(getButton(page, t("capture.library")), await createPhotos(4));
  const saveButton = getButton(page, t("capture.saveTo", { count: 4, warehouse }));
  await saveButton.click({ trial: true });
  await capture("details");
  await page.getByLabel(t("capture.name")).fill("Bentwood chair");
  await page.getByRole("checkbox").first().click();
  await page.getByRole("checkbox").last().scrollIntoViewIfNeeded();
  await capture("details-filled");
  await tap(t("capture.allDecors"));
  await capture("all-decors");
  await tap(t("common.close"));
  await tap(t("common.close"));
  await capture("discard");
  await tap(t("capture.discard.keep"));

  await setFileWrites(page, "stalled");
  await saveButton.click();
  await capture("saving");
  await setFileWrites(page, "working");
  await page.getByRole("heading", { name: t("capture.saved.title") }).waitFor();
  await capture("saved");

  await tap(t("capture.saved.pullAnother"));
  const smallPhotos = await createPhotos(29, { width: 400, height: 300 });
  await phone.pickPhotos(getButton(page, t("capture.library")), smallPhotos);
  await getButton(page, t("capture.saveTo", { count: 29, warehouse })).click({
    trial: true,
    timeout: 60_000,
  });
  await tap(t("capture.camera"));
  await tap(t("capture.viewfinder.takePhoto"));
  await getButton(page, t("capture.saveAndContinue")).waitFor();
  await capture("camera-full");
  await phone.launch();
  await page.getByRole("radio", { name: warehouse }).waitFor();
  await capture("details-restored");
});

test("sharing and adding photos", async ({ demo, openPhone, capture, formatName, t }) => {
  await demo.member.createProduction(formatName("The Last Ferry", 80));
  const share = [BROKEN_FILE, ...(await createPhotos(2))];
  const phone = await openPhone({ account: demo.member, share, isCameraDenied: true });
  const { page } = phone;
  const tap = (name: string) => getButton(page, name).last().click();

  await tap(t("capture.save", { count: 2 }));
  await capture("share-productions");
  await page.getByRole("radio", { name: demo.production.name }).click();
  await page.getByRole("radio", { name: demo.warehouses[0]!.name }).click();
  await phone.sharePhotos(await createPhotos(31, { width: 400, height: 300 }));
  const saveLabel = t("capture.saveTo", { count: 30, warehouse: demo.warehouses[0]!.name });
  await getButton(page, saveLabel).click({ trial: true, timeout: 60_000 });
  await capture("share-over-limit");
  await tap(t("common.close"));
  await tap(t("common.discard"));

  await page.getByRole("button", { name: demo.production.name }).click();
  await tap(t("props.pull"));
  await getButton(page, t("common.openSettings")).waitFor();
  await capture("camera-denied");
  await tap(t("common.close"));
  await phone.openLink(`pullsheet://props/${demo.props[0]!.id}`);
  await tap(t("propDetail.photos.add"));
  await capture("add-photos");
  await phone.pickPhotos(getButton(page, t("capture.library")), share);
  await getButton(page, t("capture.addPhotos.add", { count: 2 })).click({ trial: true });
  await capture("add-photos-left-out");
});

test("sharing without a production", async ({ server, openPhone, capture, t }) => {
  const account = await server.signUp();
  const phone = await openPhone({ account });
  const { page } = phone;
  await phone.sharePhotos(await createPhotos(2));
  await getButton(page, t("capture.share.createOrJoin")).waitFor();
  await capture("share-no-production");

  // Without its stored list, the phone knows no productions until the server answers.
  const loadingCapture = Promise.withResolvers<void>();
  await page.route(`${server.apiUrl}/productions`, (route) =>
    loadingCapture.promise.then(() => route.abort()),
  );
  await page.evaluate((key) => localStorage.removeItem(key), getProductionListKey(account.user.id));
  await phone.launch();
  await page.getByRole("heading", { name: t("capture.share.title") }).waitFor();
  await capture("share-loading");
  loadingCapture.resolve();
  await page.getByText(t("capture.share.unavailableMessage")).waitFor();
  await capture("share-unavailable");
});

test("a Manager's first props", async ({ crew, production, openPhone, capture, t }) => {
  const phone = await openPhone({ account: crew.manager });
  const { page } = phone;
  const tap = (name: string) => getButton(page, name).last().click();
  await page.getByRole("button", { name: production.name }).click();
  await tap(t("props.pull"));
  await phone.pickPhotos(getButton(page, t("capture.library")), await createPhotos(1));
  await getButton(page, t("capture.addActor")).scrollIntoViewIfNeeded();
  await capture("details-without-tags");
  await tap(t("capture.addDecor"));
  await page.getByLabel(t("propFields.decor.findOrAdd")).fill("Diner");
  await capture("new-decor");
  await tap(t("propFields.addNamed", { name: "Diner" }));
  await tap(t("capture.save", { count: 1 }));
  await tap(t("common.done"));

  await page.getByRole("button", { name: t("warehouses.unassigned") }).click();
  await page.getByRole("button", { name: "Diner" }).click();
  await tap(t("propDetail.photos.add"));
  await tap(t("capture.camera"));
  await tap(t("capture.viewfinder.takePhoto"));
  await getButton(page, t("capture.addPhotos.add", { count: 1 })).waitFor();
  await capture("add-photos-camera");

  await tap(t("capture.viewfinder.review"));
  await failCameraStart(page);
  await tap(t("capture.camera"));
  await page.getByText(t("capture.unavailable.title")).waitFor();
  await capture("camera-unavailable");
});
