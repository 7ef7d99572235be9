import { buildProp, buildWarehouse } from "~/tests/factories";
import type { ServerProp } from "~/types/entities";
import { getEarliestDueDates } from "~/utils/openDueDates";

const warehouse = buildWarehouse({ dueDate: "2030-06-15" });

function getEarliestDate(...propFields: Partial<ServerProp>[]) {
  const props = propFields.map((fields) => buildProp({ warehouseId: warehouse.id, ...fields }));
  return getEarliestDueDates(props, [warehouse]).get(warehouse.id);
}

it("takes a prop's own date when it is earlier", () => {
  expect(getEarliestDate({}, { dueDate: "2030-06-10" })).toBe("2030-06-10");
});

it("takes the warehouse's date when it is earlier", () => {
  expect(getEarliestDate({ dueDate: "2030-06-20" }, {})).toBe("2030-06-15");
});

it("has no date once every prop is back", () => {
  expect(getEarliestDate({ status: "returned" })).toBeUndefined();
});
