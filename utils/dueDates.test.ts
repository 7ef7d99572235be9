import { getDueState, getEffectiveDueDate } from "~/utils/dueDates";

it.each([
  ["2027-03-09", "overdue"],
  ["2027-03-10", "soon"],
  ["2027-03-15", "soon"],
  ["2027-03-16", "later"],
])("on 10 March, a due date of %s is %s", (dueDate, expectedState) => {
  expect(getDueState(dueDate, "2027-03-10")).toBe(expectedState);
});

it("prefers the prop's due date to the warehouse's", () => {
  expect(getEffectiveDueDate({ dueDate: "2027-04-01" }, { dueDate: "2027-03-01" })).toBe(
    "2027-04-01",
  );
});

it("uses the warehouse's due date for a prop without one", () => {
  expect(getEffectiveDueDate({ dueDate: null }, { dueDate: "2027-03-01" })).toBe("2027-03-01");
});
