import { useIsFocused } from "@react-navigation/native";

import { useBackHandler } from "~/hooks/useBackHandler";

/** Handles Android's back button only while no other screen covers the component's screen. */
export function useScreenBackHandler(onBack: () => void, isEnabled = true): void {
  useBackHandler(onBack, useIsFocused() && isEnabled);
}
