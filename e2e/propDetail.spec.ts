import type { Locator, Page } from "@playwright/test";

import type { Account } from "~/dev/seed/Account";
import { createPhotos, createProp, expect, test as base, type Phone } from "~/e2e/support/fixtures";
import { getDialogButton } from "~/e2e/support/locators";
import type { ServerProp } from "~/types/entities";

interface PhotoViewer {
  phone: Phone;
  page: Page;
  photo: Locator;
  screen: Locator;
  getZoom: () => Promise<number>;
}

interface PropFixtures {
  /** The Admin's "Record player", which has three photos. */
  prop: ServerProp;
  /** Opens the detail screen of `prop` on a new phone. */
  openProp: (account: Account) => Promise<Phone>;
  /** Opens the first photo of `prop` on a new phone. */
  openViewer: (account: Account) => Promise<PhotoViewer>;
}

const test = base.extend<PropFixtures>({
  prop: async ({ crew, production }, provide) =>
    provide(await createProp(crew.admin, production.id, { name: "Record player", photoCount: 3 })),

  openProp: async ({ openPhone, prop }, provide) =>
    provide(async (account) => {
      const phone = await openPhone({ account, link: `pullsheet://props/${prop.id}` });
      await phone.page.getByRole("heading", { name: "Record player" }).waitFor();
      return phone;
    }),

  openViewer: async ({ openProp }, provide) =>
    provide(async (account) => {
      const phone = await openProp(account);
      await phone.page.getByRole("button", { name: "Open photo 1 of 3" }).click();
      const photo = phone.page.getByTestId("child-0").locator("> div");
      await photo.locator("img").first().waitFor();
      const getZoom = async () =>
        (await photo.boundingBox())!.width / phone.page.viewportSize()!.width;
      return { phone, page: phone.page, photo, getZoom, screen: phone.page.locator("#root") };
    }),
});

test("acceptance 7: a Member cannot delete another person's photo", async ({
  crew,
  prop,
  openViewer,
}) => {
  const { page } = await openViewer(crew.member);

  const response = await crew.member.send("DELETE", `/photos/${prop.photos[0]!.id}`);

  await expect(page.getByRole("button", { name: "Delete photo" })).toHaveCount(0);
  expect(response.status).toBe(403);
});

test("acceptance 10: a pinch past the limit stops at 4x", async ({ crew, openViewer }) => {
  const { phone, screen, getZoom } = await openViewer(crew.member);

  await phone.pinch(screen, 8);

  await expect.poll(getZoom).toBeCloseTo(4, 2);
});

test("a pinch inwards stops at 1x", async ({ crew, openViewer }) => {
  const { phone, screen, getZoom } = await openViewer(crew.member);

  await phone.pinch(screen, 0.3);

  await expect.poll(getZoom).toBeCloseTo(1, 2);
});

test("a double tap zooms in", async ({ crew, openViewer }) => {
  const { page, getZoom } = await openViewer(crew.member);

  await page.mouse.dblclick(195, 420, { delay: 30 });

  await expect.poll(getZoom).toBeGreaterThan(2);
});

test("panning stops at the photo's edge", async ({ crew, openViewer }) => {
  const { phone, screen, photo, getZoom } = await openViewer(crew.member);
  await phone.pinch(screen, 2);
  await expect.poll(getZoom).toBeGreaterThan(1.2);

  await expect(async () => {
    await phone.swipe(screen, { x: 300 });
    expect((await photo.boundingBox())!.x).toBeCloseTo(0, 0);
  }).toPass();
});

test("a swipe sideways shows the next photo", async ({ crew, openViewer }) => {
  const { phone, page, screen } = await openViewer(crew.member);

  await phone.swipe(screen, { x: -300 });

  await expect(page.getByText("2 / 3")).toBeVisible();
});

test("a swipe down closes the viewer", async ({ crew, openViewer }) => {
  const { phone, page, screen } = await openViewer(crew.member);

  await phone.swipe(screen, { y: 300 });

  await expect(page.getByRole("heading", { name: "Record player" })).toBeVisible();
});

test("R4 a Manager deletes another person's photo", async ({ crew, prop, openViewer }) => {
  const { page } = await openViewer(crew.manager);

  await page.getByRole("button", { name: "Delete photo" }).click();
  await getDialogButton(page, "Delete photo").click();

  await expect
    .poll(async () => (await crew.admin.getProp(prop.id)).photos)
    .toEqual(prop.photos.slice(1));
});

test("R4 Delete prop instead deletes the prop and leaves its screens", async ({
  crew,
  production,
  openPhone,
}) => {
  const prop = await createProp(crew.member, production.id, { name: "Stool" });
  const { page } = await openPhone({ account: crew.member, link: `pullsheet://props/${prop.id}` });
  await page.getByRole("button", { name: "Open photo 1 of 1" }).click();

  await page.getByRole("button", { name: "Delete photo" }).click();
  await page.getByRole("button", { name: "Delete prop instead" }).click();

  await expect(page.getByRole("heading", { name: "Night Shift" })).toBeVisible();
  await expect.poll(() => crew.admin.listProps(production.id)).toEqual([]);
});

test("a Member adds a photo to another person's prop", async ({ crew, prop, openProp }) => {
  const phone = await openProp(crew.member);

  await phone.page.getByRole("button", { name: "Add photos" }).click();
  await phone.pickPhotos(
    phone.page.getByRole("button", { name: "Library" }),
    await createPhotos(1),
  );

  await expect.poll(async () => (await crew.admin.getProp(prop.id)).photos.length).toBe(4);
});

test("the history names who moved a prop", async ({ crew, prop, openProp }) => {
  const { page } = await openProp(crew.admin);

  await crew.member.editProp(prop.id, { currentLocation: "Prop truck" });

  const entry = page.getByText("Moved to Prop truck").locator("..");
  await expect(entry).toContainText(crew.member.user.displayName);
});

test("R7 a colleague's edit shows a toast and keeps the typed note", async ({
  crew,
  prop,
  openProp,
}) => {
  const { page } = await openProp(crew.member);
  await page.getByRole("button", { name: "Add a note" }).click();
  await page.getByLabel("Your note").fill("Needle is loose");

  await crew.admin.editProp(prop.id, { note: "Lid is taped" });

  await expect(page.getByText("Note changed by another member")).toBeVisible();
  await expect(page.getByLabel("Your note")).toHaveValue("Needle is loose");
});

test("a typed note persists across a restart", async ({ crew, prop, openProp }) => {
  const phone = await openProp(crew.member);
  await phone.page.getByRole("button", { name: "Add a note" }).click();
  await phone.page.getByLabel("Your note").fill("Needle is loose");

  await phone.launch({ link: `pullsheet://props/${prop.id}` });
  await phone.page.getByRole("button", { name: "Unsaved draft" }).click();

  await expect(phone.page.getByLabel("Your note")).toHaveValue("Needle is loose");
});
