import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "~/components/common/Button";
import { EmptyState } from "~/components/common/EmptyState";
import { ScrollBody } from "~/components/common/ScrollBody";
import { Skeleton, type SkeletonRow } from "~/components/common/Skeleton";
import { MAX_CONTENT_WIDTH, spacing } from "~/constants/theme";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { useProductionLoadState } from "~/hooks/useOpenProduction";
import { useProductionId } from "~/hooks/useProductionId";
import { getSyncEngine } from "~/hooks/useSessionStore";

interface ProductionContentProps {
  skeletonRows: readonly SkeletonRow[];
  /** `children` fill a tablet's width, so the skeleton must too. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** Shows `children` once the open production has data, and its loading or error state until then. */
export function ProductionContent({
  skeletonRows,
  isFullWidth = false,
  children,
}: ProductionContentProps): ReactElement {
  const { t } = useTranslation();
  const productionId = useProductionId();
  const loadState = useProductionLoadState();
  const retry = useAsyncAction(() => getSyncEngine().pollProduction(productionId));

  if (loadState === "ready" || loadState === "syncing") return <>{children}</>;
  if (loadState === "unavailable") {
    return (
      <ScrollBody>
        <EmptyState
          icon="cloud-off-outline"
          title={t("common.productionUnavailable.title")}
          message={t("common.productionUnavailable.message")}
        >
          <Button label={t("common.retry")} isLoading={retry.isPending} onPress={retry.run} />
        </EmptyState>
      </ScrollBody>
    );
  }
  return (
    <View style={[styles.skeleton, !isFullWidth && styles.limitedWidth]}>
      <Skeleton rows={skeletonRows} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    width: "100%",
    alignSelf: "center",
    overflow: "hidden",
    padding: spacing.lg,
  },
  limitedWidth: { maxWidth: MAX_CONTENT_WIDTH },
});
