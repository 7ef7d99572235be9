import type { Prop, Warehouse } from "~/types/entities";
import { getDueState } from "~/utils/dueDates";
import { getOpenDueDate, indexWarehouses } from "~/utils/openDueDates";

export const FILTER_FIELDS = ["status", "warehouseId", "decorId", "actorId"] as const;
export type FilterField = (typeof FILTER_FIELDS)[number];

/** An undefined field is not filtered. A null id keeps the props that have no such link. */
export interface PropFilters extends Partial<Pick<Prop, FilterField>> {
  isOverdue?: boolean;
  isDamaged?: boolean;
}

export function hasActiveFilter(filters: PropFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined && value !== false);
}

/** `today` is a calendar date. */
export function filterProps(
  props: readonly Prop[],
  filters: PropFilters,
  warehouses: readonly Warehouse[],
  today: string,
): readonly Prop[] {
  if (!hasActiveFilter(filters)) return props;
  const activeFields = FILTER_FIELDS.filter((field) => filters[field] !== undefined);
  const warehousesById = indexWarehouses(warehouses);

  function isOverdue(prop: Prop): boolean {
    const dueDate = getOpenDueDate(prop, warehousesById.get(prop.warehouseId));
    return dueDate !== null && getDueState(dueDate, today) === "overdue";
  }

  return props.filter(
    (prop) =>
      activeFields.every((field) => prop[field] === filters[field]) &&
      (!filters.isDamaged || prop.isDamaged) &&
      (!filters.isOverdue || isOverdue(prop)),
  );
}
