import { StackActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getErrorCode } from "~/api/errors";
import { ConfirmSheet } from "~/components/popups/ConfirmSheet";
import { useProductionId } from "~/hooks/useProductionId";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { showToast } from "~/hooks/useToastStore";
import type { Warehouse } from "~/types/entities";
import { getTotalCount } from "~/utils/propCounts";
import { truncateName } from "~/utils/truncateName";

interface DeleteWarehouseSheetProps {
  warehouse: Warehouse;
  onClose: () => void;
}

function getPropCount(warehouseId: string): number {
  const counts = getSyncEngine().store.getState().openProduction?.warehouseCounts.get(warehouseId);
  return counts ? getTotalCount(counts) : 0;
}

export function DeleteWarehouseSheet({
  warehouse: { id, name },
  onClose,
}: DeleteWarehouseSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const productionId = useProductionId();
  // Not live: the server must receive the count that the user has read.
  const [propCount, setPropCount] = useState(() => getPropCount(id));

  async function deleteWarehouse(): Promise<void> {
    try {
      await getSyncEngine().deleteWarehouse(productionId, id, propCount);
    } catch (error) {
      if (getErrorCode(error) === "prop_count_changed") {
        await getSyncEngine().pollProduction(productionId);
        setPropCount(getPropCount(id));
      }
      throw error;
    }
    navigation.dispatch(StackActions.popTo("Home"));
    showToast({ message: t("warehouses.delete.done", { name: truncateName(name) }) });
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t("warehouses.delete.title", { name: truncateName(name) })}
      message={
        propCount === 0
          ? t("warehouses.delete.messageWithoutProps")
          : t("warehouses.delete.message", { count: propCount })
      }
      confirmLabel={t("warehouses.delete.action")}
      onConfirm={deleteWarehouse}
      onClose={onClose}
    />
  );
}
