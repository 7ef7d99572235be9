import { useSyncNotices } from "~/hooks/useSyncNotices";
import { showToast } from "~/hooks/useToastStore";
import { getNoticeMessage, isPhotoKind } from "~/utils/changeText";
import { i18n } from "~/utils/i18n";
import { navigationRef } from "~/utils/navigation";

/** Shows each notice of the sync engine as a toast. */
export function SyncToasts(): null {
  useSyncNotices((notice) => {
    const hasRejectedPhoto = notice.type === "refused" && isPhotoKind(notice.kind);
    // The list of waiting changes shows the photo and the reason itself.
    if (hasRejectedPhoto && navigationRef.getCurrentRoute()?.name === "WaitingChanges") return;

    const viewAction = {
      label: i18n.t("outbox.notice.view"),
      onPress: () => navigationRef.navigate("WaitingChanges"),
    };
    showToast({
      message: getNoticeMessage(notice),
      action: hasRejectedPhoto ? viewAction : undefined,
    });
  });
  return null;
}
