import { act, render, screen } from "@testing-library/react-native";

import { buildFiles, buildPickerResult, fakePicker } from "~/tests/capture/setUpCapture";

import { AppProviders } from "~/app/AppProviders";
import { RootNavigator } from "~/app/RootNavigator";
import { importDraftPhotos } from "~/hooks/draftPhotos";
import { writeDraftState } from "~/hooks/useDraftStore";
import { buildProp, PRODUCTION_ID, USER_ID } from "~/tests/factories";
import { createFakeServices } from "~/tests/fakeServices";
import { pressButton } from "~/tests/formSteps";
import { openTestProduction } from "~/tests/openTestProduction";
import type { DraftKey } from "~/types/capture";
import { navigationRef } from "~/utils/navigation";

const prop = buildProp();
const productionKey = { userId: USER_ID, productionId: PRODUCTION_ID, propId: null };

async function launchApp(storedDraftKey?: DraftKey) {
  const services = createFakeServices();
  const { closeProduction } = await openTestProduction(services, { props: [prop] });
  closeProduction();
  if (storedDraftKey) await importDraftPhotos(services, storedDraftKey, buildFiles(2));
  await render(
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>,
  );
  return services;
}

async function findRouteNameByText(text: string) {
  await screen.findByText(text, {}, { timeout: 10_000 });
  return navigationRef.getCurrentRoute()?.name;
}

it("opens the share receiver for a share", async () => {
  const services = await launchApp();

  await act(async () => services.emitShare(buildFiles(2)));

  expect(await findRouteNameByText("Pull 2 props")).toBe("ShareReceiver");
});

it("says that a share could not be read", async () => {
  const services = await launchApp();

  await act(async () => services.emitShare([]));

  expect(await screen.findByText(/^1 file could not be added/)).toBeOnTheScreen();
});

it("stays closed after the user discards a share", async () => {
  const services = await launchApp();
  await act(async () => services.emitShare(buildFiles(2)));
  await findRouteNameByText("Pull 2 props");

  await pressButton("Close");
  await pressButton("Discard");

  expect(navigationRef.getCurrentRoute()?.name).toBe("Productions");
});

it("reopens a production's draft", async () => {
  await launchApp(productionKey);

  expect(await findRouteNameByText("Pull 2 props")).toBe("Capture");
});

it("reopens the unsaved photos of a prop", async () => {
  await launchApp({ ...productionKey, propId: prop.id });

  expect(await screen.findByRole("button", { name: "Add 2 photos" })).toBeOnTheScreen();
});

it("moves the draft of a production that the user is no longer in to the share receiver", async () => {
  await launchApp({ ...productionKey, productionId: "unknown" });

  expect(await findRouteNameByText("Pull 2 props")).toBe("ShareReceiver");
});

it("gives photos that were shared while signed out to the account that signs in", async () => {
  await launchApp({ userId: null, productionId: null, propId: null });

  expect(await findRouteNameByText("Pull 2 props")).toBe("ShareReceiver");
});

it("does not open the draft of another account", async () => {
  await launchApp({ ...productionKey, userId: "other" });

  expect(await findRouteNameByText("Night Shift")).toBe("Productions");
});

it("recovers a pick for which Android destroyed the activity", async () => {
  await writeDraftState({ pickerKey: productionKey });
  fakePicker.getPendingResultAsync.mockResolvedValue(buildPickerResult(buildFiles(3)));

  await launchApp();

  expect(await findRouteNameByText("Pull 3 props")).toBe("Capture");
});
