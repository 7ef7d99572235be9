import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Pill } from "~/components/common/Pill";
import { useToday } from "~/hooks/useToday";
import { toLocalDate } from "~/utils/calendarDate";
import { formatWeekday } from "~/utils/dateFormat";
import { getDueState } from "~/utils/dueDates";

/** Renders nothing unless `dueDate` is near or past. */
export const DuePill = memo(function DuePill({
  dueDate,
}: {
  dueDate: string | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  if (dueDate === null) return null;

  const dueState = getDueState(dueDate, today);
  if (dueState === "later") return null;
  if (dueState === "overdue") return <Pill tone="missing" label={t("propFields.due.overdue")} />;

  const weekday = formatWeekday(toLocalDate(dueDate));
  const label =
    dueDate === today ? t("propFields.due.today") : t("propFields.due.weekday", { weekday });
  return <Pill tone="warning" label={label} />;
});
