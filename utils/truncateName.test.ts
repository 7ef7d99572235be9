import { truncateName } from "~/utils/truncateName";

it("keeps a name of 30 characters", () => {
  expect(truncateName("a".repeat(30))).toBe("a".repeat(30));
});

it("shortens a longer name to 30 characters with an ellipsis", () => {
  expect(truncateName("a".repeat(31))).toBe(`${"a".repeat(29)}…`);
});

it("removes a space before the ellipsis", () => {
  expect(truncateName(`${"a".repeat(28)} bcd`)).toBe(`${"a".repeat(28)}…`);
});

it("does not split a surrogate pair", () => {
  expect(truncateName("🎬".repeat(31))).toBe(`${"🎬".repeat(29)}…`);
});
