import { buildMember } from "~/tests/factories";
import { isSoleAdmin, sortMembers } from "~/utils/members";

const admin = buildMember({ displayName: "Prop Master", role: "admin" });
const buyer = buildMember({ displayName: "Buyer" });
const driver = buildMember({ displayName: "Driver" });
const runner = buildMember({ displayName: "Runner" });

it("sorts the user first, then by role, then by name", () => {
  const members = sortMembers([driver, buyer, runner, admin], runner.userId);

  expect(members).toEqual([runner, admin, buyer, driver]);
});

it("finds the sole Admin", () => {
  expect(isSoleAdmin([admin, buyer], admin.userId)).toBe(true);
});

it("finds no sole Admin among two", () => {
  expect(isSoleAdmin([admin, buildMember({ role: "admin" })], admin.userId)).toBe(false);
});

it("does not report another member as the sole Admin", () => {
  expect(isSoleAdmin([admin, buyer], buyer.userId)).toBe(false);
});
