import { screen } from "@testing-library/react-native";

import { WarehouseScreen } from "~/app/authenticated/WarehouseScreen";
import { holdAnimationFrames } from "~/tests/animationFrames";
import { buildProp } from "~/tests/factories";
import { pressByRole } from "~/tests/formSteps";
import { renderProductionScreen } from "~/tests/renderProductionScreen";

jest.unmock("~/hooks/useNextFrameValue");

async function checkRow() {
  const runFrame = holdAnimationFrames();
  await renderProductionScreen(WarehouseScreen, {
    params: { warehouseId: null },
    props: [buildProp({ name: "Lamp", warehouseId: null })],
  });
  await runFrame();
  await pressByRole("checkbox", "Return Lamp");
  await screen.findByRole("tab", { name: "Archive 1" });
  return { runFrame };
}

afterEach(() => jest.restoreAllMocks());

it("shows a checked row's mark in the same frame as the new counts", async () => {
  await checkRow();

  expect(screen.getByRole("checkbox", { name: "Return Lamp" })).toBeChecked();
});

it("removes a checked row in the next frame", async () => {
  const { runFrame } = await checkRow();

  await runFrame();

  expect(screen.queryByRole("checkbox", { name: "Return Lamp" })).toBeNull();
});
