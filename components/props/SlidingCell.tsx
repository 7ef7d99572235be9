import { createContext, use, useLayoutEffect, useRef, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { Easing, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";

interface SlidingCellProps extends Omit<ViewProps, "style"> {
  index: number;
  style: { top: number };
}

const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

/** The list's `queryKey`. Under a new key a cell holds another row, which must not slide. */
export const QueryKeyContext = createContext("");
/** The row's vertical distance from its cell. The row applies it, so it needs one animated view. */
export const SlideOffsetContext = createContext<SharedValue<number> | null>(null);

/**
 * A FlashList cell whose row slides when one row before it is added or removed. A layout
 * transition would also animate the much longer jump of a recycled cell.
 */
export function SlidingCell({ index, ...viewProps }: SlidingCellProps): ReactElement {
  const { top } = viewProps.style;
  const queryKey = use(QueryKeyContext);
  const offset = useSharedValue(0);
  const previousPosition = useRef({ index, top, queryKey });

  useLayoutEffect(() => {
    const previous = previousPosition.current;
    previousPosition.current = { index, top, queryKey };
    if (Math.abs(index - previous.index) !== 1 || queryKey !== previous.queryKey) return;
    offset.set(previous.top - top);
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [index, offset, queryKey, top]);

  return (
    <SlideOffsetContext value={offset}>
      <View {...viewProps} />
    </SlideOffsetContext>
  );
}
