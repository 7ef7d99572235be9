import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/common/Button";
import { EmptyState } from "~/components/common/EmptyState";
import { Notice } from "~/components/common/Notice";
import { Screen } from "~/components/common/Screen";
import { ScrollBody } from "~/components/common/ScrollBody";
import { Skeleton } from "~/components/common/Skeleton";
import { DetailsSection } from "~/components/settings/DetailsSection";
import { ExitSection } from "~/components/settings/ExitSection";
import { InviteSection } from "~/components/settings/InviteSection";
import { MemberSection } from "~/components/settings/MemberSection";
import { OwnRoleCard } from "~/components/settings/OwnRoleCard";
import { TagSection } from "~/components/settings/TagSection";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { useMembership, useProduction, useProductionLoadState } from "~/hooks/useOpenProduction";
import { useProductionId } from "~/hooks/useProductionId";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { useIsOnline } from "~/hooks/useWaitingChanges";
import { canManageProduction } from "~/utils/permissions";

const SKELETON_ROWS = [{ height: 80 }, { height: 220 }, { height: 160 }];

export function ProductionSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const production = useProduction();
  return (
    <Screen title={t("settings.title")} subtitle={production?.name}>
      <ScrollBody>
        <SettingsContent />
      </ScrollBody>
    </Screen>
  );
}

function SettingsContent(): ReactElement {
  const { t } = useTranslation();
  const productionId = useProductionId();
  const production = useProduction();
  const loadState = useProductionLoadState();
  const canManage = canManageProduction(useMembership());
  const isOnline = useIsOnline();
  const retry = useAsyncAction(() => getSyncEngine().pollProduction(productionId));

  if (loadState === "unavailable") {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t("common.productionUnavailable.title")}
        message={t("common.productionUnavailable.message")}
      >
        <Button label={t("common.retry")} isLoading={retry.isPending} onPress={retry.run} />
      </EmptyState>
    );
  }
  if (!production || loadState === "loading") return <Skeleton rows={SKELETON_ROWS} />;
  return (
    <>
      {!isOnline && (
        <Notice
          icon="cloud-off-outline"
          message={t(canManage ? "settings.offline" : "settings.offlineMember")}
        />
      )}
      <OwnRoleCard />
      <InviteSection production={production} />
      <MemberSection productionId={productionId} />
      <TagSection productionId={productionId} kind="decor" />
      <TagSection productionId={productionId} kind="actor" />
      <DetailsSection production={production} />
      <ExitSection production={production} />
    </>
  );
}
