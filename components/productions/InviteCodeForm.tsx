import { useEffect, useEffectEvent, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getInvite } from "~/api/productions";
import { Button } from "~/components/common/Button";
import { FormField } from "~/components/common/FormField";
import { SubmitButton } from "~/components/common/SubmitButton";
import { useFormSubmission } from "~/hooks/useFormSubmission";
import { getApiClient } from "~/hooks/useSessionStore";
import type { Invite } from "~/types/entities";
import { parseInviteCode } from "~/utils/links";

interface InviteCodeFormProps {
  initialCode: string;
  onFound: (code: string, invite: Invite) => void;
  onScanPress: () => void;
}

export function InviteCodeForm({
  initialCode,
  onFound,
  onScanPress,
}: InviteCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { text: initialCode } });
  const lookup = useFormSubmission(
    form,
    async ({ text }) => {
      const code = parseInviteCode(text);
      if (code) onFound(code, await getInvite(getApiClient(), code));
      else form.setError("text", { message: t("errors.invalid_code") });
    },
    { invalid_code: { name: "text" } },
  );
  const startLookup = useEffectEvent(lookup.submit);

  useEffect(() => {
    if (initialCode !== "") startLookup();
  }, [initialCode]);

  return (
    <>
      <FormField
        control={form.control}
        name="text"
        rules={{ required: t("common.required") }}
        label={t("productions.join.codeLabel")}
        helpText={t("productions.join.codeHelp")}
        icon="ticket-confirmation-outline"
        autoFocus={initialCode === ""}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="go"
        submitBehavior="submit"
        onSubmitEditing={lookup.submit}
      />
      <SubmitButton label={t("productions.join.continue")} submission={lookup} />
      <Button
        variant="secondary"
        icon="qrcode-scan"
        label={t("productions.scan.action")}
        onPress={onScanPress}
      />
    </>
  );
}
