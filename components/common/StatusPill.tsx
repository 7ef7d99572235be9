import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Pill } from "~/components/common/Pill";
import type { PropStatus } from "~/types/entities";

export const StatusPill = memo(function StatusPill({
  status,
}: {
  status: PropStatus;
}): ReactElement {
  const { t } = useTranslation();
  return <Pill hasDot tone={status} label={t(`common.status.${status}`)} />;
});
