import type { Prop } from "~/types/entities";

export interface PropIndex {
  /** Newest first. */
  props: Prop[];
  propsById: ReadonlyMap<string, Prop>;
}

/** New versions by prop id. Null removes the prop. */
export type PropUpdates = Map<string, Prop | null>;

export const EMPTY_PROP_INDEX: PropIndex = { props: [], propsById: new Map() };

/** Timestamps have one fixed format, so they compare as text. */
function compareNewestFirst(first: Prop, second: Prop): number {
  if (first.createdAt !== second.createdAt) {
    return first.createdAt > second.createdAt ? -1 : 1;
  }
  return (second.serialNumber ?? 0) - (first.serialNumber ?? 0);
}

/** Sorts only the added props and merges them in, so that a small update takes linear time. */
export function updatePropIndex(index: PropIndex, updates: PropUpdates): PropIndex {
  if (updates.size === 0) {
    return index;
  }
  const propsById = new Map(index.propsById);
  const addedProps: Prop[] = [];
  updates.forEach((prop, id) => {
    if (!prop) {
      propsById.delete(id);
      return;
    }
    if (!propsById.has(id)) {
      addedProps.push(prop);
    }
    propsById.set(id, prop);
  });
  addedProps.sort(compareNewestFirst);

  const props: Prop[] = [];
  let addedIndex = 0;
  index.props.forEach((previousProp) => {
    let addedProp = addedProps[addedIndex];
    while (addedProp && compareNewestFirst(addedProp, previousProp) < 0) {
      props.push(addedProp);
      addedProp = addedProps[++addedIndex];
    }
    const prop = propsById.get(previousProp.id);
    if (prop) {
      props.push(prop);
    }
  });
  return { props: props.concat(addedProps.slice(addedIndex)), propsById };
}
