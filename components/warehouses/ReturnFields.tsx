import { useState, type ReactElement } from "react";
import { useController, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "~/components/common/Card";
import { FormField } from "~/components/common/FormField";
import { ListRow } from "~/components/common/ListRow";
import { Section } from "~/components/common/Section";
import { DueDateSheet } from "~/components/popups/DueDateSheet";
import { MAX_ADDRESS_LENGTH, MAX_CONTACT_PHONE_LENGTH } from "~/constants/limits";
import type { WarehouseFields } from "~/types/entities";
import { toLocalDate } from "~/utils/calendarDate";
import { getPhoneUrl } from "~/utils/contactLinks";
import { formatDay } from "~/utils/dateFormat";
import { validateText } from "~/utils/textValidation";

/** When a warehouse's props are due, and whom to call and where to go. */
export function ReturnFields({
  form: { control, setFocus },
}: {
  form: UseFormReturn<WarehouseFields>;
}): ReactElement {
  const { t } = useTranslation();
  const { field: dueDateField } = useController({ control, name: "dueDate" });
  const [isPickingDate, setIsPickingDate] = useState(false);
  const dueDate = dueDateField.value;

  function validatePhone(phone: string): string | undefined {
    const isDialable = phone.trim() === "" || getPhoneUrl(phone) !== null;
    if (!isDialable) return t("warehouses.form.invalidPhone");
    return validateText(phone, { maxLength: MAX_CONTACT_PHONE_LENGTH });
  }

  return (
    <>
      <Section title={t("warehouses.form.returns")}>
        <Card>
          <ListRow
            hasChevron
            icon="calendar-clock-outline"
            title={t("propFields.due.label")}
            description={dueDate ? formatDay(toLocalDate(dueDate)) : t("warehouses.form.noDueDate")}
            onPress={() => setIsPickingDate(true)}
          />
        </Card>
      </Section>
      <FormField
        control={control}
        name="contactPhone"
        rules={{ validate: (phone) => validatePhone(String(phone)) }}
        label={t("warehouses.form.phone")}
        icon="phone-outline"
        inputMode="tel"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("address")}
      />
      <FormField
        control={control}
        name="address"
        rules={{
          validate: (address) => validateText(String(address), { maxLength: MAX_ADDRESS_LENGTH }),
        }}
        label={t("warehouses.form.address")}
        icon="map-outline"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {isPickingDate && (
        <DueDateSheet
          selectedValue={dueDate}
          onSelect={dueDateField.onChange}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
