import type { PropChanges } from "~/types/entities";
import { getChangedFields } from "~/utils/changedFields";

const current: PropChanges = { name: "Lamp", dueDate: "2027-03-01" };

it.each<[string, PropChanges, PropChanges]>([
  ["omits an equal value", { name: "Lamp", note: "Chipped" }, { note: "Chipped" }],
  ["omits an undefined value", { name: undefined }, {}],
  ["keeps a null, which clears a field", { dueDate: null }, { dueDate: null }],
])("%s", (_description, values, expected) => {
  expect(getChangedFields(current, values)).toStrictEqual(expected);
});
