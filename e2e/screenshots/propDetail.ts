import { createProp, test } from "~/e2e/support/screenshotFixtures";

function findProp(demo, name) {
  return demo.props.find((prop) => prop.name.startsWith(name));
}

test("prop detail and its sheets", async ({ demo, openPhone, capture, t }) => {
  const prop = findProp(demo, "Walnut mantel clock");
  const { page } = await openPhone({ account: demo.admin, link: `pullsheet://props/${prop.id}` });
  const getButton = (key) => page.getByRole("button", { name: t(key) });
  const closeSheet = () =>
    page
      .getByRole("dialog")
      .getByRole("button", { name: t("common.close") })
      .click();

  await page.getByText(t("propDetail.history.photoAdded")).first().waitFor();
  await capture("detail");

  for (const field of ["warehouse", "location", "decor", "due"]) {
    await getButton(`propFields.${field}.label`).click();
    await capture(`${field}-sheet`);
    await closeSheet();
  }

  await getButton("propDetail.rename").click();
  await capture("rename");
  await closeSheet();

  await getButton("propDetail.value.label").click();
  await page.getByRole("textbox").fill("12x");
  await getButton("common.save").click();
  await capture("value-error");
  await closeSheet();

  await page.getByRole("switch").click();
  await page
    .getByText(t("propDetail.history.created"), { exact: true })
    .last()
    .scrollIntoViewIfNeeded();
  await capture("history");

  await getButton("common.moreOptions").click();
  await capture("menu");
  await getButton("propDetail.deleteProp.action").click();
  await capture("delete-prop");
});

test("notes, the viewer and missing props", async ({ demo, openPhone, capture, t }) => {
  const prop = findProp(demo, "Brass desk bell");
  const phone = await openPhone({ account: demo.manager, link: `pullsheet://props/${prop.id}` });
  const { page } = phone;
  const getButton = (key, values = {}) => page.getByRole("button", { name: t(key, values) });

  await getButton("propDetail.photos.open", { number: 1, total: 2 }).click();
  await capture("viewer");
  await getButton("propDetail.deletePhoto.action").click();
  await capture("delete-photo");
  await getButton("propDetail.deletePhoto.action").click();
  await page.getByText("1 / 1").waitFor();
  await getButton("propDetail.deletePhoto.action").click();
  await capture("last-photo");
  await getButton("common.cancel").click();
  await getButton("common.close").click();

  await getButton("propDetail.note.add").click();
  await capture("note-empty");
  await page.getByRole("textbox").fill("The clapper sticks. Oil it before the lobby scenes.");
  await demo.member.editProp(prop.id, { note: "Sound wants the felt pad left in." });
  await page.getByText(t("propDetail.note.theirVersion")).waitFor();
  await capture("note-conflict");
  await getButton("common.close").click();

  await phone.setOffline(true);
  await page.getByRole("radio", { name: t("common.status.returned") }).click();
  await capture("returned-offline");
  await page.getByText(t("propDetail.history.pending")).last().scrollIntoViewIfNeeded();
  await capture("draft-and-pending-history");
  await phone.setOffline(false);

  await demo.admin.request("POST", "/props/bulk-delete", {
    productionId: demo.production.id,
    propIds: [prop.id],
  });
  await page.getByText(t("propDetail.deleted.title")).waitFor({ timeout: 20_000 });
  await capture("deleted");

  const propWithoutPhoto = await demo.member.createProp(demo.production.id, {});
  await phone.openLink(`pullsheet://props/${propWithoutPhoto.id}`);
  await page.getByText(t("propDetail.photos.uploading")).waitFor();
  await capture("photo-uploading");
});

test("crash", async ({ server, crew, production, openPhone, capture, t }) => {
  const prop = await createProp(crew.admin, production.id);
  const phone = await openPhone({ account: crew.admin });
  // Formatting an invalid date throws while the history renders.
  await phone.page.route(`${server.apiUrl}/props/${prop.id}/events`, async (route) => {
    const response = await route.fetch();
    const json = (await response.json()).map((event) => ({ ...event, at: "invalid" }));
    await route.fulfill({ response, json });
  });

  await phone.openLink(`pullsheet://props/${prop.id}`);
  await phone.page.getByRole("button", { name: t("common.crash.restart") }).waitFor();
  await capture("crash");
});
