import { randomUUID } from "node:crypto";

import { signUp } from "~/e2e/support/accountSteps";
import { createProp, expect, test } from "~/e2e/support/fixtures";
import { getButton, getField } from "~/e2e/support/locators";

test("acceptance 1: a new user creates a production and is its Admin", async ({ openPhone }) => {
  const { page } = await openPhone();

  await signUp(page);
  await getButton(page, "Create production").click();
  await getField(page, "Production name").fill("Night Shift");
  await getButton(page, "Create").click();

  await expect(page.getByRole("heading", { name: "Add your first warehouse" })).toBeVisible();
  await getButton(page, "Production settings").click();
  await expect(page.getByText("Your role: Admin")).toBeVisible();
});

test("a retry after a lost response creates one production", async ({ server, openPhone }) => {
  const account = await server.signUp();
  const { page } = await openPhone({ account });
  await page.getByText("No productions yet").waitFor();
  await page.route(
    `${server.apiUrl}/productions`,
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );

  await getButton(page, "Create production").click();
  await getField(page, "Production name").fill("Night Shift");
  await getButton(page, "Create").click();
  await page.getByText("Can't reach server").waitFor();
  await getButton(page, "Create").click();

  await expect(page.getByRole("heading", { name: "Add your first warehouse" })).toBeVisible();
  expect(await account.request("GET", "/productions")).toHaveLength(1);
});

test("a cold start offline lists the productions", async ({ crew, production, openPhone }) => {
  const phone = await openPhone({ account: crew.manager });
  const card = getButton(phone.page, `${production.name}, Manager`);
  await card.waitFor();

  await phone.setOffline(true);
  await phone.launch();

  await expect(card).toBeVisible();
});

test("a toast stays above both buttons of the footer", async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await server.signUp() });

  await phone.openLink(`pullsheet://props/${randomUUID()}`);

  const toast = phone.page.getByRole("status").filter({ hasText: "That label" });
  const toastBox = (await toast.boundingBox())!;
  const buttonBox = (await getButton(phone.page, "Create production").boundingBox())!;
  expect(toastBox.y + toastBox.height).toBeLessThanOrEqual(buttonBox.y);
});

test("a card shows the progress of an opened production", async ({
  crew,
  production,
  openPhone,
}) => {
  await createProp(crew.admin, production.id, { status: "returned" });
  const { page } = await openPhone({ account: crew.member });
  await getButton(page, `${production.name}, Member`).click();
  await page.waitForFunction(() => localStorage.productionSummaries?.includes("statusCounts"));

  await getButton(page, "Back").click();

  await expect(getButton(page, /Night Shift, Member, 1 of 1 back/)).toBeVisible();
});
