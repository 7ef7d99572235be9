import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render } from "@testing-library/react-native";
import type { ComponentType, ReactElement } from "react";

import { AppProviders } from "~/app/AppProviders";
import { ProductionIdProvider } from "~/hooks/useProductionId";
import type { Services } from "~/services/types";
import { createFakeServices } from "~/tests/fakeServices";
import { navigationRef } from "~/utils/navigation";

interface RenderOptions {
  services?: Services;
  params?: object;
  /** The id that `useProductionId` returns. */
  productionId?: string;
}

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return null;
}

/**
 * Renders `Screen` with the app's providers, in a stack above an empty route named "Previous".
 * `onNavigate` receives the name and params of each other route that the screen opens.
 */
export async function renderScreen(
  Screen: ComponentType<never>,
  { services = createFakeServices(), params, productionId }: RenderOptions = {},
) {
  const onNavigate = jest.fn();
  await render(
    <AppProviders services={services}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: "Previous" }, { name: "Screen", params }] }}
        onUnhandledAction={({ payload }) => {
          const route = payload as { name?: string; params?: object } | undefined;
          onNavigate(route?.name, route?.params);
        }}
      >
        <ProductionIdProvider value={productionId ?? null}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous" component={PreviousScreen} />
            <Stack.Screen name="Screen" component={Screen as ComponentType} />
          </Stack.Navigator>
        </ProductionIdProvider>
      </NavigationContainer>
    </AppProviders>,
  );
  return { onNavigate, hasGoneBack: () => !navigationRef.canGoBack() };
}

/** Renders a component that needs the same providers as a screen. */
export function renderComponent(element: ReactElement, options?: RenderOptions) {
  return renderScreen(() => element, options);
}
