import { screen, waitFor } from "@testing-library/react-native";

import { WarehouseFormScreen } from "~/app/authenticated/WarehouseFormScreen";
import { buildProp, buildWarehouse } from "~/tests/factories";
import { chooseOption, fillField, pressButton, pressSheetButton } from "~/tests/formSteps";
import {
  renderProductionScreen,
  type ProductionScreenOptions,
} from "~/tests/renderProductionScreen";
import { replyWithError } from "~/tests/sync/StubApi";

const DELETE_ROUTE = /^DELETE \/warehouses/;
const warehouse = buildWarehouse({ name: "Stage B", colorIndex: 0 });
const warehouseId = warehouse.id;

function renderNewForm(options: ProductionScreenOptions = {}) {
  return renderProductionScreen(WarehouseFormScreen, options);
}

function renderEditForm(options: ProductionScreenOptions = {}) {
  return renderNewForm({ warehouses: [warehouse], params: { warehouseId }, ...options });
}

async function confirmDeletion() {
  await screen.findByRole("heading", { name: "Delete “Stage B”?" });
  await pressSheetButton("Delete warehouse");
}

it("creates a warehouse with a trimmed name and the chosen colour and icon", async () => {
  const { getView, hasGoneBack } = await renderNewForm();
  await fillField("Name", "  Stage B ");
  await chooseOption("Lime");
  await chooseOption("Shop");

  await pressButton("Save");

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(getView().warehouses).toMatchObject([{ name: "Stage B", colorIndex: 3, iconIndex: 7 }]);
});

it("offers 12 colours and 16 icons", async () => {
  await renderNewForm();

  expect(screen.getAllByRole("radio")).toHaveLength(12 + 16);
});

it("preselects a colour that no warehouse has", async () => {
  await renderNewForm({ warehouses: [warehouse] });

  expect(screen.getByRole("radio", { name: "Orange" })).toBeChecked();
});

it("previews the typed name", async () => {
  await renderNewForm();

  await fillField("Name", "Greens");

  expect(screen.getByText("Greens", { includeHiddenElements: true })).toBeOnTheScreen();
});

it.each([
  ["Name", "   ", "Fill this in"],
  ["Name", "a".repeat(41), "Use at most 40 characters"],
  ["Contact phone", "ask at the gate", "Enter one phone number"],
  ["Address", "a".repeat(201), "Use at most 200 characters"],
])("refuses an invalid %s", async (label, text, expectedMessage) => {
  const { getView } = await renderEditForm();
  await fillField(label, text);

  await pressButton("Save");

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
  expect(getView().warehouses).toEqual([warehouse]);
});

it("keeps a colleague's change to a field that the user did not touch", async () => {
  const { collections, getView, receiveChanges } = await renderEditForm();
  await fillField("Name", "Stage C");
  await receiveChanges({ ...collections, warehouses: [{ ...warehouse, address: "Gate 4" }] });

  await pressButton("Save");

  await waitFor(() =>
    expect(getView().warehouses).toMatchObject([{ name: "Stage C", address: "Gate 4" }]),
  );
});

it("asks before discarding typed text", async () => {
  await renderNewForm();
  await fillField("Name", "Stage B");

  await pressButton("Close");

  expect(await screen.findByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
});

it("shows a Member no form", async () => {
  await renderEditForm({ role: "member" });

  expect(screen.getByRole("heading", { name: "For Managers and Admins" })).toBeOnTheScreen();
});

it("R8 counts props of every status in the confirmation", async () => {
  const statuses = ["pulled", "missing", "returned"] as const;
  await renderEditForm({ props: statuses.map((status) => buildProp({ warehouseId, status })) });

  await pressButton(/Delete warehouse/);

  expect(await screen.findByText(/its 3 props/)).toBeOnTheScreen();
});

it("R8 sends the count that the confirmation first showed", async () => {
  const { api, receiveChanges } = await renderEditForm({ props: [buildProp({ warehouseId })] });
  api.respond(DELETE_ROUTE, replyWithError(409, "prop_count_changed"));
  await pressButton(/Delete warehouse/);
  await receiveChanges({ props: [buildProp({ warehouseId })] });

  await confirmDeletion();

  await waitFor(() =>
    expect(api.findRequests(DELETE_ROUTE)).toMatchObject([{ body: { expectedPropCount: "1" } }]),
  );
});

it("R8 shows the new count after a 409", async () => {
  const { api } = await renderEditForm({ props: [buildProp({ warehouseId })] });
  api.respond(DELETE_ROUTE, () => {
    api.addPage({ props: [buildProp({ warehouseId })] });
    return replyWithError(409, "prop_count_changed");
  });
  await pressButton(/Delete warehouse/);

  await confirmDeletion();

  expect(await screen.findByText(/its 2 props/)).toBeOnTheScreen();
});

it("says that deleting needs a connection", async () => {
  const { api } = await renderEditForm();
  api.isReachable = false;
  await pressButton(/Delete warehouse/);

  await confirmDeletion();

  expect(await screen.findByRole("alert")).toHaveTextContent("Can't reach server");
});
