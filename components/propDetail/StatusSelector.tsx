import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl, type Segment } from "~/components/common/SegmentedControl";
import { PROP_STATUSES } from "~/constants/statuses";
import type { PropStatus } from "~/types/entities";
import { canChangeStatus } from "~/utils/statusTransitions";

interface StatusSelectorProps {
  status: PropStatus;
  onChange: (status: PropStatus) => void;
}

export function StatusSelector({ status, onChange }: StatusSelectorProps): ReactElement {
  const { t } = useTranslation();
  const segments = PROP_STATUSES.map((value): Segment<PropStatus> => ({
    value,
    label: t(`common.status.${value}`),
    isDisabled: value !== status && !canChangeStatus(status, value),
    hasDot: true,
    selectedColors: { content: value, fill: `${value}Container` },
  }));

  return (
    <SegmentedControl
      label={t("propDetail.status")}
      segments={segments}
      value={status}
      onChange={onChange}
    />
  );
}
