import { WAREHOUSE_COLORS, WAREHOUSE_ICONS } from "~/constants/warehouses";
import type { IconName } from "~/types/icons";

export interface WarehouseIndexes {
  colorIndex: number;
  iconIndex: number;
}

const UNASSIGNED_COLOR = "#C9C5BD";
const UNASSIGNED_ICON = "tray-full";

/** Returns the colour and icon of `warehouse`, or those of the Unassigned section for null. */
export function getWarehouseAppearance(warehouse: WarehouseIndexes | null): {
  color: string;
  icon: IconName;
} {
  return {
    color: (warehouse && WAREHOUSE_COLORS[warehouse.colorIndex]) ?? UNASSIGNED_COLOR,
    icon: (warehouse && WAREHOUSE_ICONS[warehouse.iconIndex]) ?? UNASSIGNED_ICON,
  };
}
