import { useTranslation } from "react-i18next";

import { useActors, useDecors, useProduction, useWarehouses } from "~/hooks/useOpenProduction";
import type { DocumentScope } from "~/types/documents";

export interface ScopeOption {
  /** The id of the warehouse, decor or actor, or else the scope's type. */
  key: string;
  name: string;
  scope: DocumentScope;
}

/** Lists what a document can cover. The first option is the selection, or else the production. */
export function useScopeOptions(propIds: string[] | undefined): [ScopeOption, ...ScopeOption[]] {
  const { t } = useTranslation();
  const productionOption: ScopeOption = {
    key: "production",
    name: useProduction()?.name ?? "",
    scope: { type: "production" },
  };
  const entities = { warehouse: useWarehouses(), decor: useDecors(), actor: useActors() };
  const entityOptions = (["warehouse", "decor", "actor"] as const).flatMap((type) =>
    entities[type].map(({ id, name }) => ({ key: id, name, scope: { type, id } })),
  );
  if (!propIds) return [productionOption, ...entityOptions];

  const name = t("documents.new.selectedProps");
  return [
    { key: "selection", name, scope: { type: "selection", propIds } },
    productionOption,
    ...entityOptions,
  ];
}
