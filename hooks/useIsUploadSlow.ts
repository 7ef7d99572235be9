import { useEffect } from "react";
import { create } from "zustand";

import { useWaitingCount } from "~/hooks/useWaitingChanges";

/** An online edit is acknowledged sooner, so it never shows the banner and shifts the list. */
const SLOW_UPLOAD_MS = 2000;

// All screens share this, so that one which opens during an upload has its banner from the start.
const useSlowUploadStore = create(() => ({ hasDelayElapsed: false }));

/** Returns true once changes have been waiting for `SLOW_UPLOAD_MS` without interruption. */
export function useIsUploadSlow(): boolean {
  const hasWaitingChanges = useWaitingCount() > 0;

  useEffect(() => {
    if (!hasWaitingChanges) {
      useSlowUploadStore.setState({ hasDelayElapsed: false });
      return;
    }
    const timer = setTimeout(
      () => useSlowUploadStore.setState({ hasDelayElapsed: true }),
      SLOW_UPLOAD_MS,
    );
    return () => clearTimeout(timer);
  }, [hasWaitingChanges]);

  return useSlowUploadStore((state) => state.hasDelayElapsed) && hasWaitingChanges;
}
