import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "~/components/common/Button";
import { ErrorText } from "~/components/common/ErrorText";
import { Text } from "~/components/common/Text";
import { Sheet } from "~/components/popups/Sheet";
import { spacing } from "~/constants/theme";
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

  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="onSurfaceVariant" style={styles.message}>
        {message}
      </Text>
      <ErrorText message={confirmation.errorMessage} />
      <Button
        variant={isDestructive ? "destructive" : "primary"}
        label={confirmLabel}
        isLoading={confirmation.isPending}
        onPress={confirmation.run}
      />
      <Button variant="secondary" label={cancelLabel ?? t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});
