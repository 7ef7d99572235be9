import type { Role } from "~/types/entities";
import type { IconName } from "~/types/icons";

/** From the most to the least privileged. */
export const ROLES: readonly Role[] = ["admin", "manager", "member"];

export const ROLE_ICONS: Record<Role, IconName> = {
  admin: "shield-crown-outline",
  manager: "clipboard-account-outline",
  member: "account-outline",
};
