import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "~/components/common/Card";
import { Section } from "~/components/common/Section";
import { SwitchRow } from "~/components/common/SwitchRow";
import { TextPromptSheet } from "~/components/popups/TextPromptSheet";
import { FieldRow } from "~/components/propDetail/FieldRow";
import type { Prop, PropChanges } from "~/types/entities";
import { getLocaleTag } from "~/utils/i18n";
import { formatMoney, formatMoneyInput, parseMoney } from "~/utils/money";

const EXAMPLE_AMOUNT = "1250";

interface LossAndDamageProps {
  prop: Prop;
  currency: string;
  onEdit: (changes: PropChanges) => void;
}

export function LossAndDamage({ prop, currency, onEdit }: LossAndDamageProps): ReactElement {
  const { t } = useTranslation();
  const [isEditingValue, setIsEditingValue] = useState(false);
  const format = { localeTag: getLocaleTag(), currency };

  function validateAmount(text: string): string | undefined {
    const { error } = parseMoney(text, format);
    if (!error || text.trim() === "") return undefined;
    return t(`propDetail.value.${error}`, {
      text: text.trim(),
      currency,
      example: formatMoney(EXAMPLE_AMOUNT, format),
    });
  }

  return (
    <Section title={t("propDetail.lossAndDamage")}>
      <Card>
        <SwitchRow
          icon="image-broken-variant"
          label={t("propDetail.damaged")}
          isOn={prop.isDamaged}
          onChange={(isDamaged) => onEdit({ isDamaged })}
        />
        <FieldRow
          icon="cash"
          label={t("propDetail.value.label")}
          value={prop.replacementValue && formatMoney(prop.replacementValue, format)}
          onPress={() => setIsEditingValue(true)}
        />
      </Card>
      {isEditingValue && (
        <TextPromptSheet
          title={t("propDetail.value.label")}
          field={{
            label: t("propDetail.value.amountIn", { currency }),
            inputMode: "decimal",
            selectTextOnFocus: true,
          }}
          initialText={formatMoneyInput(prop.replacementValue ?? "", format)}
          submitLabel={t("common.save")}
          validate={validateAmount}
          onSubmit={(text) => onEdit({ replacementValue: parseMoney(text, format).amount ?? null })}
          onClose={() => setIsEditingValue(false)}
        />
      )}
    </Section>
  );
}
