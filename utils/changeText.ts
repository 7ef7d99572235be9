import type { ChangeKind, ChangeSubject, SyncNotice, WaitingChange } from "~/types/sync";
import { getErrorCodeMessage } from "~/utils/errorMessages";
import { i18n } from "~/utils/i18n";
import { truncateName } from "~/utils/truncateName";

export function isPhotoKind(kind: ChangeKind): boolean {
  return kind === "capture" || kind === "addPhoto";
}

export function getSubjectTitle({ name, serialNumber, count }: ChangeSubject): string {
  if (count > 1) return i18n.t("common.propCount", { count });
  if (name) return name;
  if (serialNumber !== null) return i18n.t("common.propTitle", { serialNumber });
  return i18n.t("outbox.unnamedProp");
}

/** Returns what the user did, such as "New prop" or "Returned". */
export function getChangeSummary({ kind, changes }: WaitingChange): string {
  if (changes?.status) return i18n.t(`common.status.${changes.status}`);
  if (changes?.note !== undefined) return i18n.t("outbox.noteEdited");
  if (changes?.currentLocation) {
    return i18n.t("outbox.movedTo", { location: changes.currentLocation });
  }
  return i18n.t(`outbox.kind.${kind}`);
}

export function getFailureReason(errorCode: string): string {
  if (errorCode === "deleted") return i18n.t("outbox.reason.deleted");
  const message = getErrorCodeMessage(errorCode);
  return message === i18n.t("errors.unknown") ? i18n.t("outbox.reason.serverError") : message;
}

export function getNoticeMessage(notice: SyncNotice): string {
  switch (notice.type) {
    case "refused":
      return i18n.t(
        isPhotoKind(notice.kind) ? "outbox.notice.photoRejected" : "outbox.notice.refused",
        {
          title: truncateName(getSubjectTitle(notice.subject)),
          reason: getFailureReason(notice.errorCode),
        },
      );
    case "superseded":
      return notice.fields.includes("note")
        ? i18n.t("outbox.notice.noteSuperseded")
        : i18n.t("outbox.notice.superseded", {
            title: truncateName(getSubjectTitle(notice.subject)),
          });
    case "membershipEnded":
      return i18n.t(
        notice.isDeleted ? "outbox.notice.productionDeleted" : "outbox.notice.removed",
        { production: truncateName(notice.productionName) },
      );
    case "replicaRebuilt":
      return i18n.t("outbox.notice.replicaRebuilt");
    case "storageFull":
      return i18n.t("errors.storage_full");
  }
}
