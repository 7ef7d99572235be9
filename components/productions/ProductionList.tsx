import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, ScrollView, StyleSheet } from "react-native";

import { Button } from "~/components/common/Button";
import { EmptyState } from "~/components/common/EmptyState";
import { Skeleton } from "~/components/common/Skeleton";
import { ProductionCard } from "~/components/productions/ProductionCard";
import { MAX_CONTENT_WIDTH, spacing } from "~/constants/theme";
import { useAppTheme } from "~/hooks/useAppTheme";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { useProductions } from "~/hooks/useProductions";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { showErrorToast } from "~/hooks/useToastStore";
import { useIsOnline } from "~/hooks/useWaitingChanges";

const SKELETON_ROWS = [{ height: 88 }, { height: 88 }, { height: 88 }];

interface ProductionListProps {
  onProductionPress: (productionId: string) => void;
}

/** Shows the stored list at once, and refreshes it on focus, on reconnecting and on a pull. */
export function ProductionList({ onProductionPress }: ProductionListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const productions = useProductions();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const refresh = useAsyncAction(() => getSyncEngine().refreshProductions());
  const pull = useAsyncAction(() => getSyncEngine().refreshProductions().catch(showErrorToast));
  const startRefresh = useEffectEvent(refresh.run);

  useEffect(() => {
    if (isFocused) void startRefresh();
  }, [isFocused, isOnline]);

  function renderContent(): ReactNode {
    if (productions?.length) {
      return productions.map((production) => (
        <ProductionCard
          key={production.id}
          production={production}
          onPress={() => onProductionPress(production.id)}
        />
      ));
    }
    if (productions) {
      return (
        <EmptyState
          icon="movie-open-outline"
          title={t("productions.empty.title")}
          message={t("productions.empty.message")}
        />
      );
    }
    if (refresh.errorMessage === null) return <Skeleton rows={SKELETON_ROWS} />;
    return (
      <EmptyState
        icon={isOnline ? "alert-circle-outline" : "cloud-off-outline"}
        title={t("productions.unavailable.title")}
        message={isOnline ? refresh.errorMessage : t("productions.unavailable.offline")}
      >
        {isOnline && <Button variant="secondary" label={t("common.retry")} onPress={refresh.run} />}
      </EmptyState>
    );
  }

  return (
    <ScrollView
      refreshControl={
        <RefreshControl
          refreshing={pull.isPending}
          onRefresh={pull.run}
          tintColor={colors.link}
          colors={[colors.link]}
          progressBackgroundColor={colors.surface}
        />
      }
      contentContainerStyle={styles.content}
    >
      {renderContent()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    padding: spacing.lg,
    gap: spacing.md,
  },
});
