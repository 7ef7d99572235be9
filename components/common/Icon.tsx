import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo, type ReactElement } from "react";

import type { IconName } from "~/types/icons";

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** A decorative icon, hidden from screen readers. */
export const Icon = memo(function Icon({ name, color, size = 24 }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} color={color} size={size} />;
});
