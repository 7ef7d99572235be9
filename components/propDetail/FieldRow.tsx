import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import { CONTROL_HEIGHT, spacing } from "~/constants/theme";
import { useAppTheme } from "~/hooks/useAppTheme";
import type { IconName } from "~/types/icons";

interface FieldRowProps {
  icon: IconName;
  label: string;
  /** An empty value shows "Add". */
  value: string | null | undefined;
  badge?: ReactNode;
  onPress: () => void;
}

export function FieldRow({ icon, label, value, badge, onPress }: FieldRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <TouchableRipple role="button" onPress={() => onPress()}>
      <View style={styles.row}>
        <View style={styles.part}>
          <Icon name={icon} size={20} color={colors.onSurfaceVariant} />
          <Text color="onSurfaceVariant" style={styles.label}>
            {label}
          </Text>
        </View>
        <View style={[styles.part, styles.valuePart]}>
          {badge}
          <Text variant="labelLarge" color={value ? "onSurface" : "link"} style={styles.value}>
            {value || t("common.add")}
          </Text>
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  // A value that does not fit beside its label wraps onto a line of its own.
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  part: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.md },
  valuePart: { marginLeft: "auto" },
  label: { flexShrink: 1 },
  value: { flexShrink: 1, textAlign: "right" },
});
