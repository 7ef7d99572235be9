import { ROLES } from "~/constants/roles";
import type { Member } from "~/types/entities";

/** Returns `members` with `ownUserId` first, and the others by role and then by name. */
export function sortMembers(members: readonly Member[], ownUserId: string): Member[] {
  const getRank = ({ userId, role }: Member): number =>
    userId === ownUserId ? -1 : ROLES.indexOf(role);
  return [...members].sort(
    (first, second) =>
      getRank(first) - getRank(second) || first.displayName.localeCompare(second.displayName),
  );
}

export function isSoleAdmin(members: readonly Member[], userId: string): boolean {
  const admins = members.filter(({ role }) => role === "admin");
  return admins.length === 1 && admins[0]?.userId === userId;
}
