import { useWindowDimensions } from "react-native";

const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;

/** Returns whether illustrations must shrink, on a small phone or beside large text. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_FULL_SIZE_WINDOW_HEIGHT;
}
