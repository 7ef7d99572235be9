import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/**
 * Has VoiceOver read each new `message`. TalkBack reads the live region that shows it: a `Text` with
 * `accessibilityLiveRegion`, since it ignores `aria-live`, or a `View` with `collapsable={false}`,
 * since view flattening would move its children out.
 */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
