import { CommonActions, createNavigationContainerRef } from "@react-navigation/native";

import type { ProductionParamList, RootParamList } from "~/types/navigation";

export const navigationRef = createNavigationContainerRef<RootParamList>();

export type ProductionRoute = {
  [Name in keyof ProductionParamList]: { name: Name; params?: ProductionParamList[Name] };
}[keyof ProductionParamList];

/** Shows a production's Home, or `route` above it, from anywhere in the signed-in app. */
export function showProduction(productionId: string, route?: ProductionRoute): void {
  const productionRoutes = route ? [{ name: "Home" }, route] : [{ name: "Home" }];
  navigationRef.dispatch(
    CommonActions.reset({
      routes: [
        { name: "Productions" },
        { name: "Production", params: { productionId }, state: { routes: productionRoutes } },
      ],
    }),
  );
}
