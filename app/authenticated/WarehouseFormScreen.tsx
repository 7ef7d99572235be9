import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "~/components/common/EmptyState";
import { Screen } from "~/components/common/Screen";
import { ScrollBody } from "~/components/common/ScrollBody";
import { DeletedWarehouseNotice } from "~/components/warehouses/DeletedWarehouseNotice";
import { WarehouseForm } from "~/components/warehouses/WarehouseForm";
import { useMembership, useWarehouse } from "~/hooks/useOpenProduction";
import type { ScreenProps } from "~/types/navigation";
import { canManageProduction } from "~/utils/permissions";

export function WarehouseFormScreen({ route }: ScreenProps<"WarehouseForm">): ReactElement {
  const { t } = useTranslation();
  const warehouseId = route.params?.warehouseId ?? null;
  const warehouse = useWarehouse(warehouseId);
  const canManage = canManageProduction(useMembership());

  if (warehouseId !== null && !warehouse) return <DeletedWarehouseNotice />;
  return (
    <Screen leading="close" title={t(warehouse ? "warehouses.edit" : "warehouses.form.newTitle")}>
      {canManage ? (
        <WarehouseForm warehouse={warehouse} />
      ) : (
        <ScrollBody>
          <EmptyState
            icon="lock-outline"
            title={t("warehouses.notAllowed.title")}
            message={t("warehouses.notAllowed.message")}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
