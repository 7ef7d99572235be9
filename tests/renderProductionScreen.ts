import { act } from "@testing-library/react-native";
import type { ComponentType } from "react";

import { createFakeServices } from "~/tests/fakeServices";
import { openTestProduction, type ProductionContent } from "~/tests/openTestProduction";
import { renderScreen } from "~/tests/renderScreen";
import type { ChangePage } from "~/types/entities";

export interface ProductionScreenOptions extends ProductionContent {
  /** The route's params. */
  params?: object;
}

/** Opens a production that holds `content` and renders `Screen` inside it. */
export async function renderProductionScreen(
  Screen: ComponentType<never>,
  { params, ...content }: ProductionScreenOptions = {},
) {
  const services = createFakeServices();
  const { api, engine, productionId, collections } = await openTestProduction(services, content);
  const navigation = await renderScreen(Screen, { services, productionId, params });
  return {
    ...navigation,
    api,
    engine,
    services,
    productionId,
    collections,
    getView: () => engine.store.getState().openProduction!,
    /** Delivers a colleague's changes. Without `page` it is an unchanged poll. */
    receiveChanges: async (page?: Partial<ChangePage>) => {
      if (page) api.addPage(page);
      await act(() => engine.pollProduction(productionId));
    },
  };
}
