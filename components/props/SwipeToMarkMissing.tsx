import { useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import type { PropItemActions } from "~/components/props/types";
import { fixedColors, spacing } from "~/constants/theme";

interface SwipeToMarkMissingProps {
  propId: string;
  isEnabled: boolean;
  /** True from the start of a swipe until the row closes. The list allows one such row. */
  isSwiped: boolean;
  actions: PropItemActions;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const ACTION_WIDTH = 116;
const ACTIVATION_DISTANCE = 12;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_SECONDS = 0.1;
const SETTLE_TIMING = { duration: 160 };

/** Reveals "Mark missing" on a swipe to the left. A swipe to the right stays free for going back. */
export function SwipeToMarkMissing({
  propId,
  isEnabled,
  isSwiped,
  actions: { setSwipedPropId, changeStatus },
  style,
  children,
}: SwipeToMarkMissingProps): ReactElement {
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const panGesture = usePanGesture({
    testID: `swipe-${propId}`,
    enabled: isEnabled,
    activeOffsetX: isSwiped ? [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE] : -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      scheduleOnRN(setSwipedPropId, propId);
    },
    onUpdate: ({ changeX }) => {
      offset.set(clamp(offset.get() + changeX, -ACTION_WIDTH, 0));
    },
    onDeactivate: ({ velocityX }) => {
      const staysOpen = offset.get() + velocityX * FLICK_SECONDS < -ACTION_WIDTH / 2;
      // A scroll that was still decelerating may have cleared the id since onActivate.
      if (staysOpen) scheduleOnRN(setSwipedPropId, propId);
      offset.set(
        withTiming(staysOpen ? -ACTION_WIDTH : 0, SETTLE_TIMING, (isFinished) => {
          if (isFinished && !staysOpen) scheduleOnRN(setSwipedPropId, null);
        }),
      );
    },
  });

  // The list recycles this component: another prop must never inherit the offset.
  useLayoutEffect(() => {
    if (!isSwiped) offset.set(0);
  }, [isSwiped, offset, propId]);

  return (
    <>
      {isSwiped && <MarkMissingButton onPress={() => changeStatus(propId, "missing")} />}
      <GestureDetector gesture={panGesture}>
        <Animated.View testID="swipe-row" style={[style, slideStyle]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </>
  );
}

function MarkMissingButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t("props.markMissing")}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
    >
      <Icon name="help-circle-outline" color={fixedColors.onDestructive} />
      <Text
        variant="labelMedium"
        color="onDestructive"
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {t("props.markMissing")}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTION_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    backgroundColor: fixedColors.destructive,
  },
  pressedButton: { opacity: 0.8 },
  label: { textAlign: "center" },
});
