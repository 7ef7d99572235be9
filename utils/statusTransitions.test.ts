import { canChangeStatus } from "~/utils/statusTransitions";

it.each([
  ["pulled", "returned", true],
  ["pulled", "missing", true],
  ["missing", "pulled", true],
  ["missing", "returned", true],
  ["returned", "pulled", true],
  ["returned", "missing", false],
  ["pulled", "pulled", false],
] as const)("R1 allows %s to %s: %s", (from, to, expected) => {
  expect(canChangeStatus(from, to)).toBe(expected);
});
