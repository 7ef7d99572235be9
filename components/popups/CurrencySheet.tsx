import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet, type SelectionProps } from "~/components/popups/OptionSheet";
import { CURRENCY_CODES } from "~/constants/currencies";
import { describeCurrency, getPhoneCurrency } from "~/utils/currencies";

/** Picks an ISO 4217 code. The selected currency and the phone's come first. */
export function CurrencySheet(selectionProps: SelectionProps<string>): ReactElement {
  const { t } = useTranslation();
  const codes = new Set([selectionProps.selectedValue, getPhoneCurrency(), ...CURRENCY_CODES]);

  return (
    <OptionSheet
      title={t("settings.details.currency")}
      message={t("settings.details.currencyHelp")}
      options={[...codes]
        .filter((code) => code !== undefined)
        .map((code) => ({ value: code, title: describeCurrency(code) }))}
      {...selectionProps}
    />
  );
}
