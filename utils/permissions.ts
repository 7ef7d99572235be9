import type { Photo, Prop, Role } from "~/types/entities";

export interface Membership {
  userId: string;
  role: Role;
}

/** Covers warehouses, actors and decors, and deleting what other members created. */
export function canManageProduction({ role }: Pick<Membership, "role">): boolean {
  return role === "admin" || role === "manager";
}

/** Covers roles, removing members, the invite code, and renaming or deleting the production. */
export function canAdministerProduction({ role }: Membership): boolean {
  return role === "admin";
}

export function canDeleteProp(membership: Membership, prop: Pick<Prop, "createdBy">): boolean {
  return canManageProduction(membership) || prop.createdBy === membership.userId;
}

export function canDeletePhoto(membership: Membership, photo: Pick<Photo, "uploadedBy">): boolean {
  return canManageProduction(membership) || photo.uploadedBy === membership.userId;
}
