import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "~/components/common/Icon";
import { fixedColors, radius } from "~/constants/theme";
import { WAREHOUSE_COLORS } from "~/constants/warehouses";
import type { IconName } from "~/types/icons";

interface IconAvatarProps {
  /** A UUID, which selects the colour, so that it is the same on every phone and after a rename. */
  id: string;
  icon: IconName;
  size: number;
  /** People are round, and productions square. */
  isSquare?: boolean;
}

export function IconAvatar({ id, icon, size, isSquare = false }: IconAvatarProps): ReactElement {
  const backgroundColor = WAREHOUSE_COLORS[parseInt(id.slice(-4), 16) % WAREHOUSE_COLORS.length];
  return (
    <View
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor },
        isSquare && styles.square,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={fixedColors.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  square: { borderRadius: radius.control },
});
