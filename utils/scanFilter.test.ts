import { RESCAN_DELAY_MS, ScanFilter } from "~/utils/scanFilter";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("accepts a label that stays in view only once", () => {
  const filter = new ScanFilter();

  const results = Array.from({ length: 20 }, () => {
    jest.advanceTimersByTime(RESCAN_DELAY_MS / 2);
    return filter.accept("a");
  });

  expect(results.filter(Boolean)).toHaveLength(1);
});

it("accepts each of two labels that are in view together once", () => {
  const filter = new ScanFilter();

  const results = ["a", "b", "a", "b"].map((code) => filter.accept(code));

  expect(results).toEqual([true, true, false, false]);
});

it("accepts a label again after it has left the view", () => {
  const filter = new ScanFilter();
  filter.accept("a");

  jest.advanceTimersByTime(RESCAN_DELAY_MS + 1);

  expect(filter.accept("a")).toBe(true);
});
