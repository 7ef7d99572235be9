import type { Page } from "@playwright/test";

import { signIn } from "~/e2e/support/accountSteps";
import { test } from "~/e2e/support/captureFixtures";
import { saveProps, waitForProps } from "~/e2e/support/captureSteps";
import { createPhotos, expect } from "~/e2e/support/fixtures";
import { getButton } from "~/e2e/support/locators";

async function saveToWarehouse(page: Page) {
  await page.getByRole("radio", { name: "Stage B" }).click();
  await saveProps(page);
}

test("acceptance 12: a shared image becomes a pulled prop", async ({
  crew,
  production,
  warehouse,
  openPhone,
}) => {
  await crew.member.createProduction("Pilot");
  const { page } = await openPhone({ account: crew.member, share: await createPhotos(1) });

  await page.getByRole("radio", { name: "Night Shift" }).click();
  await saveToWarehouse(page);

  const props = await waitForProps(crew.admin, production.id, 1);
  expect(props).toMatchObject([{ status: "pulled", warehouseId: warehouse.id }]);
});

test("two shares in a row are both saved", async ({ crew, production, openPhone }) => {
  const phone = await openPhone({ account: crew.member });
  await phone.sharePhotos(await createPhotos(1));
  await saveToWarehouse(phone.page);

  await phone.sharePhotos(await createPhotos(2));
  await saveProps(phone.page);

  await waitForProps(crew.admin, production.id, 3);
});

test("a share joins an earlier one that is not saved yet", async ({ crew, openPhone }) => {
  const phone = await openPhone({ account: crew.member, share: await createPhotos(1) });

  await phone.sharePhotos(await createPhotos(2));

  await expect(phone.page.getByRole("heading", { name: "Pull 3 props" })).toBeVisible();
});

test("a share resumes after sign-in", async ({ crew, production, openPhone }) => {
  const { page } = await openPhone({ share: await createPhotos(2) });

  await signIn(page, crew.member.user.email);
  await saveToWarehouse(page);

  await waitForProps(crew.admin, production.id, 2);
});

test("the rest of a share with an unreadable file is saved", async ({
  crew,
  production,
  openPhone,
}) => {
  const brokenFile = { name: "broken.jpg", mimeType: "image/jpeg", buffer: Buffer.from("text") };
  const share = [brokenFile, ...(await createPhotos(2))];
  const { page } = await openPhone({ account: crew.member, share });

  await expect(page.getByText("1 file could not be added and was left out.")).toBeVisible();
  await saveToWarehouse(page);

  await waitForProps(crew.admin, production.id, 2);
});

test("R5 a share of 32 photos is saved as two batches", async ({ crew, production, openPhone }) => {
  test.slow();
  const share = await createPhotos(32, { width: 800, height: 200 });
  const { page } = await openPhone({ account: crew.member, share });

  await expect(page.getByText(/A batch holds 30 photos/)).toBeVisible();
  await saveToWarehouse(page);
  await getButton(page, "Continue with 2 more photos").click();
  await saveProps(page);

  await waitForProps(crew.admin, production.id, 32);
});

test("a share waits while its user creates a first production", async ({ server, openPhone }) => {
  const { page } = await openPhone({
    account: await server.signUp(),
    share: await createPhotos(2),
  });

  await getButton(page, "Create or join a production").click();
  await getButton(page, "Create production").click();
  await page.getByLabel("Production name").fill("Pilot");
  await getButton(page, "Create").click();

  await expect(page.getByRole("radio", { name: "Decide later" })).toBeChecked();
  await getButton(page, "Save 2 props").click();
  await expect(page.getByText("2 props added to Unassigned.")).toBeVisible();
});
