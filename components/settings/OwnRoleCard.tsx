import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "~/components/common/Card";
import { ListRow } from "~/components/common/ListRow";
import { ROLE_ICONS } from "~/constants/roles";
import { useMembership } from "~/hooks/useOpenProduction";

export function OwnRoleCard(): ReactElement {
  const { t } = useTranslation();
  const { role } = useMembership();
  return (
    <Card>
      <ListRow
        icon={ROLE_ICONS[role]}
        title={t("settings.ownRole", { role: t(`common.role.${role}`) })}
        description={t(`settings.roleHelp.${role}`)}
      />
    </Card>
  );
}
