import { listPropEvents } from "~/api/props";
import type { SyncContext } from "~/sync/context";
import { getTargetIds, type OutboxEntry } from "~/sync/outbox/entries";
import type { PropHistory } from "~/sync/types";
import type { PropChanges, PropEvent, PropHistoryEvent } from "~/types/entities";
import type { ProductionView } from "~/types/sync";

type EventValues = Pick<PropEvent, "type" | "from" | "to">;

function describeEdit(
  changes: PropChanges,
  previousStatus: string | null,
  view: ProductionView | null,
): EventValues[] {
  const { status, note, currentLocation, warehouseId, isDamaged } = changes;
  const warehouseName = view?.warehouses.find(({ id }) => id === warehouseId)?.name ?? null;
  const events: (EventValues | false)[] = [
    status !== undefined && { type: "status", from: previousStatus, to: status },
    note !== undefined && { type: "note", from: null, to: note },
    currentLocation !== undefined && { type: "location", from: null, to: currentLocation },
    warehouseId !== undefined && { type: "warehouse", from: null, to: warehouseName },
    isDamaged !== undefined && { type: "damage", from: String(!isDamaged), to: String(isDamaged) },
  ];
  return events.filter((event) => event !== false);
}

function describeEntry(
  entry: OutboxEntry,
  propId: string,
  view: ProductionView | null,
): EventValues[] {
  switch (entry.kind) {
    case "capture":
      return [{ type: "created", from: null, to: null }];
    case "addPhoto":
      return [{ type: "photo_added", from: null, to: entry.photo.id }];
    case "editProps":
      return entry.edits
        .filter(({ propIds }) => propIds.includes(propId))
        .flatMap(({ changes, previousStatus }) =>
          describeEdit(changes, previousStatus ?? null, view),
        );
    default:
      return [];
  }
}

/** Matches creations and photos without their time, which the server may have clamped. */
function isRecorded(pending: PropEvent, events: PropEvent[]): boolean {
  const isUnique = pending.type === "created" || pending.type === "photo_added";
  return events.some(
    ({ type, at, to }) =>
      type === pending.type && (isUnique ? to === pending.to : at === pending.at),
  );
}

export function createPropHistory({
  client,
  replicas,
  outbox,
  store,
  userId,
}: SyncContext): PropHistory {
  function listPendingEvents(propId: string): PropHistoryEvent[] {
    const view = store.getState().openProduction;
    const userDisplayName =
      view?.members.find((member) => member.userId === userId)?.displayName ?? null;
    return outbox.entries
      .filter((entry) => entry.state !== "rejected" && getTargetIds(entry).includes(propId))
      .flatMap((entry) =>
        describeEntry(entry, propId, view).map((values) => ({
          ...values,
          id: `${entry.id}/${values.type}`,
          propId,
          userId,
          userDisplayName,
          at: entry.createdAt,
          isSuperseded: false,
          isPending: true,
        })),
      );
  }

  return {
    readStoredEvents: (propId) => replicas.readEvents(propId).catch(() => null),

    async fetchEvents(propId) {
      const events = await listPropEvents(client, propId);
      // The stored copy is a cache, and the poller reports full storage.
      await replicas.storeEvents(propId, events).catch(() => undefined);
      return events;
    },

    addPendingEvents(propId, events) {
      const pendingEvents = listPendingEvents(propId).filter((event) => !isRecorded(event, events));
      return [...events, ...pendingEvents]
        .reverse()
        .sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
    },
  };
}
