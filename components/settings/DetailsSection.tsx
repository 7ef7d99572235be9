import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "~/components/common/Card";
import { ListRow } from "~/components/common/ListRow";
import { Section } from "~/components/common/Section";
import { CurrencySheet } from "~/components/popups/CurrencySheet";
import { TextPromptSheet } from "~/components/popups/TextPromptSheet";
import { useMembership } from "~/hooks/useOpenProduction";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { showErrorToast } from "~/hooks/useToastStore";
import type { Production } from "~/types/entities";
import { describeCurrency } from "~/utils/currencies";
import { validateProductionName } from "~/utils/nameValidation";
import { canAdministerProduction } from "~/utils/permissions";

/** Shows the production's name and currency, which an Admin can change. */
export function DetailsSection({ production }: { production: Production }): ReactElement {
  const { t } = useTranslation();
  const canEdit = canAdministerProduction(useMembership());
  const [openSheet, setOpenSheet] = useState<"name" | "currency" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function saveCurrency(currency: string): void {
    getSyncEngine().updateProduction(production.id, { currency }).catch(showErrorToast);
  }

  return (
    <Section title={t("settings.details.title")}>
      <Card>
        <ListRow
          icon="movie-open-outline"
          title={t("productions.nameLabel")}
          description={production.name}
          hasChevron={canEdit}
          onPress={canEdit ? () => setOpenSheet("name") : undefined}
        />
        <ListRow
          icon="cash-multiple"
          title={t("settings.details.currency")}
          description={describeCurrency(production.currency)}
          hasChevron={canEdit}
          onPress={canEdit ? () => setOpenSheet("currency") : undefined}
        />
      </Card>
      {openSheet === "name" && (
        <TextPromptSheet
          title={t("settings.details.rename")}
          field={{ label: t("productions.nameLabel"), autoCapitalize: "words" }}
          initialText={production.name}
          submitLabel={t("common.save")}
          validate={validateProductionName}
          onSubmit={(name) => getSyncEngine().updateProduction(production.id, { name })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "currency" && (
        <CurrencySheet
          selectedValue={production.currency}
          onSelect={saveCurrency}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
