import { POLL_INTERVAL_MS } from "~/constants/limits";
import type { Unsubscribe } from "~/services/types";
import type { SyncContext } from "~/sync/context";
import type { Sender } from "~/sync/outbox/Sender";
import type { Poller } from "~/sync/Poller";

interface PollTriggerOptions {
  context: SyncContext;
  poller: Poller;
  sender: Sender;
  subscribeToRevisions(productionId: string, onRevision: () => void): Unsubscribe;
}

/** Polls on the interval, and early on a socket event, push message, reconnection or foreground. */
export function startPollTriggers({
  context,
  poller,
  sender,
  subscribeToRevisions,
}: PollTriggerOptions): void {
  const { services, store, outbox, signal } = context;
  let socket: { productionId: string; disconnect: Unsubscribe } | null = null;

  function getVisibleProductionId(): string | null {
    const view = store.getState().openProduction;
    const isVisible = view && view.loadState !== "removed" && services.appState.isForeground();
    return isVisible && !signal.aborted ? view.id : null;
  }

  /** Returns the visible production, and those whose acknowledged entries wait for a poll. */
  function getActiveProductionIds(): string[] {
    const ids = outbox.entries
      .filter(({ state }) => state === "acknowledged")
      .map(({ productionId }) => productionId);
    const visibleId = getVisibleProductionId();
    return [...new Set(visibleId ? [visibleId, ...ids] : ids)];
  }

  function pollAll(productionIds: string[]): void {
    productionIds.forEach((productionId) => void poller.poll(productionId));
  }

  function pollOnInterval(): void {
    if (services.appState.isForeground()) {
      pollAll(getActiveProductionIds().filter((productionId) => !poller.isPolling(productionId)));
    }
    context.startTimer(pollOnInterval, POLL_INTERVAL_MS);
  }

  function updateSocket(): void {
    const productionId = getVisibleProductionId();
    if (productionId === (socket?.productionId ?? null)) {
      return;
    }
    socket?.disconnect();
    socket = productionId
      ? {
          productionId,
          disconnect: subscribeToRevisions(productionId, () => pollAll([productionId])),
        }
      : null;
  }

  const subscriptions = [
    store.subscribe(updateSocket),
    services.push.onMessage(({ productionId }) => {
      const isKnown = productionId && context.productions.find(productionId);
      pollAll(isKnown ? [productionId] : getActiveProductionIds());
    }),
    services.network.subscribe((isOnline) => {
      context.setOnline(isOnline);
      if (isOnline) {
        pollAll(getActiveProductionIds());
      }
    }),
    services.appState.subscribe((isForeground) => {
      updateSocket();
      if (isForeground) {
        sender.resume();
        pollAll(getActiveProductionIds());
      }
    }),
  ];
  signal.addEventListener("abort", () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    updateSocket();
  });
  pollOnInterval();
}
