import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { EmailField } from "~/components/account/EmailField";
import { PasswordField } from "~/components/account/PasswordField";
import { PendingTaskNotices } from "~/components/account/PendingTaskNotices";
import { SubmitButton } from "~/components/common/SubmitButton";
import { FormField } from "~/components/common/FormField";
import { Screen } from "~/components/common/Screen";
import { ScrollBody } from "~/components/common/ScrollBody";
import { useFormSubmission } from "~/hooks/useFormSubmission";
import { useSessionStore } from "~/hooks/useSessionStore";
import { validateDisplayName } from "~/utils/nameValidation";

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const signUp = useSessionStore((state) => state.signUp);
  const form = useForm({ defaultValues: { displayName: "", email: "", password: "" } });
  const submission = useFormSubmission(
    form,
    ({ displayName, email, password }) =>
      signUp({ displayName: displayName.trim(), email: email.trim(), password }),
    {
      email_taken: { name: "email" },
      invalid_input: { name: "email", message: t("account.invalidEmail") },
    },
  );

  return (
    <Screen title={t("account.signUp.title")}>
      <ScrollBody
        footer={<SubmitButton label={t("account.signUp.submit")} submission={submission} />}
      >
        <PendingTaskNotices />
        <FormField
          control={form.control}
          name="displayName"
          rules={{ validate: validateDisplayName }}
          label={t("account.name")}
          helpText={t("account.nameHelp")}
          icon="account-outline"
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="name"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("email")}
        />
        <EmailField
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus("password")}
        />
        <PasswordField
          isNew
          control={form.control}
          name="password"
          label={t("account.password")}
          onSubmitEditing={submission.submit}
        />
      </ScrollBody>
    </Screen>
  );
}
