import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "~/components/popups/ConfirmSheet";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { showToast } from "~/hooks/useToastStore";

interface RegenerateCodeSheetProps {
  productionId: string;
  /** Set when the sheet follows the removal of a member, who could rejoin with the current code. */
  removedMemberName?: string;
  onClose: () => void;
}

export function RegenerateCodeSheet({
  productionId,
  removedMemberName,
  onClose,
}: RegenerateCodeSheetProps): ReactElement {
  const { t } = useTranslation();

  async function regenerateCode(): Promise<void> {
    await getSyncEngine().regenerateInviteCode(productionId);
    showToast({ message: t("settings.regenerate.done") });
  }

  return (
    <ConfirmSheet
      title={t("settings.regenerate.title")}
      message={
        removedMemberName === undefined
          ? t("settings.regenerate.message")
          : t("settings.regenerate.afterRemoval", { name: removedMemberName })
      }
      confirmLabel={t("settings.regenerate.action")}
      cancelLabel={t("settings.regenerate.keep")}
      onConfirm={regenerateCode}
      onClose={onClose}
    />
  );
}
