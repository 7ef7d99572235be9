import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import { CONTROL_HEIGHT, spacing } from "~/constants/theme";
import { useAppTheme } from "~/hooks/useAppTheme";
import type { IconName } from "~/types/icons";

interface SwitchRowProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ icon, label, isOn, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={20} color={colors.onSurfaceVariant} />
      <Text aria-hidden color="onSurfaceVariant" style={styles.label}>
        {label}
      </Text>
      <Switch
        // The native switch ignores `aria-label`.
        accessibilityLabel={label}
        color={colors.link}
        hitSlop={spacing.md}
        value={isOn}
        onValueChange={onChange}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  label: { flex: 1 },
  // On iOS the switch defaults to "flex-start", which overrides the row's alignment.
  switch: { alignSelf: "center" },
});
