import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/common/Button";
import { IconTile } from "~/components/common/IconTile";
import { WarehouseIcon } from "~/components/common/WarehouseIcon";
import { OptionSheet } from "~/components/popups/OptionSheet";
import { ReturnProgress } from "~/components/scanner/ReturnProgress";
import { fixedColors } from "~/constants/theme";
import {
  useStatusCounts,
  useWarehouse,
  useWarehouseCounts,
  useWarehouses,
} from "~/hooks/useOpenProduction";
import type { ScreenProps } from "~/types/navigation";

/** Null is the Unassigned section, and undefined is every warehouse. */
type ReturnTarget = string | null | undefined;

interface ReturnPanelProps {
  warehouseId: ReturnTarget;
  onChangeWarehouse: (warehouseId: ReturnTarget) => void;
  children: ReactNode;
}

/** Surrounds the last scan with the running count and the way to the props that are still out. */
export function ReturnPanel({
  warehouseId,
  onChangeWarehouse,
  children,
}: ReturnPanelProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<"Scanner">["navigation"]>();
  const [isChoosing, setIsChoosing] = useState(false);
  const warehouses = useWarehouses();
  const warehouseName = useWarehouse(warehouseId ?? null)?.name ?? t("common.unassigned");
  const warehouseCounts = useWarehouseCounts(warehouseId ?? null);
  const productionCounts = useStatusCounts();
  const isEveryWarehouse = warehouseId === undefined;
  const counts = isEveryWarehouse ? productionCounts : warehouseCounts;

  function showPulledProps(): void {
    if (warehouseId === undefined) navigation.popTo("Search", { status: "pulled" });
    else navigation.popTo("Warehouse", { warehouseId });
  }

  return (
    <>
      <ReturnProgress
        counts={counts}
        warehouseName={isEveryWarehouse ? t("scanner.allWarehouses") : warehouseName}
        onChangeWarehouse={() => setIsChoosing(true)}
      />
      {children}
      {counts.pulled > 0 ? (
        <Button
          variant="secondary"
          label={t("scanner.seeStillOut", { count: counts.pulled })}
          onPress={showPulledProps}
        />
      ) : (
        <Button label={t("common.done")} onPress={navigation.goBack} />
      )}
      {isChoosing && (
        <OptionSheet<ReturnTarget>
          title={t("scanner.returningTo")}
          options={[
            {
              value: undefined,
              title: t("scanner.allWarehouses"),
              leading: <IconTile icon="view-grid" color={fixedColors.accent} size={32} />,
            },
            ...warehouses.map((warehouse) => ({
              value: warehouse.id,
              title: warehouse.name,
              leading: <WarehouseIcon warehouse={warehouse} size={32} />,
            })),
          ]}
          selectedValue={warehouseId}
          onSelect={onChangeWarehouse}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
