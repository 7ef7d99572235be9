import { createProp, test } from "~/e2e/support/screenshotFixtures";

const WAREHOUSE_NAME = "Harbor Prop House";

test.beforeEach(async ({ crew: { admin }, production, formatName }) => {
  await admin.request("PATCH", `/productions/${production.id}`, {
    name: formatName(production.name, 80),
  });
  await admin.createDecor(production.id, formatName("Hotel lobby", 80));
  await admin.createActor(production.id, formatName("The Concierge", 80));
  const name = formatName(WAREHOUSE_NAME, 40);
  const warehouse = await admin.createWarehouse(production.id, { name });
  for (let index = 0; index < 5; index++) {
    await createProp(admin, production.id, { warehouseId: warehouse.id, photoCount: 0 });
  }
});

test("documents", async ({ crew, production, server, openPhone, capture, formatName, t }) => {
  const phone = await openPhone({ account: crew.admin });
  const { page } = phone;
  const getButton = (name: string) => page.getByRole("button", { name }).last();
  const getRadio = (name: string) => page.getByRole("radio", { name }).first();
  const getKind = (kind: string) => t(`documents.kinds.${kind}.title` as "documents.title");
  const createUrl = `${server.apiUrl}/productions/*/documents`;
  const jobUrl = `${server.apiUrl}/documents/*`;
  const headers = { "Access-Control-Allow-Origin": "*" };

  await getButton(production.name).click();
  await getButton(t("warehouses.home.documents")).click();
  await capture("empty");

  await getButton(t("documents.new.title")).click();
  await capture("new");

  await getButton(t("documents.new.scopes.production")).click();
  await capture("scope");

  await getRadio(WAREHOUSE_NAME).click();
  await getRadio(getKind("labels")).click();
  await getRadio(t("documents.new.labelPosition", { position: 3 })).click();
  await page.getByRole("radio").last().scrollIntoViewIfNeeded();
  await capture("labels");

  const queueError = { code: "queue_unavailable", detail: "" };
  await page.route(createUrl, (route) => route.fulfill({ status: 503, headers, json: queueError }));
  await getButton(t("documents.new.create")).click();
  await getButton(t("common.retry")).waitFor();
  await capture("failed");

  await page.unroute(createUrl);
  await page.route(jobUrl, async (route) => {
    const job = await (await route.fetch()).json();
    await route.fulfill({ headers, json: { ...job, status: "running", progress: 60 } });
  });
  await getButton(t("common.retry")).click();
  await page.getByRole("progressbar", { name: getKind("labels") }).waitFor();
  await capture("running");

  await page.unrouteAll({ behavior: "wait" });
  await getButton(t("documents.download.share")).waitFor({ timeout: 60_000 });
  await capture("ready");

  await getButton(t("common.done")).click();
  await getButton(getKind("zip")).click();
  await getButton(t("common.done")).click();
  await capture("saved");

  const scopeName = formatName(WAREHOUSE_NAME, 40);
  await getButton(t("documents.deleteNamed", { title: getKind("labels"), scopeName })).click();
  await capture("delete");

  await getButton(t("common.cancel")).click();
  await phone.setOffline(true);
  await page.getByText(t("documents.offline")).waitFor();
  await capture("offline");

  await getButton(t("documents.new.title")).click();
  await capture("new-offline");
});

test("new document with waiting changes", async ({
  crew,
  production,
  server,
  openPhone,
  capture,
  t,
}) => {
  const { page } = await openPhone({ account: crew.member });
  const getButton = (name: string) => page.getByRole("button", { name }).last();
  await page.route(`${server.apiUrl}/props/**`, () => {});

  await getButton(production.name).click();
  await getButton(WAREHOUSE_NAME).click();
  await page.getByRole("checkbox").first().click();
  await getButton(t("common.moreOptions")).click();
  await getButton(t("props.createDocument")).click();
  await page.getByRole("radio", { name: t("documents.kinds.loss_report.title") }).click();
  await capture("new-waiting");
});
