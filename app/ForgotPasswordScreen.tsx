import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { requestPasswordReset } from "~/api/accounts";
import { ResetConfirmationForm } from "~/components/account/ResetConfirmationForm";
import { ResetRequestForm } from "~/components/account/ResetRequestForm";
import { Screen } from "~/components/common/Screen";
import { getApiClient } from "~/hooks/useSessionStore";
import type { ScreenProps } from "~/types/navigation";
import { getLanguage } from "~/utils/i18n";

export function ForgotPasswordScreen({ route }: ScreenProps<"ForgotPassword">): ReactElement {
  const { t } = useTranslation();
  const [email, setEmail] = useState(route.params.email);
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(recipient: string): Promise<void> {
    await requestPasswordReset(getApiClient(), { email: recipient, language: getLanguage() });
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <Screen title={t("account.reset.title")}>
      {isCodeSent ? (
        <ResetConfirmationForm
          email={email}
          onResend={() => sendCode(email)}
          onChangeEmail={() => setIsCodeSent(false)}
        />
      ) : (
        <ResetRequestForm initialEmail={email} onSubmit={sendCode} />
      )}
    </Screen>
  );
}
