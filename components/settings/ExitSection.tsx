import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "~/components/common/Card";
import { ListRow } from "~/components/common/ListRow";
import { DeleteProductionSheet } from "~/components/popups/DeleteProductionSheet";
import { LeaveProductionSheet } from "~/components/popups/LeaveProductionSheet";
import { useMembership } from "~/hooks/useOpenProduction";
import type { Production } from "~/types/entities";
import { canAdministerProduction } from "~/utils/permissions";

/** Offers leaving the production and, to an Admin, deleting it. */
export function ExitSection({ production }: { production: Production }): ReactElement {
  const { t } = useTranslation();
  const canDelete = canAdministerProduction(useMembership());
  const [openSheet, setOpenSheet] = useState<"leave" | "delete" | null>(null);
  const sheetProps = { production, onClose: () => setOpenSheet(null) };

  return (
    <>
      <Card>
        <ListRow
          isDestructive
          icon="logout"
          title={t("settings.leave.action")}
          onPress={() => setOpenSheet("leave")}
        />
        {canDelete && (
          <ListRow
            isDestructive
            icon="delete-outline"
            title={t("settings.deletion.action")}
            onPress={() => setOpenSheet("delete")}
          />
        )}
      </Card>
      {openSheet === "leave" && <LeaveProductionSheet {...sheetProps} />}
      {openSheet === "delete" && <DeleteProductionSheet {...sheetProps} />}
    </>
  );
}
