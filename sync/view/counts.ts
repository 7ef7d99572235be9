import { shallow } from "zustand/vanilla/shallow";

import { reuseIfEqual } from "~/sync/identity";
import type { Prop, StatusCounts } from "~/types/entities";
import type { ProductionView } from "~/types/sync";

export type Counts = Pick<ProductionView, "statusCounts" | "warehouseCounts">;

export const ZERO_COUNTS: StatusCounts = { pulled: 0, returned: 0, missing: 0 };

/** Returns the counts after `updates` are applied to `previousProps`. */
export function updateCounts(
  previous: Counts,
  previousProps: ReadonlyMap<string, Prop>,
  updates: ReadonlyMap<string, Prop | null>,
): Counts {
  const statusCounts = { ...previous.statusCounts };
  const changedCounts = new Map<string | null, StatusCounts>();

  function countProp(prop: Prop | null | undefined, increment: number): void {
    if (prop) {
      const { warehouseId, status } = prop;
      const counts = changedCounts.get(warehouseId) ?? {
        ...(previous.warehouseCounts.get(warehouseId) ?? ZERO_COUNTS),
      };
      changedCounts.set(warehouseId, counts);
      counts[status] += increment;
      statusCounts[status] += increment;
    }
  }
  updates.forEach((prop, id) => {
    countProp(previousProps.get(id), -1);
    countProp(prop, 1);
  });

  const warehouseCounts = new Map(previous.warehouseCounts);
  changedCounts.forEach((counts, id) => {
    if (counts.pulled + counts.returned + counts.missing === 0) {
      warehouseCounts.delete(id);
    } else {
      warehouseCounts.set(id, reuseIfEqual(warehouseCounts.get(id), counts));
    }
  });
  return {
    statusCounts: reuseIfEqual(previous.statusCounts, statusCounts),
    warehouseCounts: shallow(previous.warehouseCounts, warehouseCounts)
      ? previous.warehouseCounts
      : warehouseCounts,
  };
}
