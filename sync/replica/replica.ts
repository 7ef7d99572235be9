import {
  EMPTY_PROP_INDEX,
  updatePropIndex,
  type PropIndex,
  type PropUpdates,
} from "~/sync/replica/propIndex";
import type { ChangePage, Collections } from "~/types/entities";

/** What the change feed has delivered for one production. */
export interface Replica {
  /** Null makes the next page replace the whole replica. */
  cursor: string | null;
  /** True once the last page of the first sync has arrived. */
  isComplete: boolean;
  collections: Collections | null;
  propIndex: PropIndex;
  /** Props, warehouses, actors and decors that a pending create must not show again. */
  deletedIds: ReadonlySet<string>;
}

export const EMPTY_REPLICA: Replica = {
  cursor: null,
  isComplete: false,
  collections: null,
  propIndex: EMPTY_PROP_INDEX,
  deletedIds: new Set(),
};

function getCollections(page: ChangePage): Collections | null {
  const { production, members, warehouses, actors, decors } = page;
  return production && members && warehouses && actors && decors
    ? { production, members, warehouses, actors, decors }
    : null;
}

function getEntityIds({ warehouses, actors, decors }: Collections): string[] {
  return [...warehouses, ...actors, ...decors].map(({ id }) => id);
}

/** Returns the page's deleted props, and the entities that its collections no longer contain. */
export function getDeletedIds(replica: Replica, page: ChangePage): string[] {
  const collections = getCollections(page);
  if (!collections || !replica.collections || replica.cursor === null) {
    return page.deletedPropIds;
  }
  const remainingIds = new Set(getEntityIds(collections));
  const removedIds = getEntityIds(replica.collections).filter((id) => !remainingIds.has(id));
  return [...page.deletedPropIds, ...removedIds];
}

export function applyPage(replica: Replica, page: ChangePage): Replica {
  const base = replica.cursor === null ? EMPTY_REPLICA : replica;
  const updates: PropUpdates = new Map(page.props.map((prop) => [prop.id, prop]));
  page.deletedPropIds.forEach((id) => updates.set(id, null));
  const deletedIds = getDeletedIds(replica, page);

  return {
    cursor: page.cursor,
    isComplete: base.isComplete || !page.hasMore,
    collections: getCollections(page) ?? base.collections,
    propIndex: updatePropIndex(base.propIndex, updates),
    deletedIds:
      deletedIds.length > 0 ? new Set([...base.deletedIds, ...deletedIds]) : base.deletedIds,
  };
}
