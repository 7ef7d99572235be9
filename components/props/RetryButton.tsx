import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "~/components/common/IconButton";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { showErrorToast } from "~/hooks/useToastStore";

interface RetryButtonProps {
  propId: string;
  title: string;
  background?: "media";
}

/** Sends a prop's failed changes again. */
export function RetryButton({ propId, title, background }: RetryButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="refresh"
      label={t("props.retryNamed", { title })}
      background={background}
      onPress={() => void getSyncEngine().retryProp(propId).catch(showErrorToast)}
    />
  );
}
