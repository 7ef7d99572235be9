import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { DuePill } from "~/components/common/DuePill";
import { ProgressBar } from "~/components/common/ProgressBar";
import { Text } from "~/components/common/Text";
import { WarehouseIcon } from "~/components/common/WarehouseIcon";
import { radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import type { StatusCounts, WarehouseFields } from "~/types/entities";
import { getTotalCount } from "~/utils/propCounts";
import { getWarehouseAppearance } from "~/utils/warehouseAppearance";

interface WarehouseCardProps {
  /** Null for the Unassigned section. */
  warehouse: Pick<WarehouseFields, "name" | "colorIndex" | "iconIndex"> | null;
  counts: StatusCounts;
  dueDate: string | null;
}

/** Below this window width, the longest due pill fits only beside a smaller icon. */
const MIN_LARGE_ICON_WIDTH = 360;

export const WarehouseCard = memo(function WarehouseCard({
  warehouse,
  counts,
  dueDate,
}: WarehouseCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const iconSize = useWindowDimensions().width < MIN_LARGE_ICON_WIDTH ? 32 : 40;
  const totalCount = getTotalCount(counts);

  return (
    <View style={styles.card}>
      <View style={styles.texts}>
        <Text variant={warehouse ? "titleSmall" : "labelMedium"} numberOfLines={warehouse ? 2 : 3}>
          {warehouse?.name ?? t("warehouses.unassigned")}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
          {t("common.propCount", { count: totalCount })}
        </Text>
        {warehouse && (
          <View style={styles.progress}>
            <View style={styles.progressBar}>
              <ProgressBar
                progress={totalCount === 0 ? 0 : counts.returned / totalCount}
                color={getWarehouseAppearance(warehouse).color}
              />
            </View>
            <Text variant="labelSmall" color="onSurfaceVariant">
              {t("warehouses.returnedCount", { returnedCount: counts.returned })}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.header}>
        <WarehouseIcon warehouse={warehouse} size={iconSize} />
        <DuePill dueDate={dueDate} />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    // The texts come first in the tree, so that a screen reader says the name first.
    flexDirection: "column-reverse",
    justifyContent: "space-between",
    gap: spacing.lg,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  // The height of a name, a count and a progress line, which the Unassigned card matches.
  texts: { minHeight: 58 },
  progress: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginTop: spacing.xs },
  progressBar: { flex: 1 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
}));
