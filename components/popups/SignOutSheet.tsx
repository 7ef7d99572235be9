import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "~/components/popups/ConfirmSheet";
import { useSessionStore } from "~/hooks/useSessionStore";
import { useWaitingChanges } from "~/hooks/useWaitingChanges";

/** Always asks, because signing out removes the offline copy and signing in needs a connection. */
export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSessionStore((state) => state.signOut);
  const unsentCount = useWaitingChanges().length;

  return (
    <ConfirmSheet
      isDestructive={unsentCount > 0}
      title={t("account.signOut.title")}
      message={
        unsentCount > 0
          ? t("account.signOut.unsentWarning", { count: unsentCount })
          : t("account.signOut.message")
      }
      confirmLabel={t("account.signOut.action")}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
