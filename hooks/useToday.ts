import { useSyncExternalStore } from "react";

import { toCalendarDate } from "~/utils/calendarDate";

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, CHECK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Returns the phone's calendar date, and renders again when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(new Date()));
}
