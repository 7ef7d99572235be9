import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/common/Button";
import { Text } from "~/components/common/Text";
import { Sheet } from "~/components/popups/Sheet";

interface MessageSheetProps {
  title: string;
  message: string;
  onClose: () => void;
}

/** Explains why an action is not possible. */
export function MessageSheet({ title, message, onClose }: MessageSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      footer={<Button variant="secondary" label={t("common.acknowledge")} onPress={onClose} />}
      onClose={onClose}
    >
      <Text color="onSurfaceVariant">{message}</Text>
    </Sheet>
  );
}
