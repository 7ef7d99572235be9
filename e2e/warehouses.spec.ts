import { randomBytes } from "node:crypto";
import { existsSync, readFileSync, readdirSync, statSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";

import type { Account } from "~/dev/seed/Account";
import { createProp, expect, test } from "~/e2e/support/fixtures";
import { getDialogButton } from "~/e2e/support/locators";
import { openWarehouse } from "~/e2e/support/productionSteps";

/** Uploads a unique photo and returns the paths of its stored file and thumbnail. */
async function uploadUniquePhoto(account: Account, propId: string, mediaDirectory: string) {
  const raw = { width: 32, height: 32, channels: 3 } as const;
  const jpeg = await sharp(randomBytes(32 * 32 * 3), { raw })
    .jpeg()
    .toBuffer();
  const { id } = await account.uploadPhoto(propId, jpeg);
  const contents = await Promise.all([
    account.downloadPhoto(id),
    account.downloadPhoto(id, "?size=thumbnail"),
  ]);
  return readdirSync(mediaDirectory, { recursive: true, encoding: "utf8" })
    .map((name) => path.join(mediaDirectory, name))
    .filter((filePath) => {
      const size = statSync(filePath, { throwIfNoEntry: false })?.size;
      return contents.some(
        (content) => content.length === size && content.equals(readFileSync(filePath)),
      );
    });
}

test("acceptance 2: a warehouse keeps its colour and icon after a restart", async ({
  crew,
  production,
  openPhone,
}) => {
  const phone = await openPhone({ account: crew.admin });
  const { page } = phone;
  await page.getByRole("button", { name: "Night Shift" }).click();
  await page.getByRole("button", { name: "Add warehouse" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Stage B");
  await page.getByRole("radiogroup", { name: "Colour" }).getByRole("radio").nth(3).click();
  const iconOption = page.getByRole("radiogroup", { name: "Icon" }).getByRole("radio").nth(7);
  await iconOption.click();
  const iconGlyph = await iconOption.innerText();
  await page.getByRole("button", { name: "Save" }).click();
  await expect
    .poll(() => crew.admin.request("GET", `/warehouses?productionId=${production.id}`))
    .toMatchObject([{ name: "Stage B", colorIndex: 3, iconIndex: 7 }]);

  await phone.launch();
  await page.getByRole("button", { name: "Night Shift" }).click();

  const iconTile = page.getByRole("button", { name: "Stage B" }).getByText(iconGlyph).locator("..");
  await expect(iconTile).toHaveCSS("background-color", "rgb(155, 210, 91)");
});

test("acceptance 8: deleting a warehouse deletes its 4 props and their files", async ({
  crew,
  production,
  openPhone,
  server,
}) => {
  const warehouse = await crew.admin.createWarehouse(production.id, { name: "Stage B" });
  const filePaths: string[] = [];
  for (const name of ["Lamp", "Chair", "Clock", "Radio"]) {
    const prop = await crew.member.createProp(production.id, { name, warehouseId: warehouse.id });
    filePaths.push(...(await uploadUniquePhoto(crew.member, prop.id, server.mediaDirectory)));
  }
  expect(filePaths).toHaveLength(8);
  const { page } = await openPhone({ account: crew.manager });
  await openWarehouse(page, "Stage B");
  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Edit warehouse" }).click();

  await page.getByRole("button", { name: "Delete warehouse" }).click();
  await expect(page.getByRole("dialog")).toContainText("its 4 props");
  await getDialogButton(page, "Delete warehouse").click();

  await expect(page.getByRole("heading", { name: "Add your first warehouse" })).toBeVisible();
  expect(await crew.admin.listProps(production.id)).toEqual([]);
  await expect.poll(() => filePaths.filter(existsSync)).toEqual([]);
});

test("R8 a prop added during the confirmation stops the deletion", async ({
  crew,
  production,
  openPhone,
}) => {
  const { id: warehouseId } = await crew.admin.createWarehouse(production.id, { name: "Stage B" });
  await createProp(crew.member, production.id, { warehouseId });
  const { page } = await openPhone({ account: crew.manager });
  await openWarehouse(page, "Stage B");
  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Edit warehouse" }).click();
  await page.getByRole("button", { name: "Delete warehouse" }).click();
  await expect(page.getByRole("dialog")).toContainText("its 1 prop,");

  await createProp(crew.member, production.id, { warehouseId });
  await getDialogButton(page, "Delete warehouse").click();

  await expect(page.getByRole("dialog")).toContainText("have just changed");
  await expect(page.getByRole("dialog")).toContainText("its 2 props");
  expect(await crew.admin.listProps(production.id)).toHaveLength(2);
});
