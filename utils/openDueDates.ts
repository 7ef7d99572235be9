import type { Prop, Warehouse } from "~/types/entities";
import { getEffectiveDueDate } from "~/utils/dueDates";

/** Returns the date by which `prop` must be back, or null if it has none or is already back. */
export function getOpenDueDate(prop: Prop, warehouse: Warehouse | undefined): string | null {
  return prop.status === "returned" ? null : getEffectiveDueDate(prop, warehouse);
}

/** Returns the earliest open due date by warehouse id. The key `null` is the Unassigned section. */
export function getEarliestDueDates(
  props: readonly Prop[],
  warehouses: readonly Warehouse[],
): Map<string | null, string> {
  const warehousesById = indexWarehouses(warehouses);
  const dueDates = new Map<string | null, string>();
  for (const prop of props) {
    const dueDate = getOpenDueDate(prop, warehousesById.get(prop.warehouseId));
    const earliestDate = dueDates.get(prop.warehouseId);
    if (dueDate && (!earliestDate || dueDate < earliestDate)) {
      dueDates.set(prop.warehouseId, dueDate);
    }
  }
  return dueDates;
}

export function indexWarehouses(warehouses: readonly Warehouse[]): Map<string | null, Warehouse> {
  return new Map(warehouses.map((warehouse) => [warehouse.id, warehouse]));
}
