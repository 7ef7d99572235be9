import { useRef, useState } from "react";

import { getErrorMessage } from "~/utils/errorMessages";

interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects, and does nothing while an earlier call is pending. */
  run: (...actionArguments: Arguments) => Promise<void>;
  isPending: boolean;
  errorMessage: string | null;
  clearError: () => void;
}

/** Tracks the progress and translated error of `action` for inline display. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
): AsyncAction<Arguments> {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // State is stale for a second tap in the same frame.
  const isPendingRef = useRef(false);

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await action(...actionArguments);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, errorMessage, clearError: () => setErrorMessage(null) };
}
