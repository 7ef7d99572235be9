import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextPromptSheet } from "~/components/popups/TextPromptSheet";
import { useServices } from "~/hooks/useServices";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { getPhoneCurrency } from "~/utils/currencies";
import { validateProductionName } from "~/utils/nameValidation";

interface CreateProductionSheetProps {
  onCreated: (productionId: string) => void;
  onClose: () => void;
}

export function CreateProductionSheet({
  onCreated,
  onClose,
}: CreateProductionSheetProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  // One id per sheet, so that a retry after a lost response creates no second production.
  const [id] = useState(() => services.generateId());

  async function createProduction(name: string): Promise<void> {
    await getSyncEngine().createProduction({ id, name, currency: getPhoneCurrency() });
    onCreated(id);
  }

  return (
    <TextPromptSheet
      title={t("productions.create.title")}
      field={{
        label: t("productions.nameLabel"),
        helpText: t("productions.create.help"),
        autoCapitalize: "words",
      }}
      submitLabel={t("productions.create.submit")}
      validate={validateProductionName}
      onSubmit={createProduction}
      onClose={onClose}
    />
  );
}
