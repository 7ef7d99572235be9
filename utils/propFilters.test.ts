import { buildProp, buildWarehouse } from "~/tests/factories";
import { filterProps, hasActiveFilter } from "~/utils/propFilters";

const TODAY = "2030-06-15";
const lateWarehouse = buildWarehouse({ dueDate: "2030-06-14" });

function isKept(fields, filters) {
  return filterProps([buildProp(fields)], filters, [lateWarehouse], TODAY).length === 1;
}

it.each([
  { status: "missing" },
  { warehouseId: "warehouse" },
  { decorId: "decor" },
  { actorId: "actor" },
  { isDamaged: true },
])("keeps only the props that match %j", (filters) => {
  expect([isKept(filters, filters), isKept({}, filters)]).toEqual([true, false]);
});

it("keeps only unassigned props for a null warehouse", () => {
  const filters = { warehouseId: null };

  expect([isKept({}, filters), isKept({ warehouseId: "id" }, filters)]).toEqual([true, false]);
});

it("requires every filter to match", () => {
  expect(isKept({ status: "missing" }, { status: "missing", isDamaged: true })).toBe(false);
});

it.each([
  ["was due yesterday", { dueDate: "2030-06-14" }, true],
  ["is due today", { dueDate: TODAY }, false],
  ["has no date", {}, false],
  ["is in a late warehouse", { warehouseId: lateWarehouse.id }, true],
  ["overrides a late warehouse", { warehouseId: lateWarehouse.id, dueDate: "2030-07-01" }, false],
  ["is late and missing", { dueDate: "2030-06-14", status: "missing" }, true],
  ["is late but back", { dueDate: "2030-06-14", status: "returned" }, false],
])("applies the overdue filter to a prop that %s", (_, fields, isExpected) => {
  expect(isKept(fields, { isOverdue: true })).toBe(isExpected);
});

it.each([
  [{ status: undefined, isOverdue: false }, false],
  [{ warehouseId: null }, true],
])("reports whether %j is active", (filters, isExpected) => {
  expect(hasActiveFilter(filters)).toBe(isExpected);
});
