import { DEMO_PASSWORD } from "~/dev/seed/Account";
import { getButton, getField } from "~/e2e/support/accountSteps";
import { test } from "~/e2e/support/screenshotFixtures";

test("productions", async ({ server, openPhone, capture, formatName, t }) => {
  const [account, colleague] = await Promise.all([server.signUp(), server.signUp()]);
  const invitingProduction = await colleague.createProduction(formatName("Night Shift", 80));
  const listUrl = `${server.apiUrl}/productions`;
  const phone = await openPhone();
  const { page } = phone;

  let failRequest = () => {};
  const failure = new Promise<void>((resolve) => (failRequest = resolve));
  await page.route(listUrl, (route) => failure.then(() => route.abort()));
  await getField(page, t("account.email")).fill(account.user.email);
  await getField(page, t("account.password")).fill(DEMO_PASSWORD);
  await getButton(page, t("account.signIn")).click();
  await page.getByRole("progressbar", { name: t("common.loading") }).waitFor();
  await capture("loading");
  failRequest();
  await getButton(page, t("common.retry")).waitFor();
  await capture("error");
  await page.unroute(listUrl);
  await phone.setOffline(true);
  await page.getByText(t("productions.unavailable.offline")).waitFor();
  await capture("offline-never-loaded");
  await phone.setOffline(false);
  await page.getByText(t("productions.empty.title")).waitFor();
  await capture("empty");

  await getButton(page, t("productions.create.title")).click();
  await capture("create");
  await getButton(page, t("common.close")).click();
  await getButton(page, t("productions.join.title")).click();
  await capture("join-code");
  await phone.openLink("pullsheet://join/ABCD2345");
  await page.getByText(t("errors.invalid_code")).waitFor();
  await capture("join-invalid-code");
  await phone.openLink(invitingProduction.inviteUrl);
  await getButton(page, t("productions.join.submit")).waitFor();
  await capture("join-confirmation");

  await colleague.addMember(invitingProduction, account, "manager");
  const otherProduction = await colleague.createProduction(formatName("The Glass Orchard", 80));
  await colleague.addMember(otherProduction, account, "member");
  await account.createProduction(formatName("Harbour Lights", 80));
  await getButton(page, t("common.cancel")).click();
  await getButton(page, t("account.profile.title")).click();
  await getButton(page, t("common.back")).click();
  await page.getByText("Harbour Lights").waitFor();
  await capture("list");
  await phone.setOffline(true);
  await capture("list-offline");
});
