import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { AccessibilityActionInfo } from "react-native";

import { useActors, useDecors, useWarehouses } from "~/hooks/useOpenProduction";
import type { Prop } from "~/types/entities";
import { getOpenDueDate, indexWarehouses } from "~/utils/openDueDates";
import { getPropTitle } from "~/utils/propTitle";

/** What a prop's row or tile shows and announces. */
export interface PropSummary {
  title: string;
  /** "#142", or null until the prop has synced. */
  numberLabel: string | null;
  /** The number, warehouse, decor and actor on one line. */
  details: string;
  dueDate: string | null;
  canRetry: boolean;
  returnLabel: string;
  /** The long press and the swipe, for screen readers. */
  gestureActions: AccessibilityActionInfo[];
}

/** Subscribes to the warehouses, decors and actors once for a whole list. */
export function usePropSummaries(showsWarehouse: boolean): (prop: Prop) => PropSummary {
  const { t } = useTranslation();
  const warehouses = useWarehouses();
  const decors = useDecors();
  const actors = useActors();

  return useMemo(() => {
    const warehousesById = indexWarehouses(warehouses);
    const tagNames = new Map<string | null, string>(
      [...decors, ...actors].map(({ id, name }) => [id, name]),
    );
    const commonActions = [{ name: "longpress", label: t("props.selection.start") }];
    const pulledActions = [
      ...commonActions,
      { name: "markMissing", label: t("props.markMissing") },
    ];

    return function getSummary(prop) {
      const { serialNumber } = prop;
      const warehouse = warehousesById.get(prop.warehouseId);
      const title = getPropTitle(prop);
      const numberLabel = serialNumber === null ? null : t("common.propNumber", { serialNumber });
      const details = [
        // An unnamed prop's title already holds its number.
        prop.name && numberLabel,
        showsWarehouse && (warehouse?.name ?? t("common.unassigned")),
        tagNames.get(prop.decorId),
        tagNames.get(prop.actorId),
      ].filter(Boolean);

      return {
        title,
        numberLabel,
        details: details.join(" · "),
        dueDate: getOpenDueDate(prop, warehouse),
        canRetry: prop.syncState === "retrying" || prop.syncState === "failed",
        returnLabel: t("props.returnNamed", { title }),
        gestureActions: prop.status === "pulled" ? pulledActions : commonActions,
      };
    };
  }, [actors, decors, showsWarehouse, t, warehouses]);
}
