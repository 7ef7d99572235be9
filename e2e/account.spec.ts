import { DEMO_PASSWORD } from "~/dev/seed/Account";
import { signIn, signOut, signUp } from "~/e2e/support/accountSteps";
import { createProp, expect, test } from "~/e2e/support/fixtures";
import { getButton, getDialogButton, getField, getVisibleText } from "~/e2e/support/locators";

const NEW_PASSWORD = "another long password";

test.describe("sign-in", () => {
  test("ignores the case of the email and spaces around it", async ({ server, openPhone }) => {
    const { user } = await server.signUp();
    const { page } = await openPhone();

    await signIn(page, ` ${user.email.toUpperCase()} `);

    await expect(page.getByRole("heading", { name: "No productions yet" })).toBeVisible();
  });

  test("moves through the form and submits it with the return key", async ({
    server,
    openPhone,
  }) => {
    const { user } = await server.signUp();
    const { page } = await openPhone();

    await getField(page, "Email").fill(user.email);
    await page.keyboard.press("Enter");
    await expect(getField(page, "Password")).toBeFocused();
    await page.keyboard.type(`${DEMO_PASSWORD}\n`);

    await expect(page.getByRole("heading", { name: "No productions yet" })).toBeVisible();
  });

  test("shows a wrong password inline", async ({ server, openPhone }) => {
    const { user } = await server.signUp();
    const { page } = await openPhone();

    await signIn(page, user.email, "wrong password");

    await expect(page.getByRole("alert")).toHaveText("Wrong email or password");
  });

  test('says "Can\'t reach server" without a connection', async ({ openPhone }) => {
    const phone = await openPhone();
    await phone.setOffline(true);

    await signIn(phone.page, "props@example.com");

    await expect(phone.page.getByRole("alert")).toHaveText("Can't reach server");
  });

  test("times out after 15 seconds and can be retried", async ({ server, openPhone, t }) => {
    const { user } = await server.signUp();
    const { page } = await openPhone();
    await page.route(`${server.apiUrl}/auth/login`, () => {}, { times: 1 });

    await signIn(page, user.email);
    await expect(getButton(page, "Sign in")).toHaveAttribute("aria-busy", "true");
    await expect(page.getByRole("alert")).toHaveText(t("errors.timeout"), { timeout: 30_000 });
    await getButton(page, "Sign in").click();

    await expect(page.getByRole("heading", { name: "No productions yet" })).toBeVisible();
  });

  test("explains a revoked session and keeps its email", async ({ server, openPhone }) => {
    const account = await server.signUp();
    await account.request("POST", "/auth/logout");

    const { page } = await openPhone({ account });

    await expect(page.getByText(/Your session has ended/)).toBeVisible();
    await expect(getField(page, "Email")).toHaveValue(account.user.email);
  });
});

test("sign-up refuses an email that has an account", async ({ server, openPhone }) => {
  const { user } = await server.signUp();
  const { page } = await openPhone();

  await signUp(page, user.email);

  await expect(page.getByRole("alert")).toHaveText("An account with this email already exists");
});

test("the mailed code sets a new password and signs in", async ({ server, openPhone }) => {
  const account = await server.signUp();
  const { email } = account.user;
  const { page } = await openPhone();

  await getField(page, "Email").fill(email);
  await getButton(page, "Forgot password?").click();
  await getButton(page, "Send code").click();
  const [code] = /\d{8}/.exec((await server.waitForMail(email)).text)!;
  await getField(page, "8-digit code").fill(`${code.slice(0, 4)} ${code.slice(4)}`);
  await getField(page, "New password").fill(NEW_PASSWORD);
  await getButton(page, "Save and sign in").click();

  await expect(page.getByRole("heading", { name: "No productions yet" })).toBeVisible();
  const response = await account.send("POST", "/auth/login", { email, password: NEW_PASSWORD });
  expect(response.status).toBe(200);
});

test.describe("profile", () => {
  test("a new name is saved on the server", async ({ server, openPhone }) => {
    const account = await server.signUp();
    const { page } = await openPhone({ account });

    await getButton(page, "Profile").click();
    await getButton(page, "Change name").click();
    await getField(page, "Your name").fill("Set Decorator");
    await getButton(page, "Save").click();

    await expect(page.getByText("Set Decorator")).toBeVisible();
    expect(await account.request("GET", "/me")).toMatchObject({ displayName: "Set Decorator" });
  });

  test("a new password works for the next sign-in", async ({ server, openPhone }) => {
    const account = await server.signUp();
    const { page } = await openPhone({ account });

    await getButton(page, "Profile").click();
    await getButton(page, "Change password").click();
    await getField(page, "Current password").fill(DEMO_PASSWORD);
    await getField(page, "New password").fill(NEW_PASSWORD);
    await getButton(page, "Save new password").click();
    await signOut(page);
    await signIn(page, account.user.email, NEW_PASSWORD);

    await expect(page.getByRole("heading", { name: "No productions yet" })).toBeVisible();
  });

  test("the chosen language persists across a restart", async ({ server, openPhone }) => {
    const phone = await openPhone({ account: await server.signUp() });

    await getButton(phone.page, "Profile").click();
    await getButton(phone.page, /^Language/).click();
    await phone.page.getByRole("radio", { name: "Deutsch" }).click();
    await phone.launch();

    await expect(getButton(phone.page, "Produktion erstellen")).toBeVisible();
  });
});

test.describe("account deletion", () => {
  test("deletes the account and keeps its props", async ({ crew, production, openPhone }) => {
    const prop = await createProp(crew.member, production.id);
    const { page } = await openPhone({ account: crew.member });

    await getButton(page, "Profile").click();
    await getButton(page, "Delete account").click();
    await getField(page, "Current password").fill(DEMO_PASSWORD);
    await getButton(page, "Delete my account").click();
    await signIn(page, crew.member.user.email);

    await expect(page.getByText("Wrong email or password")).toBeVisible();
    expect(await crew.admin.getProp(prop.id)).toMatchObject({ createdBy: null });
  });

  test("leads a sole Admin to the production that needs another Admin", async ({
    crew,
    production,
    openPhone,
  }) => {
    const { page } = await openPhone({ account: crew.admin });

    await getButton(page, "Profile").click();
    await getButton(page, "Delete account").click();
    await getField(page, "Current password").fill(DEMO_PASSWORD);
    await getButton(page, "Delete my account").click();
    await getDialogButton(page, production.name).click();

    await expect(getVisibleText(page, "Your role: Admin")).toBeVisible();
  });
});
