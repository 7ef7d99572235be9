import { addDays, toCalendarDate, toLocalDate } from "~/utils/calendarDate";

it("keeps the local day of a time just before midnight", () => {
  expect(toCalendarDate(new Date(2027, 0, 8, 23, 59))).toBe("2027-01-08");
});

it("parses a calendar date as local midnight", () => {
  expect(toLocalDate("2027-01-08")).toEqual(new Date(2027, 0, 8));
});

it("adds days across the end of a leap February", () => {
  expect(addDays("2028-02-27", 3)).toBe("2028-03-01");
});
