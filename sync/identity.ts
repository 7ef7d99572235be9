import isEqual from "fast-deep-equal";

// React skips a render when a value keeps its identity, so these return `previous` where they can.

export function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && isEqual(previous, next) ? previous : next;
}

export function hasSameItems<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

export function reuseEqualItems<Item extends { id: string }>(
  previous: Item[],
  next: Item[],
): Item[] {
  const previousById = new Map(previous.map((item) => [item.id, item]));
  const items = next.map((item) => reuseIfEqual(previousById.get(item.id), item));
  return hasSameItems(previous, items) ? previous : items;
}
