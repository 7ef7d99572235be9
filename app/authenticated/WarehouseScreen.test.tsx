import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Linking } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { WarehouseScreen } from "~/app/authenticated/WarehouseScreen";
import { setPreferences } from "~/hooks/usePreferencesStore";
import { hideToast } from "~/hooks/useToastStore";
import { buildActor, buildDecor, buildProp, buildWarehouse } from "~/tests/factories";
import { pressButton, pressByRole } from "~/tests/formSteps";
import {
  renderProductionScreen,
  type ProductionScreenOptions,
} from "~/tests/renderProductionScreen";
import { flushPromises } from "~/tests/sync/ManualTimers";
import { replyWithError } from "~/tests/sync/StubApi";
import type { ServerProp } from "~/types/entities";
import { getMapUrl } from "~/utils/contactLinks";
import * as propTitle from "~/utils/propTitle";

const warehouse = buildWarehouse({ contactPhone: "(818) 555-0142", address: "Gate 4" });
const warehouseId = warehouse.id;
const lamp = buildProp({ name: "Lamp", warehouseId, serialNumber: 142 });

function renderWarehouse(props: ServerProp[], options: ProductionScreenOptions = {}) {
  return renderProductionScreen(WarehouseScreen, {
    params: { warehouseId },
    warehouses: [warehouse],
    props,
    ...options,
  });
}

function buildChair() {
  return buildProp({ name: "Chair", warehouseId });
}

function buildChairs(count: number) {
  return Array.from({ length: count }, buildChair);
}

function swipeLeft(prop: ServerProp) {
  const events = [{ translationX: 0 }, { translationX: -120 }, { velocityX: -1000 }];
  const row = screen
    .getAllByTestId(/^swipe-/)
    .find((view) => within(view).queryByText(`#${prop.serialNumber}`));
  return act(async () => fireGestureHandler(getByGestureTestId(row!.props.testID), events));
}

afterEach(async () => {
  jest.restoreAllMocks();
  await act(() => setPreferences({ propLayout: "list" }));
});

it("shows a row's number, decor, actor, location and condition", async () => {
  const decor = buildDecor();
  const actor = buildActor();
  const details = { currentLocation: "Truck", dueDate: "2020-01-01", isDamaged: true };

  await renderWarehouse([{ ...lamp, ...details, decorId: decor.id, actorId: actor.id }], {
    decors: [decor],
    actors: [actor],
  });

  const name = /Lamp.*#142 · Diner · Detective.*Truck.*Pulled.*Overdue.*Damaged/;
  expect(screen.getByRole("button", { name })).toBeOnTheScreen();
});

it("leaves out the props of other warehouses", async () => {
  await renderWarehouse([lamp, buildProp({ name: "Clock" })]);

  expect(screen.queryByText("Clock")).toBeNull();
});

it("opens a prop from its row", async () => {
  const { onNavigate } = await renderWarehouse([lamp]);

  await pressButton(/Lamp/);

  expect(onNavigate).toHaveBeenCalledWith("PropDetail", { propId: lamp.id });
});

it.each([
  ["pulled", /Pulled/, "Archive 1"],
  ["missing", /Missing/, "Archive 1"],
  ["returned", /Archive/, "Pulled 1"],
] as const)(
  "R1 moves a %s prop to another tab on its checkbox",
  async (status, tab, expectedTab) => {
    await renderWarehouse([{ ...lamp, status }]);
    await pressByRole("tab", tab);

    await pressByRole("checkbox", "Return Lamp");

    expect(await screen.findByRole("tab", { name: expectedTab })).toBeOnTheScreen();
  },
);

it("removes a checked row", async () => {
  await renderWarehouse([lamp]);

  await pressByRole("checkbox", "Return Lamp");
  await screen.findByRole("tab", { name: "Archive 1" });

  expect(screen.queryByRole("checkbox", { name: "Return Lamp" })).toBeNull();
});

it("brings a returned prop back on Undo", async () => {
  await renderWarehouse([lamp]);
  await pressByRole("checkbox", "Return Lamp");

  await pressButton("Undo");

  expect(await screen.findByRole("checkbox", { name: "Return Lamp" })).not.toBeChecked();
});

it("R1 marks a swiped prop missing", async () => {
  await renderWarehouse([lamp]);
  await swipeLeft(lamp);

  await pressButton("Mark missing");

  expect(await screen.findByRole("tab", { name: "Missing 1" })).toBeOnTheScreen();
});

it("marks the prop that a recycled row shows now", async () => {
  const { receiveChanges } = await renderWarehouse([lamp]);
  const chair = buildChair();
  await receiveChanges({ props: [{ ...lamp, status: "returned" }, chair] });
  await swipeLeft(chair);

  await pressButton("Mark missing");

  expect(await screen.findByText("Chair marked missing")).toBeOnTheScreen();
});

it("closes a swiped row when another is swiped", async () => {
  const [firstChair, secondChair] = [buildChair(), buildChair()];
  await renderWarehouse([firstChair, secondChair]);
  await swipeLeft(firstChair);

  await swipeLeft(secondChair);

  expect(await screen.findAllByRole("button", { name: "Mark missing" })).toHaveLength(1);
});

it("R1 marks a prop missing through its accessibility action", async () => {
  await renderWarehouse([lamp]);

  await fireEvent(screen.getByRole("button", { name: /Lamp/ }), "accessibilityAction", {
    nativeEvent: { actionName: "markMissing" },
  });

  expect(await screen.findByRole("tab", { name: "Missing 1" })).toBeOnTheScreen();
});

it("R1 does not offer to mark a returned prop missing", async () => {
  await renderWarehouse([{ ...lamp, status: "returned" }]);

  await pressByRole("tab", /Archive/);

  expect(screen.getByRole("button", { name: /Lamp/ })).toHaveProp("accessibilityActions", [
    { name: "longpress", label: "Select props" },
  ]);
});

it("marks a row whose prop has no photo", async () => {
  await renderWarehouse([{ ...lamp, photos: [] }]);

  expect(screen.getByText("No photo yet")).toBeOnTheScreen();
});

it("marks a tile whose change could not be sent", async () => {
  const { api, engine, productionId } = await renderWarehouse([lamp]);
  api.respond(/^PATCH/, replyWithError(500, "internal_error"));
  await pressButton("Show photo grid");

  await act(() => engine.editProp(productionId, lamp.id, { note: "Fragile" }));

  expect(await screen.findByRole("button", { name: "Lamp, #142, Not sent" })).toBeOnTheScreen();
});

it("returns a prop from the photo grid", async () => {
  await renderWarehouse([lamp]);
  await pressButton("Show photo grid");
  await screen.findByRole("button", { name: "Lamp, #142" });

  await pressByRole("checkbox", "Return Lamp");

  expect(await screen.findByRole("tab", { name: "Archive 1" })).toBeOnTheScreen();
});

it("R12 sends a failed change again from the row", async () => {
  const { api } = await renderWarehouse([{ ...lamp, status: "returned" }]);
  const editRoute = /^(PATCH|POST) \/props/;
  api.respond(editRoute, replyWithError(503, "service_unavailable"));
  await pressByRole("tab", /Archive/);
  await pressByRole("checkbox", "Return Lamp");
  await pressByRole("tab", "Pulled 1");

  await pressButton("Retry Lamp");

  await waitFor(() => expect(api.findRequests(editRoute)).toHaveLength(2));
});

it.each([
  [[], "Nothing pulled yet"],
  [["returned"], "Everything is back"],
  [["returned", "missing"], "Nothing left to check in"],
] as const)("titles the empty Pulled tab for the statuses %j", async (statuses, name) => {
  await renderWarehouse(statuses.map((status) => buildProp({ warehouseId, status })));

  expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
});

it.each([
  [/^Call/, "tel:8185550142"],
  [/^Map/, getMapUrl("Gate 4")],
])("opens the link of the %s button", async (name, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(undefined);
  await renderWarehouse([]);

  await pressButton(name);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

it("shows the number when the device has no dialler", async () => {
  jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("No activity found"));
  jest.spyOn(Linking, "canOpenURL").mockResolvedValue(false);
  await renderWarehouse([]);

  await pressButton(/^Call/);

  expect(await screen.findByText(/can open \(818\) 555-0142/)).toBeOnTheScreen();
});

it("shows no error when the user cancels a call", async () => {
  jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("Unable to open URL"));
  jest.spyOn(Linking, "canOpenURL").mockResolvedValue(true);
  hideToast();
  await renderWarehouse([]);

  await pressButton(/^Call/);
  await act(flushPromises);

  expect(screen.queryByText(/can open/)).toBeNull();
});

it("preselects the warehouse for a capture", async () => {
  const { onNavigate } = await renderWarehouse([]);

  await pressButton("Pull props");

  expect(onNavigate).toHaveBeenCalledWith("Capture", { warehouseId });
});

it("does not offer a Member to edit the warehouse", async () => {
  await renderWarehouse([], { role: "member" });

  await pressButton("More options");

  await screen.findByText("Scan to return");
  expect(screen.queryByText("Edit warehouse")).toBeNull();
});

it("R8 reports that a colleague deleted the warehouse", async () => {
  const { collections, receiveChanges } = await renderWarehouse([lamp]);

  await receiveChanges({ ...collections, warehouses: [], deletedPropIds: [lamp.id] });

  expect(screen.getByText("This warehouse has been deleted")).toBeOnTheScreen();
});

describe("rendering", () => {
  /** Every render of a row calls `getPropTitle`. */
  function recordRenderedNames() {
    const getTitle = jest.spyOn(propTitle, "getPropTitle");
    return () => getTitle.mock.calls.map(([prop]) => prop.name);
  }

  it("mounts about a screenful of 5,000 props", async () => {
    await renderWarehouse(buildChairs(5000));

    expect(screen.getAllByText("Chair").length).toBeLessThan(20);
  });

  it("renders only the row that a colleague changed", async () => {
    const { receiveChanges } = await renderWarehouse([lamp, ...buildChairs(5)]);
    const getRenderedNames = recordRenderedNames();

    await receiveChanges({ props: [{ ...lamp, name: "Lantern" }] });

    expect(getRenderedNames()).toEqual(["Lantern"]);
  });

  it("renders no other row when one leaves the list", async () => {
    const [olderChair, newerChair] = [buildChair(), buildChair()];
    const { receiveChanges } = await renderWarehouse([olderChair, newerChair, lamp]);
    const getRenderedNames = recordRenderedNames();

    await receiveChanges({ props: [{ ...newerChair, status: "returned" }] });

    expect(getRenderedNames()).toEqual([]);
  });

  it("renders only the row that is selected", async () => {
    await renderWarehouse([lamp, ...buildChairs(5)]);
    await fireEvent(screen.getAllByRole("button", { name: /Chair/ })[0]!, "longPress");
    const getRenderedNames = recordRenderedNames();

    await pressByRole("checkbox", /Lamp/);

    expect(getRenderedNames()).toEqual(["Lamp"]);
  });

  it("renders no row on an unchanged poll", async () => {
    const { receiveChanges } = await renderWarehouse([lamp]);
    const getRenderedNames = recordRenderedNames();

    await receiveChanges();

    expect(getRenderedNames()).toEqual([]);
  });
});
