import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "~/components/popups/ConfirmSheet";

interface DiscardPhotosSheetProps {
  photoCount: number;
  onConfirm: () => unknown;
  onClose: () => void;
}

export function DiscardPhotosSheet({
  photoCount,
  ...handlers
}: DiscardPhotosSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      title={t("capture.discard.title", { count: photoCount })}
      message={t("capture.discard.message")}
      confirmLabel={t("common.discard")}
      cancelLabel={t("capture.discard.keep")}
      {...handlers}
    />
  );
}
