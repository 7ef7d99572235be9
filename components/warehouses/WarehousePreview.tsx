import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { WarehouseCard } from "~/components/warehouses/WarehouseCard";
import { useWarehouseCounts } from "~/hooks/useOpenProduction";
import type { WarehouseFields } from "~/types/entities";

interface WarehousePreviewProps {
  control: Control<WarehouseFields>;
  /** Undefined for a warehouse that is not saved yet. */
  warehouseId: string | undefined;
}

const EMPTY_COUNTS = { pulled: 0, returned: 0, missing: 0 };

/** Shows the form's values as Home's card. */
export function WarehousePreview({ control, warehouseId }: WarehousePreviewProps): ReactElement {
  const { t } = useTranslation();
  const counts = useWarehouseCounts(warehouseId ?? null);
  const [name, colorIndex, iconIndex, dueDate] = useWatch({
    control,
    name: ["name", "colorIndex", "iconIndex", "dueDate"],
  });

  return (
    <View aria-hidden style={styles.preview}>
      <WarehouseCard
        warehouse={{ name: name.trim() || t("warehouses.form.previewName"), colorIndex, iconIndex }}
        counts={warehouseId ? counts : EMPTY_COUNTS}
        dueDate={dueDate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { width: 184, alignSelf: "center" },
});
