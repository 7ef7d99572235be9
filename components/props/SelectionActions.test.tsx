import { screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { WarehouseScreen } from "~/app/authenticated/WarehouseScreen";
import { mockBackButton } from "~/tests/backButton";
import { buildActor, buildDecor, buildProp, buildWarehouse } from "~/tests/factories";
import { chooseOption, pressButton, pressByRole } from "~/tests/formSteps";
import {
  renderProductionScreen,
  type ProductionScreenOptions,
} from "~/tests/renderProductionScreen";
import type { Prop } from "~/types/entities";
import { addDays, toCalendarDate } from "~/utils/calendarDate";

const warehouse = buildWarehouse({ name: "Stage B" });
const decor = buildDecor({ name: "Diner" });
const actor = buildActor({ name: "Detective" });
const lamp = buildProp({ name: "Lamp" });
const clock = buildProp({ name: "Clock", createdBy: "colleague" });

/** Renders the Unassigned section and selects every prop of one tab. */
async function renderSelection({
  tab = /Pulled/,
  ...content
}: ProductionScreenOptions & { tab?: RegExp } = {}) {
  const rendered = await renderProductionScreen(WarehouseScreen, {
    params: { warehouseId: null },
    props: [lamp, clock],
    warehouses: [warehouse],
    decors: [decor],
    actors: [actor],
    ...content,
  });
  await pressByRole("tab", tab);
  await pressButton("More options");
  await pressButton(/Select props/);
  await pressButton("Select all");
  return {
    ...rendered,
    expectProps: (expected: Partial<Prop>[]) =>
      waitFor(() => expect(rendered.getView().props).toMatchObject(expected)),
  };
}

async function pressMenuAction(name: RegExp) {
  await pressButton("More actions");
  await pressButton(name);
}

it("R1 returns the selected props", async () => {
  const { expectProps } = await renderSelection();

  await pressButton("Return selected");

  await expectProps([{ status: "returned" }, { status: "returned" }]);
});

it("R1 marks the selected props missing", async () => {
  const { expectProps } = await renderSelection();

  await pressMenuAction(/Mark missing/);

  await expectProps([{ status: "missing" }, { status: "missing" }]);
});

it("R1 pulls returned props again", async () => {
  const { expectProps } = await renderSelection({
    tab: /Archive/,
    props: [{ ...lamp, status: "returned" }],
  });

  await pressButton("Pull again");

  await expectProps([{ status: "pulled", returnedAt: null }]);
});

it("R1 does not offer to mark returned props missing", async () => {
  await renderSelection({ tab: /Archive/, props: [{ ...lamp, status: "returned" }] });

  await pressButton("More actions");

  await screen.findByText("Change warehouse");
  expect(screen.queryByText("Mark missing")).toBeNull();
});

it.each([
  [/Change warehouse/, /Stage B/, { warehouseId: warehouse.id }],
  [/Set decor/, /Diner/, { decorId: decor.id }],
  [/Set actor/, /Detective/, { actorId: actor.id }],
])("applies %s to the selected props", async (action, option, expectedFields) => {
  const { expectProps } = await renderSelection();
  await pressMenuAction(action);

  await chooseOption(option);

  await expectProps([expectedFields, expectedFields]);
});

it("sets the due date of the selected props", async () => {
  const { expectProps } = await renderSelection({ props: [lamp] });
  await pressMenuAction(/Set due date/);

  await pressButton("Tomorrow");

  await expectProps([{ dueDate: addDays(toCalendarDate(new Date()), 1) }]);
});

it("restores each previous location on Undo", async () => {
  const props = [clock, { ...lamp, currentLocation: "Truck" }];
  const { expectProps } = await renderSelection({ props });
  await pressButton("Move selected");
  await chooseOption(/Truck/);
  await expectProps([{ currentLocation: "Truck" }, { currentLocation: "Truck" }]);

  await pressButton("Undo");

  await expectProps([{ currentLocation: "" }, { currentLocation: "Truck" }]);
});

it("creates a document for the selection", async () => {
  const { onNavigate } = await renderSelection();
  await pressByRole("checkbox", /Clock/);

  await pressMenuAction(/Create document or labels/);

  expect(onNavigate).toHaveBeenCalledWith("NewDocument", { propIds: [lamp.id] });
});

it("drops a prop from the selection when a colleague returns it", async () => {
  const { receiveChanges } = await renderSelection();

  await receiveChanges({ props: [{ ...clock, status: "returned" }] });

  expect(screen.getByRole("heading", { name: "1 selected" })).toBeOnTheScreen();
});

it("disables the actions after Deselect all", async () => {
  await renderSelection();

  await pressButton("Deselect all");

  expect(screen.getByRole("button", { name: "Delete selected" })).toBeDisabled();
});

it("does not delete a prop that arrives during the confirmation", async () => {
  const { expectProps, receiveChanges } = await renderSelection();
  await pressButton("Delete selected");
  await receiveChanges({ props: [buildProp({ name: "Radio" })] });

  await pressButton("Delete 2 props");

  await expectProps([{ name: "Radio" }]);
});

it("R3 tells a Member which props are not theirs", async () => {
  await renderSelection({ role: "member" });

  await pressButton("Delete selected");

  expect(await screen.findByText(/someone else pulled it: “Clock”/)).toBeOnTheScreen();
});

it("R3 deletes only a Member's own props", async () => {
  const { expectProps } = await renderSelection({ role: "member" });
  await pressButton("Delete selected");

  await pressButton("Delete 1 prop");

  await expectProps([{ name: "Clock" }]);
});

it("R3 offers a Member no deletion when no selected prop is theirs", async () => {
  await renderSelection({ role: "member", props: [clock] });

  await pressButton("Delete selected");

  expect(await screen.findByRole("heading", { name: "Not yours to delete" })).toBeOnTheScreen();
});

it("leaves select mode, not the screen, on the platform's back control", async () => {
  const pressBackButton = mockBackButton();
  const { hasGoneBack } = await renderSelection();

  if (Platform.OS === "android") await pressBackButton();
  else await pressButton("Close");

  expect(screen.queryByText("2 selected")).toBeNull();
  expect(hasGoneBack()).toBe(false);
});

it("names only one prop in the confirmation when the titles are long", async () => {
  const name = "x".repeat(80);
  await renderSelection({ props: [buildProp({ name }), buildProp({ name })] });

  await pressButton("Delete selected");

  expect(await screen.findByText(/^“x+” and 1 more will be deleted/)).toBeOnTheScreen();
});
