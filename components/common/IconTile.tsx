import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "~/components/common/Icon";
import { fixedColors } from "~/constants/theme";
import type { IconName } from "~/types/icons";

interface IconTileProps {
  icon: IconName;
  /** The fill, which must be light enough for a dark icon in both themes. */
  color: string;
  size: number;
  isRound?: boolean;
}

export function IconTile({ icon, color, size, isRound = false }: IconTileProps): ReactElement {
  const borderRadius = size * (isRound ? 0.5 : 0.28);
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: color }]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={fixedColors.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
