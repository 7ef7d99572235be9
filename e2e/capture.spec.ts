import sharp from "sharp";

import { signIn } from "~/e2e/support/accountSteps";
import { test as base } from "~/e2e/support/captureFixtures";
import { saveProps, takePhotos, waitForProps } from "~/e2e/support/captureSteps";
import { createPhotos, createProp, expect, type Phone } from "~/e2e/support/fixtures";
import { getButton } from "~/e2e/support/locators";
import type { PhotoFile } from "~/e2e/support/photos";
import { openWarehouse } from "~/e2e/support/productionSteps";

const test = base.extend<{ storePhoto: (file: PhotoFile) => Promise<Buffer> }>({
  /** Pulls one prop from the library and returns its photo as the server stores it. */
  storePhoto: async ({ phone, crew, production }, provide) =>
    provide(async (file) => {
      await pickPhotos(phone, [file]);
      await saveProps(phone.page);
      const [prop] = await waitForProps(crew.admin, production.id, 1);
      return crew.admin.downloadPhoto(prop!.photos[0]!.id);
    }),
});

async function pickPhotos(phone: Phone, photos: PhotoFile[]) {
  await getButton(phone.page, "Pull props").click();
  await phone.pickPhotos(getButton(phone.page, "Library"), photos);
}

/** Returns a 400 x 200 image whose left half is red, on `background`. */
function createHalfRedImage(background: string) {
  const square = { create: { width: 200, height: 200, channels: 3 as const, background: "red" } };
  return sharp({ create: { width: 400, height: 200, channels: 4, background } }).composite([
    { input: square, left: 0, top: 0 },
  ]);
}

/** Returns the pixel's channels, each rounded to 0 or 1. */
async function readPrimaryColor(image: Buffer, left: number, top: number) {
  const pixel = await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((value) => Math.round(value / 255));
}

test("acceptance 4: five library photos become five pulled props, 800 px wide", async ({
  phone,
  crew,
  production,
  warehouse,
}) => {
  await pickPhotos(phone, await createPhotos(5));

  await getButton(phone.page, "Save 5 props to Stage B").click();

  await expect(phone.page.getByRole("heading", { name: "Saved!" })).toBeVisible();
  await getButton(phone.page, "Done").click();
  await expect(phone.page.getByRole("checkbox", { name: /^Return / })).toHaveCount(5);
  for (const prop of await waitForProps(crew.admin, production.id, 5)) {
    expect(prop).toMatchObject({ status: "pulled", warehouseId: warehouse.id });
    const storedPhoto = await crew.admin.downloadPhoto(prop.photos[0]!.id);
    expect(await sharp(storedPhoto).metadata()).toMatchObject({ format: "jpeg", width: 800 });
  }
});

test("one prop takes four taps from a warehouse and back", async ({ phone: { page } }) => {
  for (const name of ["Pull props", "Take photo", "Save 1 prop to Stage B", "Done"]) {
    await getButton(page, name).tap();
  }

  await expect(page.getByRole("checkbox", { name: /^Return / })).toHaveCount(1);
});

test("a repeated tap on Save creates no duplicate", async ({
  phone: { page },
  crew,
  production,
}) => {
  await takePhotos(page, 2);
  await getButton(page, "Details").click();

  await getButton(page, "Save 2 props to Stage B").evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(page.getByText("2 props added to Stage B.")).toBeVisible();
  await waitForProps(crew.admin, production.id, 2);
});

test("R11 the library works while camera access is denied", async ({
  crew,
  production,
  openPhone,
}) => {
  const phone = await openPhone({ account: crew.member, isCameraDenied: true });
  await openWarehouse(phone.page, "Stage B");
  await getButton(phone.page, "Pull props").click();

  await phone.pickPhotos(getButton(phone.page, "Choose from library"), await createPhotos(1));
  await saveProps(phone.page);

  await waitForProps(crew.admin, production.id, 1);
});

test("a photo is added to an existing prop", async ({ phone, crew, production, warehouse }) => {
  const prop = await createProp(crew.admin, production.id, {
    name: "Lamp",
    warehouseId: warehouse.id,
  });
  await getButton(phone.page, /^Lamp/).click();

  for (const name of ["Add photos", "Camera", "Take photo", "Add 1 photo"]) {
    await getButton(phone.page, name).click();
  }

  await expect.poll(async () => (await crew.admin.getProp(prop.id)).photos).toHaveLength(2);
});

test.describe("stored photos", () => {
  test("R5 a single photo is capped at 4,000 px", async ({ storePhoto }) => {
    const [file] = await createPhotos(1, { width: 5000, height: 1000 });

    const storedPhoto = await storePhoto(file!);

    expect(await sharp(storedPhoto).metadata()).toMatchObject({ width: 4000, height: 800 });
  });

  test("an EXIF-rotated photo is stored upright", async ({ storePhoto }) => {
    const buffer = await createHalfRedImage("blue")
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const storedPhoto = await storePhoto({ name: "rotated.jpg", mimeType: "image/jpeg", buffer });

    expect(await readPrimaryColor(storedPhoto, 100, 100)).toEqual([1, 0, 0]);
    expect(await readPrimaryColor(storedPhoto, 100, 300)).toEqual([0, 0, 1]);
  });

  test("a transparent image is stored as a JPEG on white", async ({ storePhoto }) => {
    const buffer = await createHalfRedImage("transparent").png().toBuffer();

    const storedPhoto = await storePhoto({ name: "cutout.png", mimeType: "image/png", buffer });

    expect((await sharp(storedPhoto).metadata()).format).toBe("jpeg");
    expect(await readPrimaryColor(storedPhoto, 300, 100)).toEqual([1, 1, 1]);
  });
});

test.describe("unsaved shots", () => {
  test("reopen after a restart", async ({ phone, crew, production }) => {
    await takePhotos(phone.page, 2);

    await phone.launch();
    await saveProps(phone.page);

    await waitForProps(crew.admin, production.id, 2);
  });

  test("reopen after an expired session", async ({ phone, crew, production }) => {
    await takePhotos(phone.page, 2);

    await crew.member.request("POST", "/auth/logout");
    await signIn(phone.page, crew.member.user.email);
    await saveProps(phone.page);

    await waitForProps(crew.admin, production.id, 2);
  });

  test("go to another production after the membership ends", async ({
    phone,
    crew,
    production,
  }) => {
    const otherProduction = await crew.member.createProduction("Pilot");
    await takePhotos(phone.page, 2);

    await crew.admin.removeMember(production.id, crew.member);
    await expect(phone.page.getByRole("radio", { name: "Pilot" })).toBeChecked();
    await expect(phone.page.getByRole("radio", { name: "Decide later" })).toBeChecked();
    await getButton(phone.page, "Save 2 props").click();

    await waitForProps(crew.member, otherProduction.id, 2);
  });
});
