import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useActors, useDecors, useProps, useWarehouses } from "~/hooks/useOpenProduction";
import { useToday } from "~/hooks/useToday";
import type { Prop } from "~/types/entities";
import { filterProps, type PropFilters } from "~/utils/propFilters";
import { prepareSearch, searchProps } from "~/utils/propSearch";

/** After the screen's first paint, and before the keyboard is open. */
const PREPARATION_DELAY_MS = 150;

/** Returns the open production's props that match `query` and `filters`. */
export function usePropSearch(query: string, filters: PropFilters): readonly Prop[] {
  const { t } = useTranslation();
  const props = useProps();
  const warehouses = useWarehouses();
  const decors = useDecors();
  const actors = useActors();
  const today = useToday();
  const unnamedTitle = t("common.propTitle", { serialNumber: "" });

  useEffect(() => {
    const timer = setTimeout(() => prepareSearch(props), PREPARATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [props]);

  const filteredProps = useMemo(
    () => filterProps(props, filters, warehouses, today),
    [props, filters, warehouses, today],
  );

  return useMemo(() => {
    const namedEntities = [...warehouses, ...decors, ...actors];
    return searchProps(filteredProps, query, { namedEntities, unnamedTitle });
  }, [filteredProps, query, warehouses, decors, actors, unnamedTitle]);
}
