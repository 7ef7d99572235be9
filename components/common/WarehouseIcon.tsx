import type { ReactElement } from "react";

import { IconTile } from "~/components/common/IconTile";
import { getWarehouseAppearance, type WarehouseIndexes } from "~/utils/warehouseAppearance";

interface WarehouseIconProps {
  /** Null for the Unassigned section. */
  warehouse: WarehouseIndexes | null;
  size: number;
}

export function WarehouseIcon({ warehouse, size }: WarehouseIconProps): ReactElement {
  const { color, icon } = getWarehouseAppearance(warehouse);
  return <IconTile icon={icon} color={color} size={size} />;
}
