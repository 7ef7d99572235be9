import type { ReactNode } from "react";

import { useNextFrameValue } from "~/hooks/useNextFrameValue";

/** Mounts and updates `children` one frame late, so that the rest of an update is painted first. */
export function NextFrame({ children }: { children: ReactNode }): ReactNode {
  return useNextFrameValue(children, null);
}
