import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { confirmPasswordReset } from "~/api/accounts";
import { FormIntroduction } from "~/components/account/FormIntroduction";
import { PasswordField } from "~/components/account/PasswordField";
import { SubmitButton } from "~/components/common/SubmitButton";
import { Button } from "~/components/common/Button";
import { ErrorText } from "~/components/common/ErrorText";
import { FormField } from "~/components/common/FormField";
import { ScrollBody } from "~/components/common/ScrollBody";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { useFormSubmission } from "~/hooks/useFormSubmission";
import { getApiClient, useSessionStore } from "~/hooks/useSessionStore";
import { showToast } from "~/hooks/useToastStore";
import { validateResetCode } from "~/utils/credentialValidation";
import { removeCodeSeparators } from "~/utils/codeSeparators";

interface ResetConfirmationFormProps {
  email: string;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

/** Exchanges the mailed code for a new password and a session. */
export function ResetConfirmationForm({
  email,
  onResend,
  onChangeEmail,
}: ResetConfirmationFormProps): ReactElement {
  const { t } = useTranslation();
  const acceptAuthentication = useSessionStore((state) => state.acceptAuthentication);
  const form = useForm({ defaultValues: { code: "", password: "" } });
  const submission = useFormSubmission(
    form,
    async ({ code, password }) => {
      const confirmation = { email, code: removeCodeSeparators(code), password };
      await acceptAuthentication(await confirmPasswordReset(getApiClient(), confirmation));
      showToast({ message: t("account.passwordChanged") });
    },
    { invalid_reset_code: { name: "code" } },
  );
  const resending = useAsyncAction(async () => {
    await onResend();
    showToast({ message: t("account.reset.resent") });
  });

  return (
    <ScrollBody footer={<SubmitButton label={t("account.reset.submit")} submission={submission} />}>
      <FormIntroduction
        title={t("account.reset.confirmTitle")}
        message={t("account.reset.confirmMessage", { email })}
      />
      <FormField
        control={form.control}
        name="code"
        rules={{ validate: validateResetCode }}
        label={t("account.reset.code")}
        icon="form-textbox-password"
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t("account.newPassword")}
        onSubmitEditing={submission.submit}
      />
      <View>
        <ErrorText message={resending.errorMessage} />
        <Button
          variant="text"
          label={t("account.reset.resend")}
          isLoading={resending.isPending}
          onPress={resending.run}
        />
        <Button variant="text" label={t("account.reset.changeEmail")} onPress={onChangeEmail} />
      </View>
    </ScrollBody>
  );
}
