import {
  canAdministerProduction,
  canDeletePhoto,
  canDeleteProp,
  canManageProduction,
} from "~/utils/permissions";

describe.each([
  { role: "admin", canManage: true },
  { role: "manager", canManage: true },
  { role: "member", canManage: false },
] as const)("role $role", ({ role, canManage }) => {
  const membership = { userId: "me", role };

  it(`manages warehouses, actors and decors: ${canManage}`, () => {
    expect(canManageProduction(membership)).toBe(canManage);
  });

  it("changes roles only as an Admin", () => {
    expect(canAdministerProduction(membership)).toBe(role === "admin");
  });

  it("deletes its own prop", () => {
    expect(canDeleteProp(membership, { createdBy: "me" })).toBe(true);
  });

  it(`deletes a colleague's prop: ${canManage}`, () => {
    expect(canDeleteProp(membership, { createdBy: "colleague" })).toBe(canManage);
  });

  it("deletes its own photo", () => {
    expect(canDeletePhoto(membership, { uploadedBy: "me" })).toBe(true);
  });

  it(`deletes a former member's photo: ${canManage}`, () => {
    expect(canDeletePhoto(membership, { uploadedBy: null })).toBe(canManage);
  });
});
