import { act, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { AppProviders } from "~/app/AppProviders";
import { RootNavigator } from "~/app/RootNavigator";
import { createFakeServices } from "~/tests/fakeServices";
import { pressButton } from "~/tests/formSteps";
import { openTestProduction } from "~/tests/openTestProduction";
import { navigationRef } from "~/utils/navigation";

// Android goes back through BackHandler, so native-stack turns its gesture off on every screen.
const IS_GESTURE_AVAILABLE = Platform.OS === "ios";

async function openProduction() {
  const services = createFakeServices();
  const { collections, closeProduction } = await openTestProduction(services);
  closeProduction();
  await render(
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>,
  );
  await pressButton(new RegExp(collections.production.name));
  await screen.findByRole("button", { name: "Add warehouse" });
}

function getProductionScreen() {
  const route = navigationRef.getRootState()?.routes.find(({ name }) => name === "Production");
  return screen.container.queryAll(({ props }) => props.screenId === route?.key)[0];
}

it("lets a back swipe close the production on Home", async () => {
  await openProduction();

  expect(getProductionScreen()).toHaveProp("gestureEnabled", IS_GESTURE_AVAILABLE);
});

it("keeps a back swipe from closing the production on a nested screen", async () => {
  await openProduction();

  await pressButton("Add warehouse");

  expect(getProductionScreen()).toHaveProp("gestureEnabled", false);
});

it("enables the back swipe again after returning to Home", async () => {
  await openProduction();
  await pressButton("Add warehouse");

  await act(() => navigationRef.goBack());

  expect(getProductionScreen()).toHaveProp("gestureEnabled", IS_GESTURE_AVAILABLE);
});
