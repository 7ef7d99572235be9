import type { OutboxEntry } from "~/sync/outbox/entries";
import type { Replica } from "~/sync/replica/replica";
import type { Collections } from "~/types/entities";

export type EditableCollections = Pick<Collections, "warehouses" | "actors" | "decors">;

/** Returns the replica's warehouses, actors and decors with `entries` applied. */
export function applyCollectionEntries(
  replica: Replica,
  entries: OutboxEntry[],
): EditableCollections {
  const warehouses = new Map(replica.collections?.warehouses.map((item) => [item.id, item]));
  const actors = new Map(replica.collections?.actors.map((item) => [item.id, item]));
  const decors = new Map(replica.collections?.decors.map((item) => [item.id, item]));

  for (const entry of entries) {
    if (!("entityId" in entry) || replica.deletedIds.has(entry.entityId)) {
      continue;
    }
    const { entityId: id, productionId, createdAt } = entry;
    const warehouse = warehouses.get(id);
    if (entry.kind === "createWarehouse" && !warehouse) {
      warehouses.set(id, { ...entry.fields, id, productionId, createdAt });
    } else if (entry.kind === "editWarehouse" && warehouse) {
      warehouses.set(id, { ...warehouse, ...entry.fields });
    } else if (entry.kind === "createActor" && !actors.has(id)) {
      actors.set(id, { id, productionId, name: entry.name });
    } else if (entry.kind === "createDecor" && !decors.has(id)) {
      decors.set(id, { id, productionId, name: entry.name });
    }
  }
  return {
    warehouses: [...warehouses.values()],
    actors: [...actors.values()],
    decors: [...decors.values()],
  };
}
