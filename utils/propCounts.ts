import type { StatusCounts } from "~/types/entities";

export function getTotalCount({ pulled, returned, missing }: StatusCounts): number {
  return pulled + returned + missing;
}
