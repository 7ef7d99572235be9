import { expect, test } from "~/e2e/support/fixtures";

test("a phone opened for an account starts signed in", async ({ crew, production, openPhone }) => {
  const { page } = await openPhone({ account: crew.member });

  await expect(page.getByRole("button", { name: production.name })).toBeVisible();
});

test("the app reaches the API again after an offline start", async ({ crew, openPhone }) => {
  const phone = await openPhone({ account: crew.member });
  await phone.setOffline(true);
  await phone.launch();
  await crew.member.createProduction("Day Shift");

  await phone.setOffline(false);

  await expect(phone.page.getByRole("button", { name: "Day Shift" })).toBeVisible();
});
