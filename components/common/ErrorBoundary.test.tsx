import { fireEvent, screen } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";

import { ErrorBoundary } from "~/components/common/ErrorBoundary";
import { NO_CAPTURE_DETAILS, buildCapture } from "~/tests/factories";
import { createFakeServices } from "~/tests/fakeServices";
import { openTestProduction } from "~/tests/openTestProduction";
import { renderComponent } from "~/tests/renderScreen";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }));

function CrashingScreen() {
  throw new Error("render failed");
}

async function renderCrash(services = createFakeServices()) {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  await renderComponent(
    <ErrorBoundary>
      <CrashingScreen />
    </ErrorBoundary>,
    { services },
  );
}

it("offers a restart after a render error", async () => {
  await renderCrash();

  await fireEvent.press(screen.getByRole("button", { name: "Restart Pullsheet" }));

  expect(reloadAppAsync).toHaveBeenCalled();
});

it("keeps the outbox after a render error", async () => {
  const services = createFakeServices();
  const { engine, productionId } = await openTestProduction(services);
  await engine.createCaptures(productionId, [buildCapture()], NO_CAPTURE_DETAILS);

  await renderCrash(services);

  expect(engine.store.getState().waitingChanges).toHaveLength(1);
});
