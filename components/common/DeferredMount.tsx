import { useDeferredValue, type ReactNode } from "react";

/** Mounts `children` in a low-priority render, so that the rest of the screen is painted first. */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
