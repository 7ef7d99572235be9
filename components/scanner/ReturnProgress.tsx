import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View, useWindowDimensions } from "react-native";

import { Icon } from "~/components/common/Icon";
import { ProgressBar } from "~/components/common/ProgressBar";
import { Text } from "~/components/common/Text";
import { MIN_TOUCH_SIZE, spacing } from "~/constants/theme";
import { useAppTheme } from "~/hooks/useAppTheme";
import { useIsLargeText } from "~/hooks/useIsLargeText";
import type { StatusCounts } from "~/types/entities";
import { getTotalCount } from "~/utils/propCounts";

/** With less room than this beside the count, the warehouse moves to a line of its own. */
const MIN_WAREHOUSE_WIDTH = 120;

interface ReturnProgressProps {
  counts: StatusCounts;
  warehouseName: string;
  onChangeWarehouse: () => void;
}

export function ReturnProgress({
  counts,
  warehouseName,
  onChangeWarehouse,
}: ReturnProgressProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const flexBasis = MIN_WAREHOUSE_WIDTH * useWindowDimensions().fontScale;
  const isLargeText = useIsLargeText();
  const totalCount = getTotalCount(counts);

  return (
    <View>
      <View style={styles.header}>
        <Text variant="titleLarge">
          {t("common.returnedOfTotal", { returnedCount: counts.returned, totalCount })}
        </Text>
        <Pressable
          role="button"
          aria-label={t("scanner.returningToNamed", { name: warehouseName })}
          onPress={onChangeWarehouse}
          style={({ pressed }) => [
            styles.warehouse,
            { flexBasis },
            !isLargeText && styles.trailing,
            pressed && styles.pressed,
          ]}
        >
          <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1} style={styles.name}>
            {warehouseName}
          </Text>
          <Icon name="chevron-down" size={18} color={colors.onSurfaceVariant} />
        </Pressable>
      </View>
      <ProgressBar progress={counts.returned / Math.max(totalCount, 1)} color={colors.returned} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    marginTop: -spacing.sm,
  },
  warehouse: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    minHeight: MIN_TOUCH_SIZE,
  },
  trailing: { justifyContent: "flex-end" },
  name: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
});
