import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "~/components/common/Notice";
import { useInviteStore } from "~/hooks/useInviteStore";

/** Tells a signed-out user what the app resumes after sign-in. */
export function PendingTaskNotices(): ReactElement {
  const { t } = useTranslation();
  const hasInvite = useInviteStore((state) => Boolean(state.code));
  return (
    <>{hasInvite && <Notice icon="email-open-outline" message={t("account.inviteWaiting")} />}</>
  );
}
