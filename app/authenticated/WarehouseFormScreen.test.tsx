import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { WarehouseFormScreen } from "~/app/authenticated/WarehouseFormScreen";
import { buildProp, buildWarehouse } from "~/tests/factories";
import { pressByRole, renderProductionScreen } from "~/tests/renderProductionScreen";
import { replyWithError } from "~/tests/sync/StubApi";

const DELETE_ROUTE = /^DELETE \/warehouses/;
const warehouse = buildWarehouse({ name: "Stage B", colorIndex: 0 });
const warehouseId = warehouse.id;

function renderNewForm(content = {}) {
  return renderProductionScreen(WarehouseFormScreen, content);
}

function renderEditForm(content = {}) {
  return renderNewForm({ warehouses: [warehouse], params: { warehouseId }, ...content });
}

function typeText(label, text) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

async function confirmDeletion() {
  await screen.findByRole("heading", { name: "Delete “Stage B”?" });
  await fireEvent.press(screen.getAllByRole("button", { name: "Delete warehouse" }).at(-1));
}

it("creates a warehouse with a trimmed name and the chosen colour and icon", async () => {
  const { getView, hasGoneBack } = await renderNewForm();
  await typeText("Name", "  Stage B ");
  await pressByRole("radio", "Lime");
  await pressByRole("radio", "Shop");

  await pressByRole("button", "Save");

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

  await typeText("Name", "Greens");

  expect(screen.getByText("Greens", { includeHiddenElements: true })).toBeOnTheScreen();
});

it.each([
  ["Name", "   ", "Fill this in"],
  ["Name", "a".repeat(41), "Use at most 40 characters"],
  ["Contact phone", "ask at the gate", "Enter one phone number"],
  ["Address", "a".repeat(201), "Use at most 200 characters"],
])("refuses an invalid %s", async (label, text, expectedMessage) => {
  const { getView } = await renderEditForm();
  await typeText(label, text);

  await pressByRole("button", "Save");

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
  expect(getView().warehouses).toEqual([warehouse]);
});

it("keeps a colleague's change to a field that the user did not touch", async () => {
  const { collections, getView, receiveChanges } = await renderEditForm();
  await typeText("Name", "Stage C");
  await receiveChanges({ ...collections, warehouses: [{ ...warehouse, address: "Gate 4" }] });

  await pressByRole("button", "Save");

  await waitFor(() =>
    expect(getView().warehouses).toMatchObject([{ name: "Stage C", address: "Gate 4" }]),
  );
});

it("asks before discarding typed text", async () => {
  await renderNewForm();
  await typeText("Name", "Stage B");

  await pressByRole("button", "Close");

  expect(await screen.findByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
});

it("shows a Member no form", async () => {
  await renderEditForm({ role: "member" });

  expect(screen.getByRole("heading", { name: "For Managers and Admins" })).toBeOnTheScreen();
});

it("R8 counts props of every status in the confirmation", async () => {
  const statuses = ["pulled", "missing", "returned"];
  await renderEditForm({ props: statuses.map((status) => buildProp({ warehouseId, status })) });

  await pressByRole("button", /Delete warehouse/);

  expect(await screen.findByText(/its 3 props/)).toBeOnTheScreen();
});

it("R8 sends the count that the confirmation first showed", async () => {
  const { api, receiveChanges } = await renderEditForm({ props: [buildProp({ warehouseId })] });
  api.respond(DELETE_ROUTE, replyWithError(409, "prop_count_changed"));
  await pressByRole("button", /Delete warehouse/);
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
  await pressByRole("button", /Delete warehouse/);

  await confirmDeletion();

  expect(await screen.findByText(/its 2 props/)).toBeOnTheScreen();
});

it("says that deleting needs a connection", async () => {
  const { api } = await renderEditForm();
  api.isReachable = false;
  await pressByRole("button", /Delete warehouse/);

  await confirmDeletion();

  expect(await screen.findByRole("alert")).toHaveTextContent("Can't reach server");
});
