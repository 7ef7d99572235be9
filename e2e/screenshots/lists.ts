import type { Page } from "@playwright/test";

import { createPhotos, createProp, test } from "~/e2e/support/screenshotFixtures";

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name }).last().click();
}

function closeSheet(page: Page) {
  return page.getByRole("dialog").getByRole("button").first().click();
}

test("home, warehouse and form", async ({ demo, openPhone, capture, t }) => {
  const phone = await openPhone({ account: demo.admin });
  const { page } = phone;
  await pressButton(page, demo.production.name);
  await page.getByRole("button", { name: "Harbor Prop House" }).waitFor();
  await capture("01-home");
  await page.getByText(t("warehouses.home.documentsHelp")).scrollIntoViewIfNeeded();
  await capture("02-home-end");

  await pressButton(page, "Harbor Prop House");
  await capture("03-warehouse");
  await page.getByRole("checkbox", { name: "Panelled door" }).click();
  await page.getByRole("button", { name: t("common.undo") }).waitFor();
  await phone.swipe(page.getByRole("checkbox", { name: "Porcelain teapot" }).locator(".."), {
    x: -180,
  });
  await capture("04-swipe-and-undo");
  await pressButton(page, t("props.showGrid"));
  await capture("05-grid");
  await pressButton(page, t("props.showList"));
  await page.getByRole("tab", { name: t("props.archive") }).click();
  await capture("06-archive");
  await pressButton(page, t("common.moreOptions"));
  await capture("07-menu");

  await pressButton(page, t("warehouses.edit"));
  await capture("08-edit-warehouse");
  await page.getByRole("button", { name: t("warehouses.delete.action") }).scrollIntoViewIfNeeded();
  await capture("09-edit-warehouse-end");
  await pressButton(page, t("warehouses.delete.action"));
  await capture("10-delete-warehouse");
});

test("search and select mode", async ({ demo, openPhone, capture, t }) => {
  const { page } = await openPhone({ account: demo.member });
  await pressButton(page, demo.production.name);
  // Large text shortens the button's label.
  await pressButton(page, new RegExp(`^(${t("search.placeholder")}|${t("common.search")})$`));
  await capture("11-search");
  await pressButton(page, t("props.showGrid"));
  await capture("12-search-grid");
  await pressButton(page, t("search.filterBy.warehouseId"));
  await capture("13-filter");
  await page.getByRole("radio", { name: "Harbor Prop House" }).click();
  await pressButton(page, t("common.moreOptions"));
  await pressButton(page, t("props.selection.start"));
  await pressButton(page, t("props.selection.selectAll"));
  await page.getByRole("checkbox", { name: "Porcelain teapot" }).click();
  await capture("14-select-grid");
  await pressButton(page, t("props.selection.moreActions"));
  await capture("15-bulk-menu");
  await closeSheet(page);
  await pressButton(page, t("props.selection.deleteSelected"));
  await capture("16-delete-as-member");
  await closeSheet(page);
  await pressButton(page, t("common.close"));

  await pressButton(page, t("props.showList"));
  await page.getByRole("button", { name: "Porcelain teapot" }).click({ delay: 800 });
  await capture("17-select-list");
  await pressButton(page, t("common.close"));
  await page.getByRole("searchbox").fill("harpsichord");
  await capture("18-no-matches");
  await page.getByRole("searchbox").clear();
  await pressButton(page, t("search.filterBy.status"));
  await page.getByRole("radio", { name: t("common.status.returned") }).click();
  await page.getByRole("checkbox", { name: t("propFields.due.overdue") }).click();
  await capture("19-no-filter-matches");
});

test("a Manager's empty states", async ({ crew, production, openPhone, capture, t }) => {
  const { page } = await openPhone({ account: crew.manager });
  await pressButton(page, production.name);
  await page.getByText(t("warehouses.emptyForManager.title")).waitFor();
  await capture("20-home-empty-manager");
  await pressButton(page, t("warehouses.add"));
  await pressButton(page, t("common.save"));
  await capture("21-new-warehouse-invalid");
  await page.getByRole("textbox", { name: t("warehouses.form.name") }).fill("Stage B");
  await pressButton(page, t("common.save"));
  await pressButton(page, "Stage B");
  await capture("22-warehouse-empty");

  await pressButton(page, t("common.moreOptions"));
  await pressButton(page, t("warehouses.edit"));
  await crew.admin.addMember(production, crew.manager, "member");
  await page.getByText(t("warehouses.notAllowed.title")).waitFor();
  await capture("23-form-not-allowed");
  const [warehouse] = await crew.admin.request<{ id: string }[]>(
    "GET",
    `/warehouses?productionId=${production.id}`,
  );
  await crew.admin.request("DELETE", `/warehouses/${warehouse!.id}?expectedPropCount=0`);
  await page.getByRole("heading", { name: t("warehouses.deleted.title") }).waitFor();
  await capture("24-warehouse-deleted");
});

test("a Member's loading, error and offline states", async ({
  crew,
  production,
  openPhone,
  capture,
  t,
}) => {
  const phone = await openPhone({ account: crew.member });
  const { page } = phone;
  const loadingCapture = Promise.withResolvers<void>();
  await page.route(/\/changes/, (route) => loadingCapture.promise.then(() => route.abort()));
  await pressButton(page, production.name);
  await capture("25-home-loading");
  loadingCapture.resolve();
  await page.getByText(t("common.productionUnavailable.title")).waitFor();
  await capture("26-home-unavailable");
  await page.unrouteAll();
  await page.getByText(t("warehouses.emptyForMember.title")).waitFor();
  await capture("27-home-empty-member");

  await createProp(crew.admin, production.id, { name: "Mantel clock" });
  await pressButton(page, t("warehouses.unassigned"));
  await page.getByRole("button", { name: "Mantel clock" }).click({ delay: 800 });
  await pressButton(page, t("props.selection.deleteSelected"));
  await capture("28-delete-not-allowed");
  await closeSheet(page);
  await pressButton(page, t("common.close"));

  await page.route(/\/props\/[^/]+$/, (route) =>
    route.fulfill({ status: 503, json: { code: "service_unavailable", detail: "" } }),
  );
  await page.getByRole("checkbox").click();
  await capture("29-all-back");
  await page.getByRole("tab", { name: t("props.archive") }).click();
  await page.getByText(t("outbox.badge.notSent")).waitFor();
  // `page.route` turns off the HTTP cache, so the thumbnail cannot load offline.
  await page.locator("[data-testid^=swipe-] img").waitFor();
  await phone.setOffline(true);
  await capture("30-offline-retry-badge");
});

test("a prop list before its production has loaded", async ({
  crew,
  production,
  openPhone,
  capture,
  t,
}) => {
  const phone = await openPhone({ account: crew.member });
  const { page } = phone;
  await page.getByRole("button", { name: production.name }).waitFor();

  // Only the scanner leads to a list while loading, and only if a prop waits in the outbox.
  await phone.setOffline(true);
  await phone.sharePhotos(await createPhotos(1));
  await page.getByRole("radio", { name: t("capture.decideLater") }).click();
  await pressButton(page, t("capture.save", { count: 1 }));
  await pressButton(page, t("common.done"));
  await page.route(/\/(changes|props)(\?|$)/, () => undefined);
  await phone.setOffline(false);
  await phone.launch();
  await pressButton(page, production.name);
  await pressButton(page, t("warehouses.home.scan"));
  await page.getByRole("radio", { name: t("scanner.modes.return") }).click();
  await pressButton(page, t("scanner.seeStillOut", { count: 1 }));
  await page.getByRole("heading", { name: t("search.title") }).waitFor();
  await capture("31-list-loading");
});
