import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { EmailField } from "~/components/account/EmailField";
import { FormIntroduction } from "~/components/account/FormIntroduction";
import { SubmitButton } from "~/components/common/SubmitButton";
import { ScrollBody } from "~/components/common/ScrollBody";
import { useFormSubmission } from "~/hooks/useFormSubmission";

interface ResetRequestFormProps {
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

export function ResetRequestForm({ initialEmail, onSubmit }: ResetRequestFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: initialEmail } });
  const submission = useFormSubmission(form, ({ email }) => onSubmit(email.trim()), {
    invalid_input: { name: "email", message: t("account.invalidEmail") },
  });

  return (
    <ScrollBody footer={<SubmitButton label={t("account.reset.send")} submission={submission} />}>
      <FormIntroduction
        title={t("account.reset.requestTitle")}
        message={t("account.reset.requestMessage")}
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
    </ScrollBody>
  );
}
