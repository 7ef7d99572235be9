import { useNavigation } from "@react-navigation/native";
import { memo, useDeferredValue, type ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";

import { WarehouseCard } from "~/components/warehouses/WarehouseCard";
import { spacing } from "~/constants/theme";
import { useWarehouseCounts } from "~/hooks/useOpenProduction";
import type { Warehouse } from "~/types/entities";
import { getTotalCount } from "~/utils/propCounts";

interface WarehouseGridCellProps {
  /** Null for the Unassigned section, which shows only while it has props. */
  warehouse: Warehouse | null;
  earliestDueDate: string | null;
  columnCount: number;
}

export const WarehouseGridCell = memo(function WarehouseGridCell({
  warehouse,
  earliestDueDate,
  columnCount,
}: WarehouseGridCellProps): ReactElement | null {
  const navigation = useNavigation();
  const warehouseId = warehouse?.id ?? null;
  const counts = useDeferredValue(useWarehouseCounts(warehouseId));
  const isEmpty = getTotalCount(counts) === 0;
  if (isEmpty && !warehouse) return null;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("Warehouse", { warehouseId })}
      style={({ pressed }) => [
        styles.cell,
        // Rounded down, because a sum just above 100% would wrap the last column.
        { width: `${Math.floor(10_000 / columnCount) / 100}%` },
        pressed && styles.pressed,
      ]}
    >
      <WarehouseCard
        warehouse={warehouse}
        counts={counts}
        dueDate={isEmpty && warehouse ? warehouse.dueDate : earliestDueDate}
      />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: { padding: spacing.md / 2 },
  pressed: { opacity: 0.7 },
});
