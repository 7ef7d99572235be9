import type { ReactElement } from "react";
import { Pressable, type StyleProp, type ViewStyle } from "react-native";

import { CheckMark } from "~/components/props/CheckMark";
import type { PropItemProps } from "~/components/props/types";
import { useIsPropReturned } from "~/hooks/useOpenProduction";

interface ReturnCheckboxProps extends Pick<PropItemProps, "prop" | "actions"> {
  label: string;
  isOverPhoto?: boolean;
  /** Sets the touch area. */
  style: StyleProp<ViewStyle>;
}

/** Returns the prop, or pulls a returned one again. */
export function ReturnCheckbox({
  prop,
  actions,
  label,
  isOverPhoto,
  style,
}: ReturnCheckboxProps): ReactElement {
  // The list is a frame behind, so the mark fills before its row leaves.
  const isReturned = useIsPropReturned(prop.id);

  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isReturned}
      onPress={() => actions.changeStatus(prop.id, isReturned ? "pulled" : "returned")}
      style={style}
    >
      {({ pressed }) => (
        <CheckMark purpose="return" isChecked={isReturned !== pressed} isOverPhoto={isOverPhoto} />
      )}
    </Pressable>
  );
}
