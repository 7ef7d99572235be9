import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "~/components/popups/ConfirmSheet";
import { MessageSheet } from "~/components/popups/MessageSheet";
import { useMembers, useMembership } from "~/hooks/useOpenProduction";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { showToast } from "~/hooks/useToastStore";
import type { Production } from "~/types/entities";
import { isSoleAdmin } from "~/utils/members";
import { truncateName } from "~/utils/truncateName";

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
    showToast({ message: t("settings.leave.done", { name: truncateName(name) }) });
  }

  if (isSoleAdmin(members, userId)) {
    return (
      <MessageSheet
        title={t("settings.leave.soleAdminTitle")}
        message={t(members.length === 1 ? "settings.leave.soleMember" : "errors.last_admin")}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      isDestructive
      title={t("settings.leave.title", { name: truncateName(name) })}
      message={t("settings.leave.message")}
      confirmLabel={t("settings.leave.action")}
      onConfirm={leaveProduction}
      onClose={onClose}
    />
  );
}
