import { createContext, memo, use, useId, type ReactElement, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { SlideOffsetContext } from "~/components/props/SlidingCell";

interface SwipeableViewProps {
  /** From 0, closed, to `-SWIPE_DISTANCE`, open. */
  offset: SharedValue<number>;
  isEnabled: boolean;
  isSwiped: boolean;
  onSwipedChange: (isSwiped: boolean) => void;
  style: StyleProp<ViewStyle>;
}

export const SWIPE_DISTANCE = 116;
const ACTIVATION_DISTANCE = 12;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_SECONDS = 0.1;
const SETTLE_TIMING = { duration: 160 };

const ContentContext = createContext<ReactNode>(null);

/**
 * Follows a swipe to the left. A swipe to the right stays free for going back.
 * `children` pass through a context, so that new content does not rebuild the gesture.
 */
export function SwipeableView({
  children,
  ...frameProps
}: SwipeableViewProps & { children: ReactNode }): ReactElement {
  return (
    <ContentContext value={children}>
      <GestureFrame {...frameProps} />
    </ContentContext>
  );
}

function Content(): ReactNode {
  return use(ContentContext);
}

const GestureFrame = memo(function GestureFrame({
  offset,
  isEnabled,
  isSwiped,
  onSwipedChange,
  style,
}: SwipeableViewProps): ReactElement {
  const testId = `swipe-${useId()}`;
  const slideOffset = use(SlideOffsetContext);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { translateY: slideOffset?.get() ?? 0 }],
  }));

  const panGesture = usePanGesture({
    testID: testId,
    enabled: isEnabled,
    activeOffsetX: isSwiped ? [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE] : -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      scheduleOnRN(onSwipedChange, true);
    },
    onUpdate: ({ changeX }) => {
      offset.set(clamp(offset.get() + changeX, -SWIPE_DISTANCE, 0));
    },
    onDeactivate: ({ velocityX }) => {
      const staysOpen = offset.get() + velocityX * FLICK_SECONDS < -SWIPE_DISTANCE / 2;
      // A scroll that was still decelerating may have closed the row since onActivate.
      if (staysOpen) scheduleOnRN(onSwipedChange, true);
      offset.set(
        withTiming(staysOpen ? -SWIPE_DISTANCE : 0, SETTLE_TIMING, (isFinished) => {
          if (isFinished && !staysOpen) scheduleOnRN(onSwipedChange, false);
        }),
      );
    },
  });

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View testID={testId} style={[style, offsetStyle]}>
        <Content />
      </Animated.View>
    </GestureDetector>
  );
});
