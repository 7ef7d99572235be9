import { useCallback, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FloatingButton } from "~/components/common/FloatingButton";
import { PropBrowser } from "~/components/props/PropBrowser";
import { DeletedWarehouseNotice } from "~/components/warehouses/DeletedWarehouseNotice";
import { EmptyTabNotice } from "~/components/warehouses/EmptyTabNotice";
import { StatusTabs } from "~/components/warehouses/StatusTabs";
import { WarehouseDetails } from "~/components/warehouses/WarehouseDetails";
import {
  useMembership,
  useProps,
  useWarehouse,
  useWarehouseCounts,
} from "~/hooks/useOpenProduction";
import { usePropSelection } from "~/hooks/usePropSelection";
import type { PropStatus } from "~/types/entities";
import type { ScreenProps } from "~/types/navigation";
import { canManageProduction } from "~/utils/permissions";
import { getTotalCount } from "~/utils/propCounts";

export function WarehouseScreen({ navigation, route }: ScreenProps<"Warehouse">): ReactElement {
  const { t } = useTranslation();
  const { warehouseId } = route.params;
  const warehouse = useWarehouse(warehouseId);
  const counts = useWarehouseCounts(warehouseId);
  const canManage = canManageProduction(useMembership());
  const allProps = useProps();
  const [status, setStatus] = useState<PropStatus>("pulled");
  const warehouseProps = useMemo(
    () => allProps.filter((prop) => prop.warehouseId === warehouseId),
    [allProps, warehouseId],
  );
  const props = useMemo(
    () => warehouseProps.filter((prop) => prop.status === status),
    [warehouseProps, status],
  );
  const selection = usePropSelection(props);
  const totalCount = getTotalCount(counts);
  const showCapture = useCallback(
    () => navigation.navigate("Capture", { warehouseId }),
    [navigation, warehouseId],
  );
  const { exitSelectMode } = selection;
  const selectTab = useCallback(
    (newStatus: PropStatus) => {
      exitSelectMode();
      setStatus(newStatus);
    },
    [exitSelectMode],
  );

  if (warehouseId !== null && !warehouse) return <DeletedWarehouseNotice />;

  function showNewDocument(): void {
    if (warehouseId !== null) return navigation.navigate("NewDocument", { warehouseId });
    navigation.navigate("NewDocument", { propIds: warehouseProps.map((prop) => prop.id) });
  }

  return (
    <PropBrowser
      scope="warehouse"
      title={warehouse?.name ?? t("common.unassigned")}
      subtitle={
        totalCount > 0
          ? t("common.returnedOfTotal", { returnedCount: counts.returned, totalCount })
          : undefined
      }
      props={props}
      queryKey={status}
      selection={selection}
      emptyState={<EmptyTabNotice status={status} counts={counts} />}
      menuActions={[
        {
          icon: "qrcode-scan",
          title: t("props.scanToReturn"),
          onPress: () => navigation.navigate("Scanner", { warehouseId }),
        },
        totalCount > 0 && {
          icon: "file-document-outline",
          title: t("props.createDocument"),
          onPress: showNewDocument,
        },
        canManage &&
          warehouseId !== null && {
            icon: "pencil-outline",
            title: t("warehouses.edit"),
            onPress: () => navigation.navigate("WarehouseForm", { warehouseId }),
          },
      ]}
      mainButton={<FloatingButton icon="camera" label={t("props.pull")} onPress={showCapture} />}
    >
      {warehouse && <WarehouseDetails warehouse={warehouse} />}
      <StatusTabs counts={counts} selectedStatus={status} onSelect={selectTab} />
    </PropBrowser>
  );
}
