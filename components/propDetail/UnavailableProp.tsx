import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/common/Button";
import { EmptyState } from "~/components/common/EmptyState";
import { Screen } from "~/components/common/Screen";
import { ScrollBody } from "~/components/common/ScrollBody";
import { Skeleton } from "~/components/common/Skeleton";
import { useProductionLoadState } from "~/hooks/useOpenProduction";

const SKELETON_ROWS = [{ height: 280 }, { height: 52 }, { height: 208 }];

/** Stands in for a prop that was deleted, or that a link opened before the production has loaded. */
export function UnavailableProp(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const loadState = useProductionLoadState();
  const textKey =
    loadState === "unavailable" ? "common.productionUnavailable" : "propDetail.deleted";

  return (
    <Screen title={t("propDetail.title")}>
      <ScrollBody>
        {loadState === "loading" || loadState === "syncing" ? (
          <Skeleton rows={SKELETON_ROWS} />
        ) : (
          <EmptyState
            icon="package-variant-closed-remove"
            title={t(`${textKey}.title`)}
            message={t(`${textKey}.message`)}
          >
            <Button
              variant="secondary"
              label={t("propDetail.deleted.goBack")}
              onPress={navigation.goBack}
            />
          </EmptyState>
        )}
      </ScrollBody>
    </Screen>
  );
}
