import { createContext, use } from "react";

const ProductionIdContext = createContext<string | null>(null);

export const ProductionIdProvider = ProductionIdContext.Provider;

/** Returns the id of the production that the screen belongs to. A sheet's content has no access. */
export function useProductionId(): string {
  const productionId = use(ProductionIdContext);
  if (!productionId) throw new Error("useProductionId was called outside ProductionIdProvider");
  return productionId;
}
