import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ApiError } from "~/api/errors";
import { FormIntroduction } from "~/components/account/FormIntroduction";
import { PasswordField } from "~/components/account/PasswordField";
import { SubmitButton } from "~/components/common/SubmitButton";
import { Notice } from "~/components/common/Notice";
import { Screen } from "~/components/common/Screen";
import { ScrollBody } from "~/components/common/ScrollBody";
import { SoleAdminSheet } from "~/components/popups/SoleAdminSheet";
import { useFormSubmission } from "~/hooks/useFormSubmission";
import { useSessionStore } from "~/hooks/useSessionStore";
import { showToast } from "~/hooks/useToastStore";
import { useWaitingChanges } from "~/hooks/useWaitingChanges";

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const deleteAccount = useSessionStore((state) => state.deleteAccount);
  const unsentCount = useWaitingChanges().length;
  const [soleAdminProductionNames, setSoleAdminProductionNames] = useState<string[] | null>(null);
  const form = useForm({ defaultValues: { password: "" } });
  const submission = useFormSubmission(
    form,
    async ({ password }) => {
      try {
        await deleteAccount(password);
        showToast({ message: t("account.deletion.done") });
      } catch (error) {
        if (!(error instanceof ApiError && error.code === "sole_admin")) throw error;
        setSoleAdminProductionNames(error.body.productionNames as string[]);
      }
    },
    { wrong_password: { name: "password" } },
  );

  return (
    <Screen title={t("account.deletion.title")}>
      <ScrollBody
        footer={
          <SubmitButton
            isDestructive
            label={t("account.deletion.submit")}
            submission={submission}
          />
        }
      >
        <FormIntroduction
          title={t("account.deletion.heading")}
          message={t("account.deletion.message")}
        />
        {unsentCount > 0 && (
          <Notice
            icon="cloud-alert"
            message={t("account.deletion.unsentWarning", { count: unsentCount })}
          />
        )}
        <PasswordField
          control={form.control}
          name="password"
          label={t("account.currentPassword")}
          returnKeyType="done"
        />
      </ScrollBody>
      {soleAdminProductionNames && (
        <SoleAdminSheet
          productionNames={soleAdminProductionNames}
          onClose={() => setSoleAdminProductionNames(null)}
        />
      )}
    </Screen>
  );
}
