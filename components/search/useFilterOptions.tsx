import { useTranslation } from "react-i18next";

import { WarehouseIcon } from "~/components/common/WarehouseIcon";
import type { Option } from "~/components/popups/OptionSheet";
import { PROP_STATUSES } from "~/constants/statuses";
import { TAG_ICONS } from "~/constants/tags";
import { useActors, useDecors, useWarehouses } from "~/hooks/useOpenProduction";
import type { IconName } from "~/types/icons";
import type { FilterField } from "~/utils/propFilters";

export interface FilterOptions {
  label: string;
  options: Option<string | null>[];
}

function listTagOptions(
  tags: readonly { id: string; name: string }[],
  icon: IconName,
  noneTitle: string,
): FilterOptions["options"] {
  return [
    ...tags.map(({ id, name }) => ({ value: id, title: name, icon })),
    { value: null, title: noneTitle, icon: "cancel" },
  ];
}

/** Returns the name and the choices of each filter that takes a value. */
export function useFilterOptions(): Record<FilterField, FilterOptions> {
  const { t } = useTranslation();
  return {
    status: {
      label: t("search.status"),
      options: PROP_STATUSES.map((status) => ({
        value: status,
        title: t(`common.status.${status}`),
      })),
    },
    warehouseId: {
      label: t("propFields.warehouse.label"),
      options: [...useWarehouses(), null].map((warehouse) => ({
        value: warehouse?.id ?? null,
        title: warehouse?.name ?? t("common.unassigned"),
        leading: <WarehouseIcon warehouse={warehouse} size={32} />,
      })),
    },
    decorId: {
      label: t("propFields.decor.label"),
      options: listTagOptions(useDecors(), TAG_ICONS.decor, t("propFields.decor.none")),
    },
    actorId: {
      label: t("propFields.actor.label"),
      options: listTagOptions(useActors(), TAG_ICONS.actor, t("propFields.actor.none")),
    },
  };
}
