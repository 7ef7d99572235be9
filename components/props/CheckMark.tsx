import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "~/components/common/Icon";
import { radius } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";

interface CheckMarkProps {
  /** Returning is a circle and selecting is a square, so that the two are never confused. */
  purpose: "return" | "select";
  isChecked: boolean;
  isOverPhoto?: boolean;
}

export const CheckMark = memo(function CheckMark({
  purpose,
  isChecked,
  isOverPhoto,
}: CheckMarkProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const isSelection = purpose === "select";

  return (
    <View
      style={[
        styles.mark,
        isSelection && styles.square,
        isOverPhoto && styles.overPhoto,
        isChecked && (isSelection ? styles.selected : styles.returned),
      ]}
    >
      {isChecked && (
        <Icon name="check" size={18} color={isSelection ? colors.onAccent : colors.background} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.onSurfaceVariant,
    borderRadius: radius.pill,
  },
  square: { borderRadius: 7 },
  overPhoto: { borderColor: colors.onMedia, backgroundColor: "rgba(15, 15, 17, 0.45)" },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  returned: { borderColor: colors.returned, backgroundColor: colors.returned },
}));
