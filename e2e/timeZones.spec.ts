import { createProp, expect, test } from "~/e2e/support/fixtures";
import { openWarehouse } from "~/e2e/support/productionSteps";

for (const [timezoneId, utcOffset] of [
  ["Pacific/Honolulu", "-10:00"],
  ["Pacific/Auckland", "+12:00"],
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("a due date is the same calendar day", async ({ crew, production, openPhone }) => {
      await crew.admin.createWarehouse(production.id, { name: "Stage B", dueDate: "2040-06-15" });
      const { page } = await openPhone({ account: crew.member });

      await openWarehouse(page, "Stage B");

      await expect(page.getByText("Due Jun 15, 2040")).toBeVisible();
    });

    test("a prop is not overdue until its day ends", async ({ crew, production, openPhone }) => {
      await createProp(crew.admin, production.id, { dueDate: "2040-06-15" });
      const { page } = await openPhone({ account: crew.member });
      await page.clock.setFixedTime(new Date(`2040-06-15T23:30:00${utcOffset}`));

      await page.getByRole("button", { name: "Night Shift" }).click();

      await expect(page.getByRole("button", { name: "Unassigned" })).toContainText("Due today");
    });

    test("a picked due date is stored as that day", async ({ crew, production, openPhone }) => {
      const { page } = await openPhone({ account: crew.admin });
      await page.clock.setFixedTime(new Date(`2040-06-15T00:30:00${utcOffset}`));
      await page.getByRole("button", { name: "Night Shift" }).click();
      await page.getByRole("button", { name: "Add warehouse" }).click();
      await page.getByRole("textbox", { name: "Name" }).fill("Stage B");

      await page.getByRole("button", { name: "Due back" }).click();
      await page.getByRole("button", { name: "Tomorrow" }).click();
      await page.getByRole("button", { name: "Save" }).click();

      await expect
        .poll(() => crew.admin.request("GET", `/warehouses?productionId=${production.id}`))
        .toMatchObject([{ dueDate: "2040-06-16" }]);
    });
  });
}
