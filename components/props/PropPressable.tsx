import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import type { PropItemProps } from "~/components/props/types";
import type { PropSummary } from "~/hooks/usePropSummaries";

interface PropPressableProps extends Pick<PropItemProps, "prop" | "isSelected" | "actions"> {
  gestureActions: PropSummary["gestureActions"];
  /** For an item that holds no text of its own. */
  label?: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

// Keeps the pressed state from flashing at the start of a scroll or swipe.
const PRESS_DELAY_MS = 60;

/** Opens the prop, or toggles it in select mode. Screen readers get the gestures as actions. */
export function PropPressable({
  prop,
  isSelected,
  actions,
  gestureActions,
  label,
  style,
  children,
}: PropPressableProps): ReactElement {
  const isSelecting = isSelected !== undefined;

  return (
    <Pressable
      role={isSelecting ? "checkbox" : "button"}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityActions={isSelecting ? undefined : gestureActions}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === "markMissing"
          ? actions.changeStatus(prop.id, "missing")
          : actions.toggleSelection(prop.id)
      }
      unstable_pressDelay={PRESS_DELAY_MS}
      onPress={() => (isSelecting ? actions.toggleSelection(prop.id) : actions.openProp(prop.id))}
      onLongPress={() => actions.toggleSelection(prop.id)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
