import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Avatar } from "react-native-paper";

import { fixedColors, fontFamily, radius } from "~/constants/theme";
import { WAREHOUSE_COLORS } from "~/constants/warehouses";
import { getInitials } from "~/utils/initials";

interface InitialsAvatarProps {
  /** A UUID, which selects the colour, so that it is the same on every phone and after a rename. */
  id: string;
  name: string;
  size: number;
  /** People are round, and productions square. */
  isSquare?: boolean;
}

export function InitialsAvatar({
  id,
  name,
  size,
  isSquare = false,
}: InitialsAvatarProps): ReactElement {
  const backgroundColor = WAREHOUSE_COLORS[parseInt(id.slice(-4), 16) % WAREHOUSE_COLORS.length];
  return (
    <Avatar.Text
      aria-hidden
      size={size}
      label={getInitials(name)}
      color={fixedColors.onAccent}
      maxFontSizeMultiplier={1}
      labelStyle={[styles.label, { fontSize: size * 0.36 }]}
      style={[{ backgroundColor }, isSquare && styles.square]}
    />
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fontFamily.bold },
  square: { borderRadius: radius.control },
});
