import type { ColorName } from "~/constants/theme";
import type { PropEvent } from "~/types/entities";
import type { IconName } from "~/types/icons";
import { i18n } from "~/utils/i18n";

export interface EventDescription {
  title: string;
  icon: IconName;
  color?: ColorName;
}

function describeStatus(status: string | null): EventDescription {
  if (status === "returned")
    return { title: i18n.t("propDetail.history.returned"), icon: "check", color: "returned" };
  if (status === "missing")
    return { title: i18n.t("propDetail.history.missing"), icon: "help", color: "missing" };
  return {
    title: i18n.t("propDetail.history.pulledAgain"),
    icon: "arrow-u-right-top",
    color: "pulled",
  };
}

export function describeEvent({ type, to }: Pick<PropEvent, "type" | "to">): EventDescription {
  const { t } = i18n;
  switch (type) {
    case "created":
      return { title: t("propDetail.history.created"), icon: "camera-outline", color: "pulled" };
    case "status":
      return describeStatus(to);
    case "note":
      return {
        title: to
          ? t("propDetail.history.note", { note: to })
          : t("propDetail.history.noteRemoved"),
        icon: "text",
      };
    case "photo_added":
      return { title: t("propDetail.history.photoAdded"), icon: "image-plus-outline" };
    case "photo_deleted":
      return { title: t("propDetail.history.photoDeleted"), icon: "image-remove-outline" };
    case "location":
      return {
        title: to
          ? t("propDetail.history.moved", { location: to })
          : t("propDetail.history.locationRemoved"),
        icon: "map-marker-outline",
      };
    case "warehouse":
      return {
        title: t("propDetail.history.warehouse", { name: to ?? t("common.unassigned") }),
        icon: "warehouse",
      };
    case "damage":
      return to === "true"
        ? { title: t("propDetail.history.damaged"), icon: "image-broken-variant", color: "missing" }
        : { title: t("propDetail.history.undamaged"), icon: "wrench-outline" };
  }
}
