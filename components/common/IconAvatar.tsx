import type { ReactElement } from "react";

import { IconTile } from "~/components/common/IconTile";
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
  const color = WAREHOUSE_COLORS[parseInt(id.slice(-4), 16) % WAREHOUSE_COLORS.length]!;
  return <IconTile icon={icon} color={color} size={size} isRound={!isSquare} />;
}
