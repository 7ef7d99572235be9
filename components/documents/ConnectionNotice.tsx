import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "~/components/common/Notice";
import { useProductionId } from "~/hooks/useProductionId";
import { useIsOnline, useWaitingCount } from "~/hooks/useWaitingChanges";

/** Says when the server cannot be asked for a document, or would make it from older data. */
export function ConnectionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const count = useWaitingCount(useProductionId());

  if (!isOnline) return <Notice icon="cloud-off-outline" message={t("documents.offline")} />;
  if (count === 0) return null;
  return <Notice icon="cloud-upload-outline" message={t("documents.changesWaiting", { count })} />;
}
