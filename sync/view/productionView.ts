import isEqual from "fast-deep-equal";

import { reuseEqualItems, reuseIfEqual } from "~/sync/identity";
import { getTargetIds, type OutboxEntry } from "~/sync/outbox/entries";
import {
  EMPTY_PROP_INDEX,
  updatePropIndex,
  type PropIndex,
  type PropUpdates,
} from "~/sync/replica/propIndex";
import type { Replica } from "~/sync/replica/replica";
import { updateCounts, ZERO_COUNTS, type Counts } from "~/sync/view/counts";
import { applyCollectionEntries } from "~/sync/view/pendingCollections";
import { applyPropEntries } from "~/sync/view/pendingProps";
import type { ProductionView } from "~/types/sync";

export interface ViewSource {
  replica: Replica;
  /** The production's entries, without the rejected ones. */
  entries: OutboxEntry[];
}

export const EMPTY_VIEW: ProductionView = {
  id: "",
  loadState: "loading",
  production: null,
  members: [],
  warehouses: [],
  actors: [],
  decors: [],
  ...EMPTY_PROP_INDEX,
  statusCounts: ZERO_COUNTS,
  warehouseCounts: new Map(),
};

type ViewContent = Omit<ProductionView, "id" | "loadState" | "production">;

const nameCollator = new Intl.Collator(undefined, { numeric: true });

/** Sorts only when an item has changed, since each comparison is a native call on a phone. */
function sortByName<Item extends { id: string; name: string }>(
  previous: Item[],
  next: Item[],
): Item[] {
  const items = reuseEqualItems(previous, next);
  const previousItems = new Set(previous);
  return items.length === previous.length && items.every((item) => previousItems.has(item))
    ? previous
    : items.sort((first, second) => nameCollator.compare(first.name, second.name));
}

/** Returns the props whose row or entries differ between the two sources. */
function findAffectedPropIds(previous: ViewSource, next: ViewSource): Set<string> {
  const previousEntries = new Set(previous.entries);
  const nextEntries = new Set(next.entries);
  const changedEntries = [
    ...previous.entries.filter((entry) => !nextEntries.has(entry)),
    ...next.entries.filter((entry) => !previousEntries.has(entry)),
  ];
  // A new replica or a changed collection can affect any pending prop, through its links.
  const affectsAllEntries =
    previous.replica !== next.replica || changedEntries.some((entry) => "entityId" in entry);
  const entries = affectsAllEntries ? [...changedEntries, ...next.entries] : changedEntries;
  const propIds = new Set(entries.flatMap(getTargetIds));

  const previousIndex = previous.replica.propIndex;
  const nextIndex = next.replica.propIndex;
  if (previousIndex !== nextIndex) {
    nextIndex.propsById.forEach(
      (prop, id) => previousIndex.propsById.get(id) !== prop && propIds.add(id),
    );
    previousIndex.propsById.forEach((_, id) => !nextIndex.propsById.has(id) && propIds.add(id));
  }
  return propIds;
}

function updateProps(previous: ViewContent, versions: PropUpdates): PropIndex & Counts {
  const updates: PropUpdates = new Map();
  versions.forEach((prop, id) => {
    if (!isEqual(previous.propsById.get(id) ?? null, prop)) {
      updates.set(id, prop);
    }
  });
  const { props, propsById } = updatePropIndex(previous, updates);
  return { props, propsById, ...updateCounts(previous, previous.propsById, updates) };
}

/** Turns the view of `previousSource` into that of `source`. Unchanged parts keep their identity. */
export function updateViewContent(
  previous: ViewContent,
  previousSource: ViewSource,
  source: ViewSource,
  userId: string,
): ViewContent {
  const { replica, entries } = source;
  if (previous.props.length === 0 && previousSource.replica !== replica) {
    // A view without props takes the replica's index as it is, and sorts nothing again.
    const counts = updateCounts(previous, previous.propsById, replica.propIndex.propsById);
    const content = { ...previous, ...replica.propIndex, ...counts };
    return updateViewContent(content, { replica, entries: [] }, source, userId);
  }
  const { warehouses, actors, decors } = applyCollectionEntries(replica, entries);
  const linkableIds = new Set([...warehouses, ...actors, ...decors].map(({ id }) => id));
  const propIds = findAffectedPropIds(previousSource, source);
  return {
    members: reuseIfEqual(previous.members, replica.collections?.members ?? []),
    warehouses: reuseEqualItems(previous.warehouses, warehouses),
    actors: sortByName(previous.actors, actors),
    decors: sortByName(previous.decors, decors),
    ...updateProps(previous, applyPropEntries({ replica, entries, linkableIds, userId }, propIds)),
  };
}
