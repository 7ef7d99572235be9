import { randomUUID } from "node:crypto";

import {
  getButton,
  getField,
  getVisibleText,
  openSettings,
  signIn,
  signUp,
} from "~/e2e/support/accountSteps";
import { createProp, expect, test } from "~/e2e/support/fixtures";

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

test.describe("invite link", () => {
  test("acceptance 3: Join leads to the production as a Member", async ({
    server,
    production,
    openPhone,
  }) => {
    const link = `pullsheet://join/${production.inviteCode}`;
    const { page } = await openPhone({ account: await server.signUp(), link });

    await expect(page.getByRole("dialog")).toContainText("Night Shift");
    await getButton(page, "Join").click();

    await expect(page.getByRole("heading", { name: "No warehouses yet" })).toBeVisible();
    await getButton(page, "Production settings").click();
    await expect(page.getByText("Your role: Member")).toBeVisible();
  });

  test("acceptance 3: Cancel leaves the user on the list", async ({
    server,
    production,
    openPhone,
  }) => {
    const account = await server.signUp();
    const { page } = await openPhone({ account, link: production.inviteUrl });

    await getButton(page, "Cancel").click();

    await expect(page.getByRole("heading", { name: "No productions yet" })).toBeVisible();
    expect(await account.request("GET", "/productions")).toEqual([]);
  });

  test("switches productions while the app is running", async ({
    server,
    crew,
    production,
    openPhone,
  }) => {
    const otherProduction = await (await server.signUp()).createProduction("Harbour Lights");
    const phone = await openPhone({ account: crew.member });
    await getButton(phone.page, `${production.name}, Member`).click();

    await phone.openLink(`pullsheet://join/${otherProduction.inviteCode}`);
    await getButton(phone.page, "Join").click();

    await expect(phone.page.getByRole("heading", { name: "Harbour Lights" })).toBeVisible();
  });

  test("resumes after sign-in", async ({ server, production, openPhone }) => {
    const { user } = await server.signUp();
    const { page } = await openPhone({ link: production.inviteUrl });

    await signIn(page, user.email);

    await expect(page.getByRole("dialog")).toContainText("Night Shift");
  });

  test("resumes after sign-up", async ({ production, openPhone }) => {
    const { page } = await openPhone({ link: production.inviteUrl });

    await signUp(page);

    await expect(page.getByRole("dialog")).toContainText("Night Shift");
  });

  test("takes a member straight to the production", async ({ crew, production, openPhone }) => {
    const { page } = await openPhone({ account: crew.member, link: production.inviteUrl });

    await expect(page.getByText("Already a member")).toBeVisible();
    await expect(page.getByRole("heading", { name: "Night Shift" })).toBeVisible();
  });
});

test.describe("invite code", () => {
  test("R10: a typed code ignores case, spaces and dashes", async ({
    server,
    production,
    openPhone,
  }) => {
    const code = production.inviteCode.toLowerCase();
    const { page } = await openPhone({ account: await server.signUp() });

    await getButton(page, "Join with code").click();
    await getField(page, "Invite code or link").fill(` ${code.slice(0, 4)} - ${code.slice(4)}`);
    await getButton(page, "Continue").click();

    await expect(page.getByRole("dialog")).toContainText("Night Shift");
  });

  test("a user without a production scans it", async ({ server, production, openPhone }) => {
    const phone = await openPhone({ account: await server.signUp() });
    await getButton(phone.page, "Join with code").click();
    await getButton(phone.page, "Scan QR code").click();

    await phone.scan(production.inviteUrl);

    await expect(phone.page.getByRole("dialog")).toContainText(production.name);
  });

  test("the whole shared message can be pasted", async ({
    server,
    crew,
    production,
    openPhone,
  }) => {
    const sender = await openPhone({ account: crew.member });
    await openSettings(sender.page, production);
    await getButton(sender.page, "Share link").click();
    const [message] = await sender.getSharedTexts();
    const { page } = await openPhone({ account: await server.signUp() });

    await getButton(page, "Join with code").click();
    await getField(page, "Invite code or link").fill(message!);
    await getButton(page, "Continue").click();

    await expect(page.getByRole("dialog")).toContainText(production.name);
  });

  test("R10: regenerating makes the old code invalid", async ({
    server,
    crew,
    production,
    openPhone,
  }) => {
    const { page } = await openPhone({ account: crew.admin });
    await openSettings(page, production);
    await getButton(page, "Regenerate code").click();
    await page.getByRole("dialog").getByRole("button", { name: "Regenerate code" }).click();
    await page.getByText("The new code is ready to share").waitFor();

    const invitee = await openPhone({ account: await server.signUp(), link: production.inviteUrl });

    await expect(invitee.page.getByRole("alert")).toHaveText("Invalid code");
  });
});

test.describe("label link", () => {
  test("opens the prop for a member, after sign-in too", async ({
    crew,
    production,
    openPhone,
  }) => {
    const prop = await createProp(crew.admin, production.id, { name: "Brass lamp" });
    const { page } = await openPhone({ link: `pullsheet://props/${prop.id}` });

    await signIn(page, crew.member.user.email);

    await expect(page.getByRole("heading", { name: "Brass lamp" })).toBeVisible();
  });

  test("reveals nothing to a non-member", async ({ server, crew, production, openPhone }) => {
    const prop = await createProp(crew.admin, production.id, { name: "Brass lamp" });
    const link = `pullsheet://props/${prop.id}`;

    const { page } = await openPhone({ account: await server.signUp(), link });

    await expect(getVisibleText(page, "not from one of your productions")).toBeVisible();
    await expect(page.getByText(/Brass lamp|Night Shift/)).toHaveCount(0);
  });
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
