import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Card } from "~/components/common/Card";
import { FloatingButton } from "~/components/common/FloatingButton";
import { IconButton } from "~/components/common/IconButton";
import { ListRow } from "~/components/common/ListRow";
import { Screen } from "~/components/common/Screen";
import type { SkeletonRow } from "~/components/common/Skeleton";
import { SyncBanner } from "~/components/outbox/SyncBanner";
import { SearchButton } from "~/components/search/SearchButton";
import { ProductionContent } from "~/components/warehouses/ProductionContent";
import { ProductionRefreshControl } from "~/components/warehouses/ProductionRefreshControl";
import { StatusCounters } from "~/components/warehouses/StatusCounters";
import { WarehouseSection } from "~/components/warehouses/WarehouseSection";
import { spacing } from "~/constants/theme";
import { useBottomClearance } from "~/hooks/useBottomClearance";
import { useProduction, useProductionLoadState } from "~/hooks/useOpenProduction";
import { useProductionId } from "~/hooks/useProductionId";
import { useProductions } from "~/hooks/useProductions";
import { useWarehouseColumnCount } from "~/hooks/useWarehouseColumnCount";
import type { ScreenProps } from "~/types/navigation";

function getSkeletonRows(warehouseColumnCount: number): SkeletonRow[] {
  const warehouseRow = { height: 142, columnCount: warehouseColumnCount };
  return [{ height: 72, columnCount: 3 }, { height: 52 }, warehouseRow, warehouseRow];
}

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactElement {
  const { t } = useTranslation();
  const bottomClearance = useBottomClearance();
  const warehouseColumnCount = useWarehouseColumnCount();
  const productionId = useProductionId();
  const listedProduction = useProductions()?.find(({ id }) => id === productionId);
  const production = useProduction() ?? listedProduction;
  const isSyncing = useProductionLoadState() === "syncing";

  const actions = (
    <>
      <IconButton
        background="accent"
        icon="qrcode-scan"
        label={t("warehouses.home.scan")}
        onPress={() => navigation.navigate("Scanner")}
      />
      <IconButton
        background="accent"
        icon="cog-outline"
        label={t("warehouses.home.settings")}
        onPress={() => navigation.navigate("ProductionSettings")}
      />
    </>
  );

  return (
    <Screen
      title={production?.name ?? t("common.appName")}
      subtitle={isSyncing ? t("warehouses.home.syncing") : undefined}
      actions={actions}
    >
      <SyncBanner />
      <ProductionContent isFullWidth skeletonRows={getSkeletonRows(warehouseColumnCount)}>
        <ScrollView
          refreshControl={<ProductionRefreshControl />}
          contentContainerStyle={[styles.content, { paddingBottom: bottomClearance }]}
        >
          <StatusCounters onPress={(status) => navigation.navigate("Search", { status })} />
          <SearchButton onPress={() => navigation.navigate("Search")} />
          <WarehouseSection />
          <Card>
            <ListRow
              hasChevron
              icon="file-document-outline"
              title={t("warehouses.home.documents")}
              description={t("warehouses.home.documentsHelp")}
              onPress={() => navigation.navigate("Documents")}
            />
          </Card>
        </ScrollView>
        <FloatingButton
          icon="camera"
          label={t("props.pull")}
          onPress={() => navigation.navigate("Capture")}
        />
      </ProductionContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
