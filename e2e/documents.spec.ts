import { createProp, expect, test, type Phone } from "~/e2e/support/fixtures";
import { decodeQrCodes, readPdfText } from "~/e2e/support/pdf";

async function openDocuments({ page }: Phone) {
  await page.getByRole("button", { name: "Night Shift" }).click();
  await page.getByRole("button", { name: "Documents and export" }).click();
}

async function createDocument(phone: Phone, kind: string) {
  const { page } = phone;
  await page.getByRole("button", { name: "New document" }).click();
  await page.getByRole("radio", { name: kind }).click();
  await page.getByRole("button", { name: "Create PDF" }).click();
  const file = await phone.receiveSharedFile(page.getByRole("button", { name: "Open or share" }));
  await page.getByRole("button", { name: "Done" }).click();
  return file;
}

test.beforeEach(async ({ crew, production }) => {
  await createProp(crew.admin, production.id, { name: "Étagère" });
});

test("a document opens after a cold start offline", async ({ crew, openPhone }) => {
  const phone = await openPhone({ account: crew.member });
  await openDocuments(phone);
  await createDocument(phone, "Return sheet");

  await phone.setOffline(true);
  await phone.launch();
  await openDocuments(phone);
  const file = await phone.receiveSharedFile(
    phone.page.getByRole("button", { name: /^Return sheet/ }),
  );

  expect(readPdfText(file.path)).toContain("#1 Étagère");
});

test("a printed label opens its prop", async ({ crew, openPhone }) => {
  const phone = await openPhone({ account: crew.member });
  await openDocuments(phone);
  const labels = await createDocument(phone, "QR labels");

  await phone.page.getByRole("button", { name: "Back", exact: true }).click();
  await phone.page.getByRole("button", { name: "Scan", exact: true }).click();
  await phone.scan(decodeQrCodes(labels.path)[0]!);

  await expect(phone.page.getByRole("heading", { name: "Étagère" }).first()).toBeVisible();
});

test("a Member exports the spreadsheet", async ({ crew, openPhone }) => {
  const phone = await openPhone({ account: crew.member });
  await openDocuments(phone);

  await phone.page.getByRole("button", { name: /^Spreadsheet/ }).click();
  const file = await phone.receiveSharedFile(
    phone.page.getByRole("button", { name: "Open or share" }),
  );

  expect(file.name).toMatch(/^Spreadsheet Night Shift .*\.csv$/);
  expect(file.content.toString()).toContain("1,Étagère,Pulled");
});

test("an Admin exports the production with its photos", async ({ crew, openPhone }) => {
  const phone = await openPhone({ account: crew.admin });
  await openDocuments(phone);

  await phone.page.getByRole("button", { name: /^Whole production/ }).click();
  const file = await phone.receiveSharedFile(
    phone.page.getByRole("button", { name: "Open or share" }),
  );

  expect(file.content.includes("photos/0001-Étagère-1.jpg")).toBe(true);
});

test("a removed member's documents are deleted from the phone", async ({
  crew,
  production,
  openPhone,
}) => {
  const phone = await openPhone({ account: crew.member });
  const countFiles = () =>
    phone.page.evaluate(async () => (await (await caches.open("pullsheet-files")).keys()).length);
  await openDocuments(phone);
  await createDocument(phone, "Pull list");
  expect(await countFiles()).toBe(1);

  await crew.admin.removeMember(production.id, crew.member);

  await expect.poll(countFiles).toBe(0);
});
