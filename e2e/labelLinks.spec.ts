import { signIn } from "~/e2e/support/accountSteps";
import { createProp, expect, test } from "~/e2e/support/fixtures";
import { getVisibleText } from "~/e2e/support/locators";

test("a label link opens the prop for a member, after sign-in too", async ({
  crew,
  production,
  openPhone,
}) => {
  const prop = await createProp(crew.admin, production.id, { name: "Brass lamp" });
  const { page } = await openPhone({ link: `pullsheet://props/${prop.id}` });

  await signIn(page, crew.member.user.email);

  await expect(page.getByRole("heading", { name: "Brass lamp" })).toBeVisible();
});

test("a label link reveals nothing to a non-member", async ({
  server,
  crew,
  production,
  openPhone,
}) => {
  const prop = await createProp(crew.admin, production.id, { name: "Brass lamp" });
  const link = `pullsheet://props/${prop.id}`;

  const { page } = await openPhone({ account: await server.signUp(), link });

  await expect(getVisibleText(page, "not from one of your productions")).toBeVisible();
  await expect(page.getByText(/Brass lamp|Night Shift/)).toHaveCount(0);
});
