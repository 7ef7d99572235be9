import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { WarehouseIcon } from "~/components/common/WarehouseIcon";
import { OptionSheet, type SelectionProps } from "~/components/popups/OptionSheet";
import { useWarehouses } from "~/hooks/useOpenProduction";

export function WarehouseSheet(selectionProps: SelectionProps<string | null>): ReactElement {
  const { t } = useTranslation();
  const options = [...useWarehouses(), null].map((warehouse) => ({
    value: warehouse?.id ?? null,
    title: warehouse?.name ?? t("common.unassigned"),
    leading: <WarehouseIcon warehouse={warehouse} size={32} />,
  }));

  return (
    <OptionSheet title={t("propFields.warehouse.title")} options={options} {...selectionProps} />
  );
}
