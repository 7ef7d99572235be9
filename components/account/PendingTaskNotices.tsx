import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "~/components/common/Notice";
import { useSharedPhotoCount } from "~/hooks/useDraftStore";
import { useInviteStore } from "~/hooks/useInviteStore";

/** Tells a signed-out user what the app resumes after sign-in. */
export function PendingTaskNotices(): ReactElement {
  const { t } = useTranslation();
  const hasInvite = useInviteStore((state) => Boolean(state.code));
  const photoCount = useSharedPhotoCount();
  return (
    <>
      {hasInvite && <Notice icon="email-open-outline" message={t("account.inviteWaiting")} />}
      {photoCount > 0 && (
        <Notice
          icon="image-multiple-outline"
          message={t("account.photosWaiting", { count: photoCount })}
        />
      )}
    </>
  );
}
