import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { changePassword } from "~/api/accounts";
import { PasswordField } from "~/components/account/PasswordField";
import { SubmitButton } from "~/components/common/SubmitButton";
import { Notice } from "~/components/common/Notice";
import { Screen } from "~/components/common/Screen";
import { ScrollBody } from "~/components/common/ScrollBody";
import { useFormSubmission } from "~/hooks/useFormSubmission";
import { getApiClient } from "~/hooks/useSessionStore";
import { showToast } from "~/hooks/useToastStore";
import type { ScreenProps } from "~/types/navigation";

export function ChangePasswordScreen({ navigation }: ScreenProps<"ChangePassword">): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { currentPassword: "", newPassword: "" } });
  const submission = useFormSubmission(
    form,
    async (passwords) => {
      await changePassword(getApiClient(), passwords);
      showToast({ message: t("account.passwordChanged") });
      if (navigation.isFocused()) navigation.goBack();
    },
    { wrong_password: { name: "currentPassword" } },
  );

  return (
    <Screen title={t("account.changePassword.title")}>
      <ScrollBody
        footer={<SubmitButton label={t("account.changePassword.submit")} submission={submission} />}
      >
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t("account.currentPassword")}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("newPassword")}
        />
        <PasswordField
          isNew
          control={form.control}
          name="newPassword"
          label={t("account.newPassword")}
          onSubmitEditing={submission.submit}
        />
        <Notice icon="cellphone-lock" message={t("account.changePassword.otherPhones")} />
      </ScrollBody>
    </Screen>
  );
}
