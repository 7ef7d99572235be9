import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "~/components/common/Icon";
import { fixedColors } from "~/constants/theme";
import { getWarehouseAppearance, type WarehouseIndexes } from "~/utils/warehouseAppearance";

interface WarehouseIconProps {
  /** Null for the Unassigned section. */
  warehouse: WarehouseIndexes | null;
  size?: number;
}

export function WarehouseIcon({ warehouse, size = 44 }: WarehouseIconProps): ReactElement {
  const { color, icon } = getWarehouseAppearance(warehouse);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor: color },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={fixedColors.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
