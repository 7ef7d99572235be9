import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useActors, useDecors, useProps, useWarehouses } from "~/hooks/useOpenProduction";
import { useToday } from "~/hooks/useToday";
import type { Prop } from "~/types/entities";
import { filterProps, type PropFilters } from "~/utils/propFilters";
import { searchProps } from "~/utils/propSearch";

/** Returns the open production's props that match `query` and `filters`. */
export function usePropSearch(query: string, filters: PropFilters): readonly Prop[] {
  const { t } = useTranslation();
  const props = useProps();
  const warehouses = useWarehouses();
  const decors = useDecors();
  const actors = useActors();
  const today = useToday();
  const unnamedTitle = t("common.propTitle", { serialNumber: "" });

  const filteredProps = useMemo(
    () => filterProps(props, filters, warehouses, today),
    [props, filters, warehouses, today],
  );

  return useMemo(() => {
    const namedEntities = [...warehouses, ...decors, ...actors];
    return searchProps(filteredProps, query, { namedEntities, unnamedTitle });
  }, [filteredProps, query, warehouses, decors, actors, unnamedTitle]);
}
