import { buildActor, buildDecor, buildProp, buildWarehouse } from "~/tests/factories";
import { searchProps } from "~/utils/propSearch";

const warehouse = buildWarehouse({ name: "Harbour Hire" });
const decor = buildDecor({ name: "Café" });
const actor = buildActor({ name: "Detective" });
const context = { namedEntities: [warehouse, decor, actor], unnamedTitle: "Prop" };

function findSerialNumbers(query: string, serialNumbers: number[]) {
  const props = serialNumbers.map((serialNumber) => buildProp({ serialNumber }));
  return searchProps(props, query, context).map((prop) => prop.serialNumber);
}

it.each([
  ["name without accents", "etagere", { name: "Étagère" }],
  ["name typed with accents", "CAFÉTIÈRE", { name: "cafetiere" }],
  ["words in any order", "chair  red ", { name: "Red velvet chair" }],
  ["part of a word", "writ", { name: "Typewriter" }],
  ["name without its hyphen", "two-seater", { name: "Two seater" }],
  ["name with special characters", "c++ [a]", { name: "C++ manual [A]" }],
  ["CJK name", "花瓶", { name: "青い花瓶" }],
  ["note", "needle", { note: "The needle is loose" }],
  ["location", "truck, shelf", { currentLocation: "Prop truck shelf 2" }],
  ["warehouse", "harbour", { warehouseId: warehouse.id }],
  ["decor", "cafe", { decorId: decor.id }],
  ["actor", "detective", { actorId: actor.id }],
  ["words from several fields", "hat detective", { name: "Hat", actorId: actor.id }],
  ["title of an unnamed prop", "Prop 142", { name: "", serialNumber: 142 }],
])("finds a prop by its %s", (_, query, fields) => {
  const expectedProp = buildProp(fields);

  expect(searchProps([buildProp(), expectedProp], query, context)).toEqual([expectedProp]);
});

it("requires every word to match", () => {
  expect(searchProps([buildProp({ name: "Red chair" })], "red sofa", context)).toEqual([]);
});

it.each(["", "  ", "#"])("keeps every prop for the query %j", (query) => {
  expect(findSerialNumbers(query, [2, 1])).toEqual([2, 1]);
});

it.each(["142", "#142", "# 142", "0142", "１４２"])("finds number 142 by %j", (query) => {
  expect(findSerialNumbers(query, [3142, 142, 14])).toEqual([142]);
});

it("lists the typed number before longer numbers that start with it", () => {
  expect(findSerialNumbers("14", [142, 141, 14, 4])).toEqual([14, 142, 141]);
});

it("matches only the exact number after #", () => {
  expect(findSerialNumbers("#14", [142, 14])).toEqual([14]);
});

it("finds a renamed prop by its new name", () => {
  const prop = buildProp({ name: "Lamp" });
  searchProps([prop], "lamp", context);

  expect(searchProps([{ ...prop, name: "Lantern" }], "lantern", context)).toHaveLength(1);
});
