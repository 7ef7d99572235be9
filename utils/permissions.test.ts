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

  it(`R3 manages warehouses, actors and decors: ${canManage}`, () => {
    expect(canManageProduction(membership)).toBe(canManage);
  });

  it("R3 changes roles only as an Admin", () => {
    expect(canAdministerProduction(membership)).toBe(role === "admin");
  });

  it("R3 deletes its own prop", () => {
    expect(canDeleteProp(membership, { createdBy: "me" })).toBe(true);
  });

  it(`R3 deletes a colleague's prop: ${canManage}`, () => {
    expect(canDeleteProp(membership, { createdBy: "colleague" })).toBe(canManage);
  });

  it("R4 deletes its own photo", () => {
    expect(canDeletePhoto(membership, { uploadedBy: "me" })).toBe(true);
  });

  it(`R4 deletes a former member's photo: ${canManage}`, () => {
    expect(canDeletePhoto(membership, { uploadedBy: null })).toBe(canManage);
  });
});
