import { useWindowDimensions } from "react-native";

const MAX_REGULAR_FONT_SCALE = 1.15;

/** True once a line that fits a phone's width at the default text size may no longer fit. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
