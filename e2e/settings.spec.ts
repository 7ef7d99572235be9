import { createProp, expect, test } from "~/e2e/support/fixtures";
import { getButton, getDialogButton, getField, getVisibleText } from "~/e2e/support/locators";
import { openSettings } from "~/e2e/support/productionSteps";

test("Copy code puts the invite code on the clipboard", async ({ crew, production, openPhone }) => {
  const { page } = await openPhone({ account: crew.member });
  await openSettings(page, production);

  await getButton(page, "Copy code").click();

  await expect(page.getByText("Code copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(production.inviteCode);
});

test.describe("crew", () => {
  test("R3 a new role reaches the member's phone", async ({ crew, production, openPhone }) => {
    const memberPhone = await openPhone({ account: crew.member });
    await openSettings(memberPhone.page, production);
    const { page } = await openPhone({ account: crew.admin });
    await openSettings(page, production);

    await page.getByRole("button", { name: crew.member.user.displayName }).click();
    await page.getByRole("radio", { name: /^Manager/ }).click();

    await expect(memberPhone.page.getByText("Your role: Manager")).toBeVisible();
  });

  test("a removed member's phone returns to the list", async ({ crew, production, openPhone }) => {
    const memberPhone = await openPhone({ account: crew.member });
    await openSettings(memberPhone.page, production);
    const { page } = await openPhone({ account: crew.admin });
    await openSettings(page, production);

    await page.getByRole("button", { name: crew.member.user.displayName }).click();
    await getButton(page, "Remove from production").click();
    await getButton(page, "Remove").click();

    await expect(
      memberPhone.page.getByRole("heading", { name: "No productions yet" }),
    ).toBeVisible();
  });

  test("R10 regenerating after a removal stops that member from rejoining", async ({
    crew,
    production,
    openPhone,
  }) => {
    const { page } = await openPhone({ account: crew.admin });
    await openSettings(page, production);

    await page.getByRole("button", { name: crew.member.user.displayName }).click();
    await getButton(page, "Remove from production").click();
    await getButton(page, "Remove").click();
    await getDialogButton(page, "Regenerate code").click();
    await page.getByText("The new code is ready to share").waitFor();

    const code = production.inviteCode;
    expect((await crew.member.send("POST", "/productions/join", { code })).status).toBe(404);
  });

  test("a member leaves and returns to the list", async ({ crew, production, openPhone }) => {
    const { page } = await openPhone({ account: crew.member });
    await openSettings(page, production);

    await getButton(page, "Leave production").click();
    await getDialogButton(page, "Leave production").click();

    await expect(page.getByRole("heading", { name: "No productions yet" })).toBeVisible();
    expect(await crew.member.request("GET", "/productions")).toEqual([]);
  });
});

test.describe("decors and actors", () => {
  for (const kind of ["decor", "actor"] as const) {
    test(`R9 removing the ${kind} keeps its props`, async ({ crew, production, openPhone }) => {
      const createTag = kind === "decor" ? "createDecor" : "createActor";
      const tag = await crew.manager[createTag](production.id, "Night cook");
      const prop = await createProp(crew.member, production.id, { [`${kind}Id`]: tag.id });
      const { page } = await openPhone({ account: crew.manager });
      await openSettings(page, production);

      await getButton(page, "Remove Night cook").click();
      await getButton(page, "Remove").click();

      await expect(page.getByText(`No ${kind}s yet`)).toBeVisible();
      expect(await crew.member.getProp(prop.id)).toMatchObject({ [`${kind}Id`]: null });
    });
  }

  test("a decor added offline reaches the server later", async ({
    crew,
    production,
    openPhone,
  }) => {
    const phone = await openPhone({ account: crew.manager });
    await openSettings(phone.page, production);
    await getButton(phone.page, "Add decor").click();
    await phone.setOffline(true);

    await getField(phone.page, "Decor name").fill("Diner");
    await getButton(phone.page, "Add").click();
    await getButton(phone.page, "Remove Diner").waitFor();
    await phone.setOffline(false);

    await expect
      .poll(() => crew.admin.request("GET", `/decors?productionId=${production.id}`))
      .toMatchObject([{ name: "Diner" }]);
  });
});

test.describe("production", () => {
  test("a new name shows in the list", async ({ crew, production, openPhone }) => {
    const { page } = await openPhone({ account: crew.admin });
    await openSettings(page, production);

    await getButton(page, /^Production name/).click();
    await getField(page, "Production name").fill(`${production.name} II`);
    await getButton(page, "Save").click();
    await getButton(page, "Back").click();
    await getButton(page, "Back").click();

    await expect(getButton(page, "Night Shift II, Admin")).toBeVisible();
  });

  test("the currency is found by its name and saved", async ({ crew, production, openPhone }) => {
    const { page } = await openPhone({ account: crew.admin });
    await openSettings(page, production);

    await getButton(page, /^Currency/).click();
    await getField(page, "Search").fill("swiss");
    await page.getByRole("radio", { name: "CHF" }).click();

    await expect(getVisibleText(page, "CHF · Swiss francs")).toBeVisible();
    await expect
      .poll(() => crew.admin.request("GET", "/productions"))
      .toMatchObject([{ id: production.id, currency: "CHF" }]);
  });

  test("deletion removes it for the whole crew", async ({ crew, production, openPhone }) => {
    await createProp(crew.member, production.id);
    const { page } = await openPhone({ account: crew.admin });
    await openSettings(page, production);

    await getButton(page, "Delete production").click();
    await getField(page, "Type DELETE to confirm").fill("delete");
    await getDialogButton(page, "Delete production").click();

    await expect(page.getByRole("heading", { name: "No productions yet" })).toBeVisible();
    expect(await crew.member.request("GET", "/productions")).toEqual([]);
  });
});
