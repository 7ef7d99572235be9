import type { Prop, Warehouse } from "~/types/entities";
import { countDaysBetween } from "~/utils/calendarDate";

export type DueState = "overdue" | "soon" | "later";

const DUE_SOON_DAY_COUNT = 5;

/** Both arguments are calendar dates. A prop is overdue from the day after `dueDate`. */
export function getDueState(dueDate: string, today: string): DueState {
  const remainingDayCount = countDaysBetween(today, dueDate);
  if (remainingDayCount < 0) return "overdue";
  return remainingDayCount <= DUE_SOON_DAY_COUNT ? "soon" : "later";
}

/** Returns the prop's own due date, else its warehouse's. */
export function getEffectiveDueDate(
  prop: Pick<Prop, "dueDate">,
  warehouse: Pick<Warehouse, "dueDate"> | null | undefined,
): string | null {
  return prop.dueDate ?? warehouse?.dueDate ?? null;
}
