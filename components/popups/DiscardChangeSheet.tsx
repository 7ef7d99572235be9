import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "~/components/popups/ConfirmSheet";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { showToast } from "~/hooks/useToastStore";
import { useChangeTitle } from "~/hooks/useWaitingChanges";
import type { WaitingChange } from "~/types/sync";
import { isPhotoKind } from "~/utils/changeText";

interface DiscardChangeSheetProps {
  change: WaitingChange;
  onClose: () => void;
}

export function DiscardChangeSheet({ change, onClose }: DiscardChangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = useChangeTitle(change);
  const textKey = isPhotoKind(change.kind) ? "photo" : "change";

  async function discardChange(): Promise<void> {
    const isDiscarded = await getSyncEngine().discardChange(change.id);
    if (!isDiscarded) showToast({ message: t("outbox.discard.alreadySent") });
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t(`outbox.discard.${textKey}Title`)}
      message={t(`outbox.discard.${textKey}Message`, { title })}
      confirmLabel={t("common.discard")}
      onConfirm={discardChange}
      onClose={onClose}
    />
  );
}
