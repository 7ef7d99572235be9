import { useDeferredValue, useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { WarehouseGridCell } from "~/components/warehouses/WarehouseGridCell";
import { spacing } from "~/constants/theme";
import { useProps, useWarehouses } from "~/hooks/useOpenProduction";
import { useWarehouseColumnCount } from "~/hooks/useWarehouseColumnCount";
import { getEarliestDueDates } from "~/utils/openDueDates";

export function WarehouseGrid(): ReactElement {
  const warehouses = useWarehouses();
  // Home stays mounted below a list, whose own update must not wait for this pass over all props.
  const props = useDeferredValue(useProps());
  const dueDates = useMemo(() => getEarliestDueDates(props, warehouses), [props, warehouses]);
  const columnCount = useWarehouseColumnCount();

  return (
    <View style={styles.grid}>
      {[...warehouses, null].map((warehouse) => (
        <WarehouseGridCell
          key={warehouse?.id ?? "unassigned"}
          warehouse={warehouse}
          earliestDueDate={dueDates.get(warehouse?.id ?? null) ?? null}
          columnCount={columnCount}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.md / 2 },
});
