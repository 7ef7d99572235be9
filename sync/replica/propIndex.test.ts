import { EMPTY_PROP_INDEX, updatePropIndex } from "~/sync/replica/propIndex";
import { buildProp } from "~/tests/factories";
import type { Prop } from "~/types/entities";

function buildPropOfDay(id: string, day: number, serialNumber = 1): Prop {
  return buildProp({ id, serialNumber, createdAt: `2024-03-0${day}T09:00:00.000Z` });
}

function applyUpdates(initialProps: Prop[], updates: Record<string, Prop | null>) {
  const index = updatePropIndex(
    EMPTY_PROP_INDEX,
    new Map(initialProps.map((prop) => [prop.id, prop])),
  );
  return updatePropIndex(index, new Map(Object.entries(updates))).props;
}

const getIds = (props: Prop[]) => props.map(({ id }) => id).join("");

it("inserts props before, between and after the existing ones", () => {
  const updates = {
    e: buildPropOfDay("e", 1),
    a: buildPropOfDay("a", 5),
    c: buildPropOfDay("c", 3),
  };

  expect(getIds(applyUpdates([buildPropOfDay("d", 2), buildPropOfDay("b", 4)], updates))).toBe(
    "abcde",
  );
});

it("orders props of the same millisecond by serial number", () => {
  expect(getIds(applyUpdates([buildPropOfDay("b", 1, 7), buildPropOfDay("a", 1, 8)], {}))).toBe(
    "ab",
  );
});

it("moves a prop whose creation time the server clamped", () => {
  const props = [buildPropOfDay("b", 9), buildPropOfDay("a", 2)];

  expect(getIds(applyUpdates(props, { b: buildPropOfDay("b", 1) }))).toBe("ab");
});

it("replaces the right one of two props that sort equally", () => {
  const [first, second] = [buildPropOfDay("a", 1), buildPropOfDay("b", 1)];
  const edited = { ...second, note: "Chipped" };

  expect(applyUpdates([first, second], { b: edited })).toEqual([first, edited]);
});

it("removes a prop and ignores an unknown id", () => {
  const props = [buildPropOfDay("a", 2), buildPropOfDay("b", 1)];

  expect(getIds(applyUpdates(props, { a: null, unknown: null }))).toBe("b");
});
