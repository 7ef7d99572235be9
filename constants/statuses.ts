import type { PropStatus } from "~/types/entities";

export const PROP_STATUSES: readonly PropStatus[] = ["pulled", "returned", "missing"];
