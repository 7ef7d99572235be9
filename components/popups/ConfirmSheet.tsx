import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/common/Button";
import { ErrorText } from "~/components/common/ErrorText";
import { Text } from "~/components/common/Text";
import { Sheet } from "~/components/popups/Sheet";
import { useAsyncAction } from "~/hooks/useAsyncAction";

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet shows progress, then closes, or stays open with the error if this rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });

  const footer = (
    <>
      <ErrorText message={confirmation.errorMessage} />
      <Button
        variant={isDestructive ? "destructive" : "primary"}
        label={confirmLabel}
        isLoading={confirmation.isPending}
        onPress={confirmation.run}
      />
      <Button variant="secondary" label={cancelLabel ?? t("common.cancel")} onPress={onClose} />
    </>
  );

  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Text color="onSurfaceVariant">{message}</Text>
    </Sheet>
  );
}
