import { fireEvent, screen } from "@testing-library/react-native";

import { SearchScreen } from "~/app/authenticated/SearchScreen";
import { buildDecor, buildProp, buildWarehouse } from "~/tests/factories";
import { chooseOption, fillField, pressButton, pressByRole } from "~/tests/formSteps";
import {
  renderProductionScreen,
  type ProductionScreenOptions,
} from "~/tests/renderProductionScreen";

const warehouse = buildWarehouse({ name: "Stage B" });
const decor = buildDecor({ name: "Diner" });
const props = [
  buildProp({ name: "Lamp", warehouseId: warehouse.id, isDamaged: true }),
  buildProp({ name: "Clock", status: "missing", dueDate: "2020-01-01" }),
  buildProp({ name: "Étagère", decorId: decor.id }),
];

function renderSearch(options: ProductionScreenOptions = {}) {
  const collections = { warehouses: [warehouse], decors: [decor] };
  return renderProductionScreen(SearchScreen, { props, ...collections, ...options });
}

function typeQuery(query: string) {
  return fillField("Find a prop, decor or actor", query);
}

function getListedNames() {
  return props.map((prop) => prop.name).filter((name) => screen.queryByText(name));
}

it("narrows the list as the user types", async () => {
  await renderSearch();

  await typeQuery("etag");

  expect(getListedNames()).toEqual(["Étagère"]);
});

it("counts the matches", async () => {
  await renderSearch();

  await typeQuery("lamp");

  expect(screen.getByText("1 of 3 in Night Shift")).toBeOnTheScreen();
});

it("finds a prop by the new name of its decor", async () => {
  const { collections, receiveChanges } = await renderSearch();
  await typeQuery("motel");

  await receiveChanges({ ...collections, decors: [{ ...decor, name: "Motel" }] });

  expect(getListedNames()).toEqual(["Étagère"]);
});

it("names each prop's warehouse", async () => {
  await renderSearch();

  expect(screen.getByRole("button", { name: /Lamp.*Stage B/ })).toBeOnTheScreen();
});

it("starts with the status of the counter that opened it", async () => {
  await renderSearch({ params: { status: "missing" } });

  expect(getListedNames()).toEqual(["Clock"]);
});

it("removes a filter on its chip", async () => {
  await renderSearch({ params: { status: "returned" } });

  await pressByRole("checkbox", "Returned");

  expect(getListedNames()).toHaveLength(3);
});

it.each([
  ["status", "Missing", ["Clock"]],
  ["warehouse", "Stage B", ["Lamp"]],
  ["warehouse", "Unassigned", ["Clock", "Étagère"]],
  ["decor", "Diner", ["Étagère"]],
])("filters by the %s %s", async (field, option, expectedNames) => {
  await renderSearch();
  await pressButton(`Filter by ${field}`);

  await chooseOption(option);

  expect(getListedNames()).toEqual(expectedNames);
});

it.each([
  ["Overdue", ["Clock"]],
  ["Damaged", ["Lamp"]],
])("filters by %s", async (name, expectedNames) => {
  await renderSearch();

  await pressByRole("checkbox", name);

  expect(getListedNames()).toEqual(expectedNames);
});

it("says that the production is empty", async () => {
  await renderSearch({ props: [] });

  expect(screen.getByRole("heading", { name: "Nothing pulled yet" })).toBeOnTheScreen();
});

it("says that the query matches nothing", async () => {
  await renderSearch();

  await typeQuery("piano");

  expect(screen.getByRole("heading", { name: "Nothing matches “piano”" })).toBeOnTheScreen();
});

it("clears the filters that match nothing", async () => {
  await renderSearch({ params: { status: "returned" } });
  await screen.findByRole("heading", { name: "No props match these filters" });

  await pressButton("Clear filters");

  expect(getListedNames()).toHaveLength(3);
});

it("selects only the matches on Select all", async () => {
  await renderSearch();
  await typeQuery("lamp");
  await pressButton("More options");
  await pressButton(/Select props/);

  await pressButton("Select all");

  expect(screen.getByRole("heading", { name: "1 selected" })).toBeOnTheScreen();
});

it("keeps the selection across queries", async () => {
  await renderSearch();
  await fireEvent(screen.getByRole("button", { name: /Lamp/ }), "longPress");
  await typeQuery("clock");

  await pressByRole("checkbox", /Clock/);

  expect(screen.getByRole("heading", { name: "2 selected" })).toBeOnTheScreen();
});
