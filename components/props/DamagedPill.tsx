import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Pill } from "~/components/common/Pill";

export const DamagedPill = memo(function DamagedPill(): ReactElement {
  const { t } = useTranslation();
  return <Pill tone="warning" label={t("props.damaged")} />;
});
