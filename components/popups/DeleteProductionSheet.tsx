import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormField } from "~/components/common/FormField";
import { SubmitButton } from "~/components/common/SubmitButton";
import { Text } from "~/components/common/Text";
import { Sheet } from "~/components/popups/Sheet";
import { useFormSubmission } from "~/hooks/useFormSubmission";
import { useProps } from "~/hooks/useOpenProduction";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { showToast } from "~/hooks/useToastStore";
import type { Production } from "~/types/entities";
import { normalizeText } from "~/utils/normalizeText";
import { truncateName } from "~/utils/truncateName";

interface DeleteProductionSheetProps {
  production: Production;
  onClose: () => void;
}

/** Asks for a typed word, since the whole crew's records go and nothing brings them back. */
export function DeleteProductionSheet({
  production,
  onClose,
}: DeleteProductionSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      ignoresBackdropPress
      title={t("settings.deletion.title", { name: truncateName(production.name) })}
      onClose={onClose}
    >
      <DeletionForm production={production} />
    </Sheet>
  );
}

function DeletionForm({ production: { id, name } }: { production: Production }): ReactElement {
  const { t } = useTranslation();
  const propCount = useProps().length;
  const word = t("settings.deletion.confirmationWord");
  const form = useForm({ defaultValues: { confirmation: "" } });
  const deletion = useFormSubmission(form, async () => {
    await getSyncEngine().deleteProduction(id);
    showToast({ message: t("settings.deletion.done", { name: truncateName(name) }) });
  });

  function validateConfirmation(text: string): string | undefined {
    const isConfirmed = normalizeText(text) === normalizeText(word);
    return isConfirmed ? undefined : t("settings.deletion.mismatch", { word });
  }

  return (
    <>
      <Text color="onSurfaceVariant">
        {propCount === 0
          ? t("settings.deletion.messageWithoutProps")
          : t("settings.deletion.message", { count: propCount })}
      </Text>
      <FormField
        control={form.control}
        name="confirmation"
        rules={{ validate: validateConfirmation }}
        label={t("settings.deletion.confirmationLabel", { word })}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
      />
      <SubmitButton isDestructive label={t("settings.deletion.action")} submission={deletion} />
    </>
  );
}
