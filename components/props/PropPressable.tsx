import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import type { PropItemProps } from "~/components/props/types";

interface PropPressableProps extends Omit<PropItemProps, "scope"> {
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
  label,
  style,
  children,
}: PropPressableProps): ReactElement {
  const { t } = useTranslation();
  const isSelecting = isSelected !== undefined;
  const gestureActions = useMemo(
    () => [
      { name: "longpress", label: t("props.selection.start") },
      ...(prop.status === "pulled" ? [{ name: "markMissing", label: t("props.markMissing") }] : []),
    ],
    [prop.status, t],
  );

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
