import { getTileColumnCount } from "~/utils/tileColumns";

it.each([
  { windowWidth: 320, fontScale: 1, expected: 2 },
  { windowWidth: 390, fontScale: 1, expected: 3 },
  { windowWidth: 820, fontScale: 1, expected: 5 },
  { windowWidth: 390, fontScale: 2, expected: 2 },
])(
  "uses $expected columns at $windowWidth points and font scale $fontScale",
  ({ windowWidth, fontScale, expected }) => {
    expect(getTileColumnCount(windowWidth, fontScale)).toBe(expected);
  },
);
