import type { DraftDetails } from "~/types/capture";
import type { ProductionView } from "~/types/sync";

const MAX_SUGGESTION_COUNT = 4;

type Collections = Pick<ProductionView, "loadState" | "warehouses" | "decors" | "actors">;

function findId(entities: { id: string }[], id: string | null | undefined): string | undefined {
  return entities.find((entity) => entity.id === id)?.id;
}

/** Drops the choices that `production` does not have, and defaults to no warehouse if it has none. */
export function resolveDetails(details: DraftDetails, production: Collections): DraftDetails {
  const hasNoWarehouses = production.loadState !== "loading" && production.warehouses.length === 0;
  return {
    name: details.name,
    warehouseId:
      details.warehouseId === null || hasNoWarehouses
        ? null
        : findId(production.warehouses, details.warehouseId),
    decorId: findId(production.decors, details.decorId) ?? null,
    actorId: findId(production.actors, details.actorId) ?? null,
  };
}

/** Returns the most recently used few of `tags` and the selected one, in the order of `tags`. */
export function listSuggestedTags<Tag extends { id: string }>(
  tags: Tag[],
  recentIds: (string | null)[],
  selectedId: string | null,
): Tag[] {
  const tagIds = tags.map((tag) => tag.id);
  const rankedIds = [...new Set([...recentIds, ...tagIds])].filter(
    (id) => id !== null && tagIds.includes(id),
  );
  const suggestedIds = [...rankedIds.slice(0, MAX_SUGGESTION_COUNT), selectedId];
  return tags.filter((tag) => suggestedIds.includes(tag.id));
}
