import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { WarehouseScreen } from "~/app/authenticated/WarehouseScreen";
import { buildProp, buildWarehouse } from "~/tests/factories";
import { pressByRole } from "~/tests/formSteps";
import { renderProductionScreen } from "~/tests/renderProductionScreen";
import { playHaptic } from "~/utils/haptics";

jest.mock("~/utils/haptics");

const warehouse = buildWarehouse();
const lamp = buildProp({ name: "Lamp", warehouseId: warehouse.id });

beforeEach(async () => {
  jest.mocked(playHaptic).mockClear();
  await renderProductionScreen(WarehouseScreen, {
    params: { warehouseId: warehouse.id },
    warehouses: [warehouse],
    props: [lamp],
  });
});

it("plays the success haptic when a row is checked", async () => {
  await pressByRole("checkbox", "Return Lamp");

  await waitFor(() => expect(jest.mocked(playHaptic).mock.calls).toEqual([["success"]]));
});

it("plays the selection haptic when a long press selects a row", async () => {
  await fireEvent(screen.getByRole("button", { name: /Lamp/ }), "longPress");

  expect(jest.mocked(playHaptic).mock.calls).toEqual([["selection"]]);
});
