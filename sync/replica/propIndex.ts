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

/** Returns the index of the first of the sorted `props` that does not come before `prop`. */
function findLowerBound(props: Prop[], prop: Prop): number {
  let low = 0;
  let high = props.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareNewestFirst(props[middle] as Prop, prop) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function insertSorted(props: Prop[], addedProps: Prop[]): Prop[] {
  if (props.length === 0 || addedProps.length === 0) {
    return props.concat(addedProps.sort(compareNewestFirst));
  }
  const segments: (Prop | Prop[])[] = [];
  let start = 0;
  for (const prop of addedProps.sort(compareNewestFirst)) {
    const end = findLowerBound(props, prop);
    segments.push(props.slice(start, end), prop);
    start = end;
  }
  return segments.flat().concat(props.slice(start));
}

/** Uses binary search and native copies: a loop over 5,000 props is slow without a JIT compiler. */
export function updatePropIndex(index: PropIndex, updates: PropUpdates): PropIndex {
  if (updates.size === 0) {
    return index;
  }
  const props = index.props.slice();
  const propsById = new Map(index.propsById);
  const addedProps: Prop[] = [];
  const removedProps = new Set<Prop>();

  updates.forEach((prop, id) => {
    const previous = propsById.get(id);
    if (previous && prop && compareNewestFirst(previous, prop) === 0) {
      props[props.indexOf(previous, findLowerBound(props, previous))] = prop;
    } else {
      if (previous) {
        removedProps.add(previous);
      }
      if (prop) {
        addedProps.push(prop);
      }
    }
    if (prop) {
      propsById.set(id, prop);
    } else {
      propsById.delete(id);
    }
  });
  const keptProps = removedProps.size > 0 ? props.filter((prop) => !removedProps.has(prop)) : props;
  return { props: insertSorted(keptProps, addedProps), propsById };
}
