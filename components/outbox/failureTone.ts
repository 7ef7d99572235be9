import type { PillTone } from "~/components/common/Pill";
import type { Prop } from "~/types/entities";

/** Returns the tone of an unsent change: a warning while it is retried, and an error after that. */
export function getFailureTone(syncState: Prop["syncState"]): PillTone {
  return syncState === "failed" ? "missing" : "warning";
}
