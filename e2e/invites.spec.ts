import { signIn, signUp } from "~/e2e/support/accountSteps";
import { expect, test } from "~/e2e/support/fixtures";
import { getButton, getDialogButton, getField } from "~/e2e/support/locators";
import { openSettings } from "~/e2e/support/productionSteps";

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
  test("R10 a typed code ignores case, spaces and dashes", async ({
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

  test("R10 regenerating makes the old code invalid", async ({
    server,
    crew,
    production,
    openPhone,
  }) => {
    const { page } = await openPhone({ account: crew.admin });
    await openSettings(page, production);
    await getButton(page, "Regenerate code").click();
    await getDialogButton(page, "Regenerate code").click();
    await page.getByText("The new code is ready to share").waitFor();

    const invitee = await openPhone({ account: await server.signUp(), link: production.inviteUrl });

    await expect(invitee.page.getByRole("alert")).toHaveText("Invalid code");
  });
});
