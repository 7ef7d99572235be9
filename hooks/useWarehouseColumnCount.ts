import { useWindowDimensions } from "react-native";

const PREFERRED_CARD_WIDTH = 190;

export function useWarehouseColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(1, Math.round(width / (PREFERRED_CARD_WIDTH * fontScale)));
}
