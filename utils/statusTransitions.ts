import type { PropStatus } from "~/types/entities";

const NEXT_STATUSES: Record<PropStatus, PropStatus[]> = {
  pulled: ["returned", "missing"],
  missing: ["pulled", "returned"],
  returned: ["pulled"],
};

/** Returns false when `from` equals `to`. */
export function canChangeStatus(from: PropStatus, to: PropStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}
