import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "~/components/common/EmptyState";
import type { PropStatus, StatusCounts } from "~/types/entities";

interface EmptyTabNoticeProps {
  status: PropStatus;
  counts: StatusCounts;
}

const ICONS = {
  noProps: "camera-outline",
  allBack: "check-all",
  pulled: "clipboard-check-outline",
  missing: "shield-check-outline",
  returned: "archive-outline",
} as const;

function getReason({ status, counts }: EmptyTabNoticeProps): keyof typeof ICONS {
  if (status !== "pulled" || counts.missing > 0) return status;
  return counts.returned > 0 ? "allBack" : "noProps";
}

export function EmptyTabNotice(tab: EmptyTabNoticeProps): ReactElement {
  const { t } = useTranslation();
  const reason = getReason(tab);
  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t(`props.empty.${reason}.title`)}
      message={t(`props.empty.${reason}.message`)}
    />
  );
}
