import { createProp, expect, test, type Phone } from "~/e2e/support/fixtures";

async function openScanner({ page }: Phone) {
  await page.getByRole("button", { name: "Night Shift" }).click();
  await page.getByRole("button", { name: "Scan", exact: true }).click();
}

test("a label of another of the user's productions leads to its prop", async ({
  crew,
  production,
  openPhone,
}) => {
  const otherProduction = await crew.admin.createProduction("Day Break");
  const prop = await createProp(crew.admin, otherProduction.id, { name: "Globe" });
  await crew.admin.createWarehouse(otherProduction.id, { name: "Greens" });
  const phone = await openPhone({ account: crew.admin });
  const { page } = phone;
  await page.getByRole("button", { name: "Day Break" }).click();
  await page.getByRole("button", { name: /Greens/ }).waitFor();
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("button", { name: production.name }).click();
  await page.getByRole("button", { name: "Scan", exact: true }).click();

  await phone.scan(`pullsheet://props/${prop.id}`);
  await expect(page.getByText("This prop belongs to Day Break.")).toBeVisible();
  await page.getByRole("button", { name: "Open", exact: true }).click();

  await expect(page.getByRole("heading", { name: "Globe" }).first()).toBeVisible();
});

test("a label reveals nothing to a non-member", async ({ server, production, crew, openPhone }) => {
  const prop = await createProp(crew.admin, production.id, { name: "Globe" });
  const nonMember = await server.signUp();
  await nonMember.createProduction("Night Shift");
  const phone = await openPhone({ account: nonMember });
  await openScanner(phone);

  await phone.scan(`pullsheet://props/${prop.id}`);

  await expect(phone.page.getByText("Unknown label")).toBeVisible();
  await expect(phone.page.getByText("Globe")).toHaveCount(0);
});

test("an invite code opens the join dialog", async ({ server, production, openPhone }) => {
  const nonMember = await server.signUp();
  const ownProduction = await nonMember.createProduction("Day Break");
  const phone = await openPhone({ account: nonMember });
  await phone.page.getByRole("button", { name: ownProduction.name }).click();
  await phone.page.getByRole("button", { name: "Scan", exact: true }).click();

  await phone.scan(production.inviteUrl);

  await expect(phone.page.getByRole("dialog")).toContainText("Night Shift");
});
