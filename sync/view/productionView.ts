import { hasSameItems, reuseEqualItems, reuseIfEqual } from "~/sync/identity";
import type { OutboxEntry } from "~/sync/outbox/entries";
import { EMPTY_PROP_INDEX, updatePropIndex, type PropIndex } from "~/sync/replica/propIndex";
import type { Replica } from "~/sync/replica/replica";
import { applyCollectionEntries } from "~/sync/view/pendingCollections";
import { applyPropEntries, type PendingPropInput } from "~/sync/view/pendingProps";
import type { Prop, StatusCounts } from "~/types/entities";
import type { ProductionView } from "~/types/sync";

export const ZERO_COUNTS: StatusCounts = { pulled: 0, returned: 0, missing: 0 };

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

type Counts = Pick<ProductionView, "statusCounts" | "warehouseCounts">;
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

function countProps(props: Prop[], previous: Counts): Counts {
  const statusCounts = { ...ZERO_COUNTS };
  const warehouseCounts = new Map<string | null, StatusCounts>();
  props.forEach(({ warehouseId, status }) => {
    let counts = warehouseCounts.get(warehouseId);
    if (!counts) {
      counts = { ...ZERO_COUNTS };
      warehouseCounts.set(warehouseId, counts);
    }
    counts[status] += 1;
    statusCounts[status] += 1;
  });
  warehouseCounts.forEach((counts, id) =>
    warehouseCounts.set(id, reuseIfEqual(previous.warehouseCounts.get(id), counts)),
  );
  return { statusCounts: reuseIfEqual(previous.statusCounts, statusCounts), warehouseCounts };
}

function buildProps(input: PendingPropInput, previous: ViewContent): PropIndex & Counts {
  const updates = applyPropEntries(input);
  updates.forEach((prop, id) => updates.set(id, reuseIfEqual(previous.propsById.get(id), prop)));
  const index = updatePropIndex(input.replica.propIndex, updates);
  if (hasSameItems(previous.props, index.props)) {
    const { props, propsById, statusCounts, warehouseCounts } = previous;
    return { props, propsById, statusCounts, warehouseCounts };
  }
  return { ...index, ...countProps(index.props, previous) };
}

/** Applies `entries` on top of `replica`. Whatever equals its part of `previous` is that part. */
export function buildViewContent(
  replica: Replica,
  entries: OutboxEntry[],
  userId: string,
  previous: ViewContent,
): ViewContent {
  const { warehouses, actors, decors } = applyCollectionEntries(replica, entries);
  const linkableIds = new Set([...warehouses, ...actors, ...decors].map(({ id }) => id));
  return {
    members: reuseIfEqual(previous.members, replica.collections?.members ?? []),
    warehouses: reuseEqualItems(previous.warehouses, warehouses),
    actors: sortByName(previous.actors, actors),
    decors: sortByName(previous.decors, decors),
    ...buildProps({ replica, entries, linkableIds, userId }, previous),
  };
}
