import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Card } from "~/components/common/Card";
import { FloatingButton } from "~/components/common/FloatingButton";
import { IconButton } from "~/components/common/IconButton";
import { ListRow } from "~/components/common/ListRow";
import { Screen } from "~/components/common/Screen";
import { SyncBanner } from "~/components/outbox/SyncBanner";
import { SearchButton } from "~/components/search/SearchButton";
import { ProductionContent } from "~/components/warehouses/ProductionContent";
import { ProductionRefreshControl } from "~/components/warehouses/ProductionRefreshControl";
import { StatusCounters } from "~/components/warehouses/StatusCounters";
import { useHomeSkeletonRows } from "~/components/warehouses/useHomeSkeletonRows";
import { WarehouseSection } from "~/components/warehouses/WarehouseSection";
import { spacing } from "~/constants/theme";
import { useBottomClearance } from "~/hooks/useBottomClearance";
import { useIsLargeText } from "~/hooks/useIsLargeText";
import {
  useIsProductionEmpty,
  useProduction,
  useProductionLoadState,
} from "~/hooks/useOpenProduction";
import { useProductionId } from "~/hooks/useProductionId";
import { useProductions } from "~/hooks/useProductions";
import type { ScreenProps } from "~/types/navigation";

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactElement {
  const { t } = useTranslation();
  const bottomClearance = useBottomClearance();
  const skeletonRows = useHomeSkeletonRows();
  const productionId = useProductionId();
  const listedProduction = useProductions()?.find(({ id }) => id === productionId);
  const production = useProduction() ?? listedProduction;
  const isSyncing = useProductionLoadState() === "syncing";
  const isEmpty = useIsProductionEmpty();
  // At large text, three zeros would push the empty state's button off the screen.
  const hasCounters = !(useIsLargeText() && isEmpty);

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
      <ProductionContent isFullWidth skeletonRows={skeletonRows}>
        <ScrollView
          refreshControl={<ProductionRefreshControl />}
          contentContainerStyle={[styles.content, { paddingBottom: bottomClearance }]}
        >
          {hasCounters && (
            <StatusCounters onPress={(status) => navigation.navigate("Search", { status })} />
          )}
          {!isEmpty && <SearchButton onPress={() => navigation.navigate("Search")} />}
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
