import { useTranslation } from "react-i18next";

import { useActors, useDecors, useWarehouses } from "~/hooks/useOpenProduction";
import type { FilterField } from "~/utils/propFilters";

export interface FilterOptions {
  label: string;
  options: { value: string | null; title: string }[];
}

const STATUSES = ["pulled", "returned", "missing"] as const;

function listOptions(
  entities: readonly { id: string; name: string }[],
  noneTitle: string,
): FilterOptions["options"] {
  return [
    ...entities.map(({ id, name }) => ({ value: id, title: name })),
    { value: null, title: noneTitle },
  ];
}

/** Returns the name and the choices of each filter that takes a value. */
export function useFilterOptions(): Record<FilterField, FilterOptions> {
  const { t } = useTranslation();
  return {
    status: {
      label: t("search.status"),
      options: STATUSES.map((status) => ({ value: status, title: t(`common.status.${status}`) })),
    },
    warehouseId: {
      label: t("propFields.warehouse.label"),
      options: listOptions(useWarehouses(), t("common.unassigned")),
    },
    decorId: {
      label: t("propFields.decor.label"),
      options: listOptions(useDecors(), t("propFields.decor.none")),
    },
    actorId: {
      label: t("propFields.actor.label"),
      options: listOptions(useActors(), t("propFields.actor.none")),
    },
  };
}
