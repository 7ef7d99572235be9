import type { ReactElement } from "react";
import { Pressable, type StyleProp, type ViewStyle } from "react-native";

import { CheckMark } from "~/components/props/CheckMark";
import type { PropItemProps } from "~/components/props/types";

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
  const isReturned = prop.status === "returned";

  return (
    <Pressable
      testID={prop.id}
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
