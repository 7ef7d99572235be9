import { useTranslation } from "react-i18next";

import { useActor, useDecor, useWarehouse } from "~/hooks/useOpenProduction";
import type { Prop } from "~/types/entities";
import { getOpenDueDate } from "~/utils/openDueDates";
import { getPropTitle } from "~/utils/propTitle";

interface PropSummary {
  title: string;
  /** "#142", or null until the prop has synced. */
  numberLabel: string | null;
  /** The number, warehouse, decor and actor on one line. */
  details: string;
  dueDate: string | null;
  canRetry: boolean;
}

/** Returns what a prop's row or tile shows. */
export function usePropSummary(prop: Prop, showsWarehouse: boolean): PropSummary {
  const { t } = useTranslation();
  const warehouse = useWarehouse(prop.warehouseId);
  const decor = useDecor(prop.decorId);
  const actor = useActor(prop.actorId);

  const { serialNumber } = prop;
  const numberLabel = serialNumber === null ? null : t("common.propNumber", { serialNumber });
  const details = [
    // An unnamed prop's title already holds its number.
    prop.name && numberLabel,
    showsWarehouse && (warehouse?.name ?? t("common.unassigned")),
    decor?.name,
    actor?.name,
  ].filter(Boolean);

  return {
    title: getPropTitle(prop),
    numberLabel,
    details: details.join(" · "),
    dueDate: getOpenDueDate(prop, warehouse),
    canRetry: prop.syncState === "retrying" || prop.syncState === "failed",
  };
}
