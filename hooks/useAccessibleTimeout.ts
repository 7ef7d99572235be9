import { useEffect, useState } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Calls `onTimeout` after `minDelayMs`, or after Android's "Time to take action" if that is longer. */
export function useAccessibleTimeout(onTimeout: () => void, minDelayMs: number): void {
  const [delayMs, setDelayMs] = useState(minDelayMs);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    void AccessibilityInfo.getRecommendedTimeoutMillis(minDelayMs).then((recommendedMs) => {
      if (recommendedMs > minDelayMs) setDelayMs(recommendedMs);
    });
  }, [minDelayMs]);

  useEffect(() => {
    const timer = setTimeout(onTimeout, delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, onTimeout]);
}
