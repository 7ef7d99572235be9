import type { ReactElement } from "react";
import type { Control, FieldValues, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormField } from "~/components/common/FormField";
import type { TextFieldProps } from "~/components/common/TextField";
import { MIN_PASSWORD_LENGTH } from "~/constants/limits";
import { validateNewPassword, validatePassword } from "~/utils/credentialValidation";

interface PasswordFieldProps<Values extends FieldValues> extends Pick<
  TextFieldProps,
  "label" | "isLabelHidden" | "returnKeyType" | "submitBehavior" | "onSubmitEditing"
> {
  control: Control<Values>;
  name: Path<Values>;
  /** Applies the length rule and lets the password manager suggest a password. */
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...fieldProps
}: PasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      secureTextEntry
      icon="lock-outline"
      rules={{ validate: isNew ? validateNewPassword : validatePassword }}
      helpText={isNew ? t("account.passwordHelp", { min: MIN_PASSWORD_LENGTH }) : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      returnKeyType="go"
      {...fieldProps}
    />
  );
}
