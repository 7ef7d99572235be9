import {
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import { SWIPE_DISTANCE, SwipeableView } from "~/components/props/SwipeableView";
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

/** Reveals "Mark missing" behind a swiped row. */
export function SwipeToMarkMissing({
  propId,
  isEnabled,
  isSwiped,
  actions: { setSwipedPropId, changeStatus },
  style,
  children,
}: SwipeToMarkMissingProps): ReactElement {
  const offset = useSharedValue(0);
  const propIdRef = useRef(propId);
  const handleSwipedChange = useCallback(
    (isNowSwiped: boolean) => setSwipedPropId(isNowSwiped ? propIdRef.current : null),
    [setSwipedPropId],
  );
  // A new tab or select mode changes this for every row, whose content is shown first.
  const isGestureEnabled = useDeferredValue(isEnabled);

  useLayoutEffect(() => {
    propIdRef.current = propId;
  }, [propId]);

  // The list recycles this component: another prop must never inherit the offset.
  useLayoutEffect(() => {
    if (!isSwiped) offset.set(0);
  }, [isSwiped, offset, propId]);

  return (
    <>
      {isSwiped && <MarkMissingButton onPress={() => changeStatus(propId, "missing")} />}
      <SwipeableView
        offset={offset}
        isEnabled={isGestureEnabled}
        isSwiped={isSwiped}
        onSwipedChange={handleSwipedChange}
        style={style}
      >
        {children}
      </SwipeableView>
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
        numberOfLines={2}
        adjustsFontSizeToFit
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
    width: SWIPE_DISTANCE,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    backgroundColor: fixedColors.destructive,
  },
  pressedButton: { opacity: 0.8 },
  label: { textAlign: "center" },
});
