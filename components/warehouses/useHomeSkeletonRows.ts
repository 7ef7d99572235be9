import { useWindowDimensions } from "react-native";

import type { SkeletonRow } from "~/components/common/Skeleton";
import { MIN_COUNTER_WIDTH } from "~/components/warehouses/StatusCounters";
import { CONTROL_HEIGHT, spacing } from "~/constants/theme";
import { useWarehouseColumnCount } from "~/hooks/useWarehouseColumnCount";

/** Returns the column count of each row into which the three status counters wrap. */
function getCounterColumnCounts(windowWidth: number, fontScale: number): number[] {
  const rowWidth = windowWidth - 2 * spacing.lg;
  const fittingCount = (rowWidth + spacing.sm) / (MIN_COUNTER_WIDTH * fontScale + spacing.sm);
  if (fittingCount >= 3) return [3];
  return fittingCount >= 2 ? [2, 1] : [1, 1, 1];
}

/** Returns the shape of Home's counters, search button and warehouses at the current text size. */
export function useHomeSkeletonRows(): SkeletonRow[] {
  const { width, fontScale } = useWindowDimensions();
  // Each height is a fixed part, such as padding, plus the lines of text.
  const counterRows = getCounterColumnCounts(width, fontScale).map((columnCount) => ({
    height: 24 + 48 * fontScale,
    columnCount,
  }));
  const warehouseRow = { height: 84 + 58 * fontScale, columnCount: useWarehouseColumnCount() };
  return [...counterRows, { height: CONTROL_HEIGHT }, warehouseRow, warehouseRow];
}
