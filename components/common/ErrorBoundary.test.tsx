import { screen } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";

import { Sheet } from "~/components/popups/Sheet";
import { NO_CAPTURE_DETAILS, buildCapture } from "~/tests/factories";
import { createFakeServices } from "~/tests/fakeServices";
import { pressButton } from "~/tests/formSteps";
import { openTestProduction } from "~/tests/openTestProduction";
import { renderComponent } from "~/tests/renderScreen";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }));

function CrashingContent(): never {
  throw new Error("render failed");
}

beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => undefined));

it("offers a restart after a render error", async () => {
  await renderComponent(<CrashingContent />);

  await pressButton("Restart Pullsheet");

  expect(reloadAppAsync).toHaveBeenCalled();
});

it("offers a restart after a render error in a sheet", async () => {
  await renderComponent(
    <Sheet title="Title" onClose={jest.fn()}>
      <CrashingContent />
    </Sheet>,
  );

  expect(screen.getByRole("button", { name: "Restart Pullsheet" })).toBeOnTheScreen();
});

it("keeps the outbox after a render error", async () => {
  const services = createFakeServices();
  const { engine, productionId } = await openTestProduction(services);
  await engine.createCaptures(productionId, [buildCapture()], NO_CAPTURE_DETAILS);

  await renderComponent(<CrashingContent />, { services });

  expect(engine.store.getState().waitingChanges).toHaveLength(1);
});
