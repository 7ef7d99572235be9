import { renderHook } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { useHomeSkeletonRows } from "~/components/warehouses/useHomeSkeletonRows";

const ROW_COUNT_BELOW_COUNTERS = 3;

it.each([
  { width: 320, fontScale: 1, expectedColumnCounts: [3] },
  { width: 390, fontScale: 2, expectedColumnCounts: [2, 1] },
  { width: 320, fontScale: 2, expectedColumnCounts: [1, 1, 1] },
  { width: 820, fontScale: 2, expectedColumnCounts: [3] },
])(
  "wraps the counters as $expectedColumnCounts at width $width and font scale $fontScale",
  async ({ width, fontScale, expectedColumnCounts }) => {
    Dimensions.set({ window: { width, height: 844, scale: 1, fontScale } });

    const { result } = await renderHook(useHomeSkeletonRows);

    const counterRows = result.current.slice(0, -ROW_COUNT_BELOW_COUNTERS);
    expect(counterRows.map((row) => row.columnCount)).toEqual(expectedColumnCounts);
  },
);
