import { getLocaleTag } from "~/utils/i18n";

const FORMAT_OPTIONS = {
  weekday: { weekday: "short" },
  day: { day: "numeric", month: "short" },
  dayWithYear: { day: "numeric", month: "short", year: "numeric" },
  time: { day: "numeric", month: "short", hour: "numeric", minute: "2-digit" },
  timeWithYear: {
    day: "numeric",
    month: "short",
    year: "numeric",
    hour: "numeric",
    minute: "2-digit",
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing a formatter costs far more than using one, and list rows format on every render.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatWith(formatName: keyof typeof FORMAT_OPTIONS, date: Date): string {
  const localeTag = getLocaleTag();
  // A formatter keeps the time zone it was built in, so a change of zone needs a new one.
  const key = `${localeTag} ${formatName} ${new Date().getTimezoneOffset()}`;
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(localeTag, FORMAT_OPTIONS[formatName]);
  formatters.set(key, formatter);
  return formatter.format(date);
}

function isThisYear(date: Date): boolean {
  return date.getFullYear() === new Date().getFullYear();
}

/** Returns "8 Jan", with the year if it is not the current one. */
export function formatDay(date: Date): string {
  return formatWith(isThisYear(date) ? "day" : "dayWithYear", date);
}

/** Returns "8 Jan, 14:05", with the year if it is not the current one. "PM" stays on its time's line. */
export function formatDayAndTime(date: Date): string {
  return formatWith(isThisYear(date) ? "time" : "timeWithYear", date).replace(
    / (?=[AP]M)/,
    "\u00A0",
  );
}

export function formatWeekday(date: Date): string {
  return formatWith("weekday", date);
}
