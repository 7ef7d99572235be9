import { buildProp, buildWarehouse } from "~/tests/factories";
import type { ServerProp } from "~/types/entities";
import { filterProps, hasActiveFilter, type PropFilters } from "~/utils/propFilters";

const TODAY = "2030-06-15";
const overdueWarehouse = buildWarehouse({ dueDate: "2030-06-14" });

function matchesFilters(fields: Partial<ServerProp>, filters: PropFilters) {
  return filterProps([buildProp(fields)], filters, [overdueWarehouse], TODAY).length === 1;
}

it.each([
  { status: "missing" },
  { warehouseId: "warehouse" },
  { decorId: "decor" },
  { actorId: "actor" },
  { isDamaged: true },
] as const)("keeps only the props that match %j", (filters) => {
  expect(matchesFilters(filters, filters)).toBe(true);
  expect(matchesFilters({}, filters)).toBe(false);
});

it("keeps only unassigned props for a null warehouse", () => {
  const filters = { warehouseId: null };

  expect(matchesFilters({}, filters)).toBe(true);
  expect(matchesFilters({ warehouseId: "id" }, filters)).toBe(false);
});

it("requires every filter to match", () => {
  expect(matchesFilters({ status: "missing" }, { status: "missing", isDamaged: true })).toBe(false);
});

it.each([
  ["was due yesterday", { dueDate: "2030-06-14" }, true],
  ["is due today", { dueDate: TODAY }, false],
  ["has no date", {}, false],
  ["is in an overdue warehouse", { warehouseId: overdueWarehouse.id }, true],
  [
    "overrides an overdue warehouse",
    { warehouseId: overdueWarehouse.id, dueDate: "2030-07-01" },
    false,
  ],
  ["is past due and missing", { dueDate: "2030-06-14", status: "missing" }, true],
  ["is past due but returned", { dueDate: "2030-06-14", status: "returned" }, false],
] as const)("applies the overdue filter to a prop that %s", (_, fields, expected) => {
  expect(matchesFilters(fields, { isOverdue: true })).toBe(expected);
});

it.each([
  [{ status: undefined, isOverdue: false }, false],
  [{ warehouseId: null }, true],
])("reports whether %j is active", (filters, expected) => {
  expect(hasActiveFilter(filters)).toBe(expected);
});
