import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BOTTOM_ACTION_CLEARANCE } from "~/constants/theme";

/** Returns the distance from the bottom edge that clears the home bar and the bottom action. */
export function useBottomClearance(): number {
  return useSafeAreaInsets().bottom + BOTTOM_ACTION_CLEARANCE;
}
