import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Button } from "~/components/common/Button";
import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import { WarehouseIcon } from "~/components/common/WarehouseIcon";
import { radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";
import type { Warehouse } from "~/types/entities";
import { playHaptic } from "~/utils/haptics";
import { getWarehouseAppearance } from "~/utils/warehouseAppearance";

interface WarehouseCardsProps {
  warehouses: Warehouse[];
  /** Null is "Decide later". */
  selectedId: string | null | undefined;
  onSelect: (warehouseId: string | null) => void;
}

const COLLAPSED_WAREHOUSE_COUNT = 7;
/** Below this window width, divided by the font scale, two columns would cut most names short. */
const MIN_TWO_COLUMN_WIDTH = 340;

export function WarehouseCards({
  warehouses,
  selectedId,
  onSelect,
}: WarehouseCardsProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  const visibleWarehouses = warehouses.filter(
    ({ id }, index) => isExpanded || index < COLLAPSED_WAREHOUSE_COUNT || id === selectedId,
  );

  return (
    <>
      <View role="radiogroup" aria-label={t("propFields.warehouse.label")} style={styles.grid}>
        {[...visibleWarehouses, null].map((warehouse) => {
          const id = warehouse?.id ?? null;
          const name = warehouse?.name ?? t("capture.decideLater");
          const isSelected = id === selectedId;
          // The warehouse colours are too pale to mark a selection on the light theme.
          const markColor = dark ? getWarehouseAppearance(warehouse).color : colors.onSurface;
          return (
            <View key={String(id)} style={[styles.cell, hasTwoColumns && styles.halfCell]}>
              <TouchableRipple
                borderless
                role="radio"
                aria-label={name}
                aria-checked={isSelected}
                onPress={() => {
                  playHaptic("selection");
                  onSelect(id);
                }}
                style={[styles.card, isSelected && { borderColor: markColor }]}
              >
                <View style={styles.content}>
                  <WarehouseIcon warehouse={warehouse} size={40} />
                  <Text variant="labelLarge" numberOfLines={2} style={styles.name}>
                    {name}
                  </Text>
                </View>
              </TouchableRipple>
              {isSelected && (
                <View style={styles.checkMark}>
                  <Icon name="check-circle" size={20} color={markColor} />
                </View>
              )}
            </View>
          );
        })}
      </View>
      {visibleWarehouses.length < warehouses.length && (
        <Button
          variant="text"
          label={t("capture.allWarehouses", { total: warehouses.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "100%", padding: spacing.xs },
  halfCell: { width: "50%" },
  card: {
    flexGrow: 1,
    justifyContent: "center",
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  content: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  name: { flex: 1 },
  // On the card's corner, so that a selection leaves the name its full width.
  checkMark: {
    position: "absolute",
    top: -spacing.xs / 2,
    right: -spacing.xs / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
    pointerEvents: "none",
  },
}));
