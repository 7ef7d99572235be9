import { useLayoutEffect, useRef, type ComponentProps, type ReactElement } from "react";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

interface SlidingCellProps extends Omit<ComponentProps<typeof Animated.View>, "style"> {
  index: number;
  style: { top: number };
}

const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

/**
 * A FlashList cell that slides when one row before it is added or removed. A layout transition
 * would also animate the much longer jump of a recycled cell.
 */
export function SlidingCell({ index, style, ...viewProps }: SlidingCellProps): ReactElement {
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const previousPosition = useRef({ index, top: style.top });

  useLayoutEffect(() => {
    const previous = previousPosition.current;
    previousPosition.current = { index, top: style.top };
    if (Math.abs(index - previous.index) !== 1) return;
    offset.set(previous.top - style.top);
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [index, offset, style.top]);

  return <Animated.View {...viewProps} style={[style, slideStyle]} />;
}
