import type { Prop } from "~/types/entities";
import { formatDayAndTime } from "~/utils/dateFormat";
import { i18n } from "~/utils/i18n";

/** Returns the prop's name, else its number, else (until it syncs) its capture time. */
export function getPropTitle(prop: Pick<Prop, "name" | "serialNumber" | "createdAt">): string {
  if (prop.name) return prop.name;
  if (prop.serialNumber !== null)
    return i18n.t("common.propTitle", { serialNumber: prop.serialNumber });
  return formatDayAndTime(new Date(prop.createdAt));
}
