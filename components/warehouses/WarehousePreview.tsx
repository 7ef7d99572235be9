import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { WarehouseCard } from "~/components/warehouses/WarehouseCard";
import { useWarehouseCounts } from "~/hooks/useOpenProduction";
import { ZERO_COUNTS } from "~/sync/view/counts";
import type { WarehouseFields } from "~/types/entities";

interface WarehousePreviewProps {
  control: Control<WarehouseFields>;
  /** Undefined for a warehouse that is not saved yet. */
  warehouseId: string | undefined;
}

const CARD_WIDTH = 184;

/** Shows the form's values as Home's card. */
export function WarehousePreview({ control, warehouseId }: WarehousePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const counts = useWarehouseCounts(warehouseId ?? null);
  const [name, colorIndex, iconIndex, dueDate] = useWatch({
    control,
    name: ["name", "colorIndex", "iconIndex", "dueDate"],
  });

  return (
    <View aria-hidden style={[styles.preview, { width: CARD_WIDTH * fontScale }]}>
      <WarehouseCard
        warehouse={{ name: name.trim() || t("warehouses.form.previewName"), colorIndex, iconIndex }}
        counts={warehouseId ? counts : ZERO_COUNTS}
        dueDate={dueDate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { maxWidth: "100%", alignSelf: "center" },
});
