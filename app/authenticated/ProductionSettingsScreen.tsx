import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "~/components/common/Notice";
import { Screen } from "~/components/common/Screen";
import { ScrollBody } from "~/components/common/ScrollBody";
import { DetailsSection } from "~/components/settings/DetailsSection";
import { ExitSection } from "~/components/settings/ExitSection";
import { InviteSection } from "~/components/settings/InviteSection";
import { MemberSection } from "~/components/settings/MemberSection";
import { OwnRoleCard } from "~/components/settings/OwnRoleCard";
import { TagSection } from "~/components/settings/TagSection";
import { ProductionContent } from "~/components/warehouses/ProductionContent";
import { useMembership, useProduction } from "~/hooks/useOpenProduction";
import { useIsOnline } from "~/hooks/useWaitingChanges";
import { canManageProduction } from "~/utils/permissions";

const SKELETON_ROWS = [{ height: 80 }, { height: 200 }, { height: 100 }];

export function ProductionSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const production = useProduction();
  const canManage = canManageProduction(useMembership());
  const isOnline = useIsOnline();

  return (
    <Screen title={t("settings.title")} subtitle={production?.name}>
      <ProductionContent skeletonRows={SKELETON_ROWS}>
        {production && (
          <ScrollBody>
            {!isOnline && (
              <Notice
                icon="cloud-off-outline"
                message={t(canManage ? "settings.offline" : "settings.offlineMember")}
              />
            )}
            <OwnRoleCard />
            <InviteSection production={production} />
            <MemberSection productionId={production.id} />
            <TagSection productionId={production.id} kind="decor" />
            <TagSection productionId={production.id} kind="actor" />
            <DetailsSection production={production} />
            <ExitSection production={production} />
          </ScrollBody>
        )}
      </ProductionContent>
    </Screen>
  );
}
