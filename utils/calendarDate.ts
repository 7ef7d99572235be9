// A calendar date is "YYYY-MM-DD" with no time zone. It becomes a Date only at local midnight.

const DAY_MS = 24 * 60 * 60 * 1000;

export function toCalendarDate(date: Date): string {
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
    .toISOString()
    .slice(0, 10);
}

export function toLocalDate(calendarDate: string): Date {
  return new Date(`${calendarDate}T00:00:00`);
}

/** Returns the days from `startDate` to `endDate`, negative if `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function addDays(calendarDate: string, dayCount: number): string {
  return new Date(Date.parse(calendarDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
