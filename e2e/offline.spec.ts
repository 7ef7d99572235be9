import { signIn, signOut } from "~/e2e/support/accountSteps";
import { test } from "~/e2e/support/captureFixtures";
import { pullProps, saveProps, takePhotos, waitForProps } from "~/e2e/support/captureSteps";
import { createProp, expect } from "~/e2e/support/fixtures";
import { getButton } from "~/e2e/support/locators";
import { openWarehouse } from "~/e2e/support/productionSteps";

test("acceptance 9: two offline photos wait, then upload", async ({ phone, crew, production }) => {
  await phone.setOffline(true);

  await pullProps(phone.page, 2);

  await expect(getButton(phone.page, "Offline – 2 changes waiting")).toBeVisible();
  await phone.setOffline(false);
  await waitForProps(crew.admin, production.id, 2);
  await expect(getButton(phone.page, /changes? waiting/)).toHaveCount(0);
});

test("an offline cold start can browse, capture and return", async ({
  phone,
  crew,
  production,
  warehouse,
}) => {
  const { page } = phone;
  await createProp(crew.admin, production.id, { name: "Lamp", warehouseId: warehouse.id });
  await page.getByRole("checkbox", { name: "Return Lamp" }).waitFor();
  await phone.setOffline(true);

  await phone.launch();
  await openWarehouse(page, "Stage B");
  await pullProps(page, 1);
  await page.getByRole("checkbox", { name: "Return Lamp" }).click();
  await getButton(page, "Offline – 2 changes waiting").waitFor();
  await phone.setOffline(false);

  await waitForProps(crew.admin, production.id, 2);
  const listStatuses = async () =>
    (await crew.admin.listProps(production.id)).map(({ status }) => status).sort();
  await expect.poll(listStatuses).toEqual(["pulled", "returned"]);
});

test("a restart with pending captures loses none", async ({ phone, crew, production }) => {
  await phone.setOffline(true);
  await pullProps(phone.page, 3);

  await phone.launch();
  await getButton(phone.page, "Offline – 3 changes waiting").waitFor();
  await phone.setOffline(false);

  await waitForProps(crew.admin, production.id, 3);
});

test("a response lost after the commit creates no duplicate", async ({
  phone: { page },
  server,
  crew,
  production,
}) => {
  const statuses: number[] = [];
  await page.route(`${server.apiUrl}/props`, async (route) => {
    const response = await route.fetch();
    statuses.push(response.status());
    await (statuses.length === 1 ? route.abort() : route.fulfill({ response }));
  });

  await pullProps(page, 1);

  await waitForProps(crew.admin, production.id, 1);
  expect(statuses).toEqual([200, 200]);
});

test("another account neither sees nor sends waiting changes", async ({
  phone,
  crew,
  production,
}) => {
  const { page } = phone;
  await phone.setOffline(true);
  await pullProps(page, 1);
  await phone.launch();
  await getButton(page, "Profile").click();
  await signOut(page);
  await getButton(page, "Sign in").waitFor();
  await phone.setOffline(false);

  await signIn(page, crew.manager.user.email);
  await openWarehouse(page, "Stage B");
  await phone.setOffline(true);

  await expect(getButton(page, "Offline")).toBeVisible();
  await expect(page.getByText("Nothing pulled yet")).toBeVisible();
  expect(await crew.admin.listProps(production.id)).toEqual([]);
});

test("a removed member saves an unsent photo to another production", async ({
  phone,
  crew,
  production,
}) => {
  const { page } = phone;
  const otherProduction = await crew.member.createProduction("Pilot");
  await phone.setOffline(true);
  await pullProps(page, 1);
  await crew.admin.removeMember(production.id, crew.member);
  await phone.setOffline(false);
  await getButton(page, /^Pilot/).waitFor();

  await getButton(page, "1 photo was not saved").click();
  await getButton(page, /^Save elsewhere/).click();
  await getButton(page, "Decide later").click();

  await waitForProps(crew.member, otherProduction.id, 1);
});

test("the offline Saved card fits above its buttons on a small phone", async ({ phone }) => {
  const { page } = phone;
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.setOffline(true);

  await takePhotos(page, 1);
  await saveProps(page);

  const card = page.getByRole("heading", { name: "Saved!" }).locator("..");
  await expect(card).toBeInViewport({ ratio: 1 });
});
