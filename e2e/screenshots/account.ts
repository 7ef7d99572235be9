import { DEMO_PASSWORD } from "~/dev/seed/Account";
import { getButton, getField } from "~/e2e/support/locators";
import { createPhotos, test } from "~/e2e/support/screenshotFixtures";

test("signed out", async ({ server, openPhone, capture, t }) => {
  const account = await server.signUp();
  const phone = await openPhone();
  const { page } = phone;
  await capture("sign-in");

  await getField(page, t("account.email")).fill(account.user.email);
  await getField(page, t("account.password")).fill("wrong password");
  await getButton(page, t("account.signIn")).click();
  await page.getByText(t("errors.invalid_credentials")).waitFor();
  await capture("sign-in-wrong-password");

  await getButton(page, t("account.forgotPassword")).click();
  await capture("reset-request");
  await getButton(page, t("account.reset.send")).click();
  await getField(page, t("account.reset.code")).waitFor();
  await capture("reset-code");
  await getButton(page, t("common.back")).click();

  await phone.setOffline(true);
  await phone.openLink("pullsheet://join/ABCD2345");
  await getButton(page, t("account.signIn")).click();
  await page.getByText(t("errors.unreachable")).waitFor();
  await capture("sign-in-unreachable-with-invite");

  await getButton(page, t("account.signUp.title")).click();
  await capture("sign-up");
  await getButton(page, t("account.signUp.submit")).click();
  await capture("sign-up-errors");

  await account.request("POST", "/auth/logout");
  const expiredPhone = await openPhone({ account });
  await expiredPhone.page.getByText(t("account.sessionExpired")).waitFor();
  await expiredPhone.sharePhotos(await createPhotos(2));
  await expiredPhone.page.getByText(t("account.photosWaiting", { count: 2 })).waitFor();
  await capture("sign-in-expired-with-photos");
});

test("profile", async ({ server, openPhone, capture, formatName, t }) => {
  const account = await server.signUp(formatName("Prop Master", 80));
  await account.createProduction(formatName("Harbour Lights", 80));
  const production = await account.createProduction(formatName("Night Shift", 80));
  const phone = await openPhone({ account });
  const { page } = phone;
  const openRow = (name: string) => page.getByRole("button", { name }).click();

  await getButton(page, t("account.profile.title")).click();
  await capture("profile");
  const sheetsByName = {
    "change-name": t("account.profile.changeName"),
    theme: t("account.theme.title"),
    "sign-out": t("account.signOut.action"),
  };
  for (const [name, label] of Object.entries(sheetsByName)) {
    await openRow(label);
    await capture(name);
    await getButton(page, t("common.close")).click();
  }
  const screensByName = {
    language: t("account.language.title"),
    "change-password": t("account.changePassword.title"),
  };
  for (const [name, label] of Object.entries(screensByName)) {
    await openRow(label);
    await capture(name);
    await getButton(page, t("common.back")).click();
  }

  await openRow(t("account.deletion.title"));
  await capture("delete-account");
  await getField(page, t("account.currentPassword")).fill(DEMO_PASSWORD);
  await getButton(page, t("account.deletion.submit")).click();
  await page.getByRole("dialog").waitFor();
  await capture("delete-account-sole-admin");

  await openRow(production.name);
  await getButton(page, t("settings.decor.add")).click();
  await phone.setOffline(true);
  await getField(page, t("settings.decor.nameLabel")).fill("Diner");
  await getButton(page, t("common.add")).click();
  await page.getByText(t("settings.tags.added", { name: "Diner" })).waitFor();
  await phone.launch();
  await getButton(page, t("account.profile.title")).click();
  await openRow(t("account.signOut.action"));
  await capture("sign-out-with-waiting-changes");
  await getButton(page, t("common.close")).click();
  await openRow(t("account.deletion.title"));
  await capture("delete-account-with-waiting-changes");
});
