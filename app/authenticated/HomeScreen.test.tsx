import { act, screen } from "@testing-library/react-native";

import { HomeScreen } from "~/app/authenticated/HomeScreen";
import { buildProp, buildWarehouse } from "~/tests/factories";
import { createFakeServices } from "~/tests/fakeServices";
import { pressButton, pullToRefresh } from "~/tests/formSteps";
import { openTestProduction } from "~/tests/openTestProduction";
import {
  renderProductionScreen,
  type ProductionScreenOptions,
} from "~/tests/renderProductionScreen";
import { renderScreen } from "~/tests/renderScreen";
import { FEED_ROUTE, replyNever, type StubHandler } from "~/tests/sync/StubApi";

const warehouse = buildWarehouse({ name: "Stage B" });
const warehouseId = warehouse.id;

function renderHome(options: ProductionScreenOptions = {}) {
  return renderProductionScreen(HomeScreen, { warehouses: [warehouse], ...options });
}

/** Opens a production that has no stored copy and whose polls get `reply`. */
async function renderUnloadedHome(reply: StubHandler) {
  const services = createFakeServices();
  const { api, engine } = await openTestProduction(services);
  const restoreFeed = api.respond(FEED_ROUTE, reply);
  engine.openProduction("other");
  await renderScreen(HomeScreen, { services, productionId: "other" });
  return { restoreFeed };
}

it("R2 counts each status across the production", async () => {
  const statuses = ["pulled", "pulled", "pulled", "returned", "returned"] as const;
  const props = statuses.map((status) => buildProp({ status, warehouseId }));

  await renderHome({ props: [...props, buildProp({ status: "missing" })] });

  for (const name of [/^3\s*Pulled/, /^2\s*Returned/, /^1\s*Missing/]) {
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  }
});

it("R2 updates the counters within 5 seconds of a colleague's change", async () => {
  const prop = buildProp();
  const { api } = await renderHome({ props: [prop] });
  api.addPage({ props: [{ ...prop, status: "missing" }] });

  await act(() => api.timers.advance(5000));

  expect(await screen.findByRole("button", { name: /^1\s*Missing/ })).toBeOnTheScreen();
});

it("offers no search in a production without warehouses and props", async () => {
  await renderHome({ warehouses: [] });

  expect(screen.queryByRole("button", { name: /^Find a prop/ })).toBeNull();
});

it("opens Search filtered by a counter's status", async () => {
  const { onNavigate } = await renderHome();

  await pressButton(/Missing/);

  expect(onNavigate).toHaveBeenCalledWith("Search", { status: "missing" });
});

it("opens a warehouse from its card", async () => {
  const { onNavigate } = await renderHome();

  await pressButton(/Stage B/);

  expect(onNavigate).toHaveBeenCalledWith("Warehouse", { warehouseId });
});

it("shows a warehouse's prop count and progress", async () => {
  await renderHome({
    props: [buildProp({ warehouseId }), buildProp({ warehouseId, status: "returned" })],
  });

  expect(screen.getByRole("button", { name: /Stage B.*2 props.*1 back/ })).toBeOnTheScreen();
});

it("marks a warehouse that has an overdue prop", async () => {
  await renderHome({ props: [buildProp({ warehouseId, dueDate: "2020-01-01" })] });

  expect(screen.getByRole("button", { name: /Stage B.*Overdue/ })).toBeOnTheScreen();
});

it("does not mark an overdue warehouse whose props are all back", async () => {
  await renderHome({
    warehouses: [{ ...warehouse, dueDate: "2020-01-01" }],
    props: [buildProp({ warehouseId, status: "returned" })],
  });

  expect(screen.queryByText("Overdue")).toBeNull();
});

it("R8 lists a prop without a warehouse as unassigned", async () => {
  await renderHome({ props: [buildProp({ warehouseId: null })] });

  const name = /Unassigned \/ Deleted Warehouses.*1 prop/;
  expect(screen.getByRole("button", { name })).toBeOnTheScreen();
});

it("R8 hides the Unassigned card while it has no props", async () => {
  await renderHome({ props: [buildProp({ warehouseId })] });

  expect(screen.queryByText(/Unassigned/)).toBeNull();
});

it.each([
  ["manager", "Add your first warehouse"],
  ["member", "No warehouses yet"],
] as const)("shows a %s the empty state %j", async (role, name) => {
  await renderHome({ role, warehouses: [] });

  expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
});

it.each([
  ["admin", 1],
  ["manager", 1],
  ["member", 0],
] as const)("shows a %s %i buttons that add a warehouse", async (role, expectedCount) => {
  await renderHome({ role });

  expect(screen.queryAllByRole("button", { name: "Add warehouse" })).toHaveLength(expectedCount);
});

it("shows a skeleton until the first page arrives", async () => {
  await renderUnloadedHome(replyNever);

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

it("loads an unavailable production on Try again", async () => {
  const { restoreFeed } = await renderUnloadedHome(new Error("Network request failed"));
  await screen.findByRole("heading", { name: "Can't load this production" });
  restoreFeed();

  await pressButton("Try again");

  expect(await screen.findByRole("button", { name: "Pull props" })).toBeOnTheScreen();
});

it("polls on pull to refresh", async () => {
  const { api } = await renderHome();
  api.addPage({ props: [buildProp()] });

  await pullToRefresh();

  expect(screen.getByRole("button", { name: /^1\s*Pulled/ })).toBeOnTheScreen();
});

it("reports a failed pull to refresh", async () => {
  const { api } = await renderHome();
  api.isReachable = false;

  await pullToRefresh();

  expect(screen.getByText("Can't reach server")).toBeOnTheScreen();
});
