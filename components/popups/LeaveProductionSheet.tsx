import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/common/Button";
import { Text } from "~/components/common/Text";
import { ConfirmSheet } from "~/components/popups/ConfirmSheet";
import { Sheet } from "~/components/popups/Sheet";
import { useMembers, useMembership } from "~/hooks/useOpenProduction";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { showToast } from "~/hooks/useToastStore";
import type { Production } from "~/types/entities";
import { isSoleAdmin } from "~/utils/members";

interface LeaveProductionSheetProps {
  production: Production;
  onClose: () => void;
}

export function LeaveProductionSheet({
  production: { id, name },
  onClose,
}: LeaveProductionSheetProps): ReactElement {
  const { t } = useTranslation();
  const members = useMembers();
  const { userId } = useMembership();

  async function leaveProduction(): Promise<void> {
    await getSyncEngine().leaveProduction(id);
    showToast({ message: t("settings.leave.done", { name }) });
  }

  if (isSoleAdmin(members, userId)) {
    return (
      <Sheet title={t("settings.leave.soleAdminTitle")} onClose={onClose}>
        <Text color="onSurfaceVariant">
          {t(members.length === 1 ? "settings.leave.soleMember" : "errors.last_admin")}
        </Text>
        <Button variant="secondary" label={t("settings.leave.acknowledge")} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      isDestructive
      title={t("settings.leave.title", { name })}
      message={t("settings.leave.message")}
      confirmLabel={t("settings.leave.action")}
      onConfirm={leaveProduction}
      onClose={onClose}
    />
  );
}
