import { WAREHOUSE_COLORS } from "~/constants/warehouses";
import type { WarehouseFields } from "~/types/entities";

/** Returns the fields of a new warehouse, in the colour that `warehouses` use least. */
export function createDefaultFields(warehouses: readonly WarehouseFields[]): WarehouseFields {
  const usageCounts = WAREHOUSE_COLORS.map(
    (_, index) => warehouses.filter((warehouse) => warehouse.colorIndex === index).length,
  );
  const colorIndex = usageCounts.indexOf(Math.min(...usageCounts));
  return { name: "", colorIndex, iconIndex: 0, dueDate: null, contactPhone: "", address: "" };
}

/** Returns only the editable fields of `values`, with text trimmed. */
export function toSavedFields(values: WarehouseFields): WarehouseFields {
  return {
    name: values.name.trim(),
    colorIndex: values.colorIndex,
    iconIndex: values.iconIndex,
    dueDate: values.dueDate,
    contactPhone: values.contactPhone.trim(),
    address: values.address.trim(),
  };
}
