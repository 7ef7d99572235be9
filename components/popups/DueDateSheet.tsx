import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { Calendar, de, en, es, fr, registerTranslation } from "react-native-paper-dates";

import { Chip } from "~/components/common/Chip";
import type { SelectionProps } from "~/components/popups/OptionSheet";
import { Sheet } from "~/components/popups/Sheet";
import { spacing } from "~/constants/theme";
import { useAppTheme } from "~/hooks/useAppTheme";
import { useToday } from "~/hooks/useToday";
import { addDays, toCalendarDate, toLocalDate } from "~/utils/calendarDate";
import { getLanguage, isMondayFirstWeekday } from "~/utils/i18n";

for (const [language, translation] of Object.entries({ en, fr, de, es })) {
  registerTranslation(language, translation);
}

const SELECTABLE_YEAR_SPAN = 5;
/** Seven day cells, whose width the calendar fixes, and a margin. */
const MIN_CALENDAR_WIDTH = 338;

interface DueDateSheetProps extends SelectionProps<string | null> {
  /** The date to open on and mark, which may be a warehouse's. `selectedValue` by default. */
  effectiveDate?: string | null;
}

export function DueDateSheet({
  selectedValue,
  effectiveDate = selectedValue,
  onSelect,
  onClose,
}: DueDateSheetProps): ReactElement {
  const { t } = useTranslation();
  const theme = useAppTheme();
  // The calendar draws the month's name in this colour at 70% opacity, which is below AA contrast.
  const calendarColors = { ...theme.colors, onSurfaceVariant: theme.colors.onSurface };
  const today = useToday();
  const scale = Math.min(1, useWindowDimensions().width / MIN_CALENDAR_WIDTH);
  const year = toLocalDate(effectiveDate ?? today).getFullYear();

  function selectDate(dueDate: string | null): void {
    onClose();
    onSelect(dueDate);
  }

  return (
    <Sheet hasRows title={t("propFields.due.label")} onClose={onClose}>
      <View style={styles.shortcuts}>
        <Chip label={t("propFields.due.tomorrow")} onPress={() => selectDate(addDays(today, 1))} />
        <Chip label={t("propFields.due.inOneWeek")} onPress={() => selectDate(addDays(today, 7))} />
        {selectedValue !== null && (
          <Chip label={t("propFields.due.none")} onPress={() => selectDate(null)} />
        )}
      </View>
      <View style={[styles.calendar, scale === 1 && styles.inset, { transform: [{ scale }] }]}>
        <ThemeProvider theme={{ ...theme, colors: calendarColors }}>
          <Calendar
            mode="single"
            locale={getLanguage()}
            startWeekOnMonday={isMondayFirstWeekday()}
            startYear={year - SELECTABLE_YEAR_SPAN}
            endYear={year + SELECTABLE_YEAR_SPAN}
            date={effectiveDate ? toLocalDate(effectiveDate) : undefined}
            onChange={({ date }) => date && selectDate(toCalendarDate(date))}
          />
        </ThemeProvider>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  // The month header, the weekday row and six weeks.
  calendar: { height: 420 },
  inset: { marginHorizontal: spacing.sm },
});
