import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Text } from "~/components/common/Text";
import { MIN_TOUCH_SIZE, radius, spacing } from "~/constants/theme";
import type { PropSelection } from "~/hooks/usePropSelection";
import type { Prop } from "~/types/entities";

interface SelectAllButtonProps {
  props: readonly Prop[];
  selection: PropSelection;
}

/** The app bar's action in select mode. */
export function SelectAllButton({ props, selection }: SelectAllButtonProps): ReactElement {
  const { t } = useTranslation();
  const areAllSelected =
    selection.selectedProps.length > 0 &&
    props.every((prop) => selection.selectedIds?.has(prop.id));

  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={() => (areAllSelected ? selection.clearSelection() : selection.selectProps(props))}
      style={styles.button}
    >
      <Text variant="labelLarge" color="onAccent" maxFontSizeMultiplier={1.3}>
        {t(areAllSelected ? "props.selection.deselectAll" : "props.selection.selectAll")}
      </Text>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
});
