import type { ReactElement } from "react";
import type { Control, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormField } from "~/components/common/FormField";
import type { TextFieldProps } from "~/components/common/TextField";
import { validateEmail } from "~/utils/credentialValidation";

interface EmailFieldProps<Values extends { email: string }> extends Pick<
  TextFieldProps,
  "isLabelHidden" | "returnKeyType" | "onSubmitEditing"
> {
  control: Control<Values>;
  name: Path<Values>;
}

export function EmailField<Values extends { email: string }>(
  fieldProps: EmailFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      label={t("account.email")}
      icon="email-outline"
      rules={{ validate: validateEmail }}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password with the username field, not with an email field.
      textContentType="username"
      returnKeyType="next"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}
