import { create } from "zustand";

/** Counts open sheets, so that screen readers can skip the screen behind them. */
export const useSheetStore = create(() => ({ openCount: 0 }));

/** Counts one sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useSheetStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
  return () => useSheetStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
}
