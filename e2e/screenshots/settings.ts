import type { Page } from "@playwright/test";

import { getButton } from "~/e2e/support/locators";
import { test } from "~/e2e/support/screenshotFixtures";

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole("heading", { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

test("admin", async ({ demo, openPhone, capture, t }) => {
  const { page } = await openPhone({ account: demo.admin });
  const press = (name: string) => page.getByRole("button", { name }).first().click();
  await press(demo.production.name);
  await press(t("warehouses.home.settings"));
  await getButton(page, t("settings.invite.share")).waitFor();
  await capture("admin-invite");
  await scrollToHeading(page, t("settings.members.title"));
  await capture("admin-crew");
  await getButton(page, t("settings.deletion.action")).scrollIntoViewIfNeeded();
  await capture("admin-production");

  const sheetsByName = {
    "qr-code": t("settings.invite.qrCode"),
    regenerate: t("settings.regenerate.action"),
    "member-sole-admin": demo.admin.user.displayName,
    "add-actor": t("settings.actor.add"),
    "remove-decor": t("settings.tags.remove", { name: "" }).trim(),
    rename: t("productions.nameLabel"),
    currency: t("settings.details.currency"),
    "leave-sole-admin": t("settings.leave.action"),
    "delete-production": t("settings.deletion.action"),
  };
  for (const [name, label] of Object.entries(sheetsByName)) {
    await press(label);
    await capture(name);
    await getButton(page, t("common.close")).click();
  }

  await press(demo.member.user.displayName);
  await capture("member-role");
  await press(t("settings.members.remove"));
  await capture("remove-member");
  await getButton(page, t("settings.remove")).click();
  await getButton(page, t("settings.regenerate.keep")).waitFor();
  await capture("regenerate-after-removal");
  await press(t("settings.regenerate.keep"));

  await press(demo.manager.user.displayName);
  await page.getByRole("radio").first().click();
  await press(demo.admin.user.displayName);
  await page.getByRole("radio").nth(1).click();
  await capture("step-down");
});

test("manager and member", async ({ crew, production, openPhone, capture, t }) => {
  for (const role of ["manager", "member"] as const) {
    const phone = await openPhone({ account: crew[role] });
    const { page } = phone;
    await page.getByRole("button", { name: production.name }).click();
    await getButton(page, t("warehouses.home.settings")).click();
    await getButton(page, t("settings.invite.share")).waitFor();
    await phone.setOffline(true);
    await capture(`${role}-offline`);
    await getButton(page, t("settings.leave.action")).scrollIntoViewIfNeeded();
    await capture(`${role}-empty-lists`);
    if (role === "member") {
      await getButton(page, t("settings.leave.action")).click();
      await page.getByRole("dialog").getByText(t("settings.leave.action")).click();
      await page.getByText(t("errors.unreachable")).waitFor();
      await capture("leave-offline");
    }
  }
});

test("not loaded", async ({ crew, production, server, openPhone, capture, t }) => {
  const { page } = await openPhone({ account: crew.member });
  let failRequest = () => {};
  const failure = new Promise<void>((resolve) => (failRequest = resolve));
  await page.route(`${server.apiUrl}/productions/*/changes*`, (route) =>
    failure.then(() => route.abort()),
  );

  await page.getByRole("button", { name: production.name }).click();
  await getButton(page, t("warehouses.home.settings")).click();
  await capture("loading");
  failRequest();
  await getButton(page, t("common.retry")).waitFor();
  await capture("unavailable");
});
