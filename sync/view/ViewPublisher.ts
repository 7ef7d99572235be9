import { shallow } from "zustand/vanilla/shallow";

import type { Unsubscribe } from "~/services/types";
import type { SyncContext } from "~/sync/context";
import { hasSameItems, reuseIfEqual } from "~/sync/identity";
import { EMPTY_REPLICA, type Replica } from "~/sync/replica/replica";
import type { CancelTimer } from "~/sync/runtime";
import { EMPTY_VIEW, updateViewContent, type ViewSource } from "~/sync/view/productionView";
import { listWaitingChanges } from "~/sync/view/waitingChanges";
import type { ProductionLoadState, ProductionView } from "~/types/sync";

/** The outcome of a production's last poll. */
type FeedState = "current" | "failed" | "removed";

interface CachedView extends ViewSource {
  view: ProductionView;
}

export const PUBLISH_DELAY_MS = 500;
const EMPTY_CACHE: CachedView = { replica: EMPTY_REPLICA, entries: [], view: EMPTY_VIEW };

function getLoadState(replica: Replica, feedState: FeedState | undefined): ProductionLoadState {
  if (feedState === "removed") {
    return "removed";
  }
  if (replica.collections) {
    return replica.isComplete ? "ready" : "syncing";
  }
  return feedState === "failed" ? "unavailable" : "loading";
}

/** Derives what screens read from the replicas and the outbox, and writes it to the store. */
export class ViewPublisher {
  private readonly cachedViews = new Map<string, CachedView>();
  private readonly feedStates = new Map<string, FeedState>();
  /** Two screens overlap during a transition. The last one is the open production. */
  private openHandles: { productionId: string }[] = [];
  private cancelScheduledPublish: CancelTimer | null = null;

  constructor(private readonly context: SyncContext) {}

  open(productionId: string): Unsubscribe {
    const handle = { productionId };
    this.openHandles.push(handle);
    this.publish();
    return () => {
      this.openHandles = this.openHandles.filter((other) => other !== handle);
      this.publish();
    };
  }

  setFeedState(productionId: string, feedState: FeedState): void {
    if (this.feedStates.get(productionId) !== feedState) {
      this.feedStates.set(productionId, feedState);
      this.publish();
    }
  }

  /** Lets a production that the account has joined again be opened. */
  clearRemoval(productionId: string): void {
    if (this.feedStates.get(productionId) === "removed") {
      this.setFeedState(productionId, "current");
    }
  }

  async loadView(productionId: string): Promise<ProductionView> {
    await this.context.replicas.load(productionId);
    return this.getView(productionId);
  }

  /** Coalesces the changes of the next `PUBLISH_DELAY_MS` into one `publish`. */
  schedulePublish(): void {
    this.cancelScheduledPublish ??= this.context.startTimer(() => this.publish(), PUBLISH_DELAY_MS);
  }

  /** Notifies no subscriber if nothing changed. */
  publish(): void {
    this.cancelScheduledPublish?.();
    this.cancelScheduledPublish = null;
    const { store, outbox, productions, userId } = this.context;
    const state = store.getState();
    const openId = this.openHandles.at(-1)?.productionId;
    const waitingChanges = listWaitingChanges(outbox.entries, userId);
    const uploadProgress = Object.fromEntries(
      Object.entries(state.uploadProgress).filter(([id]) => outbox.find(id)?.state === "uploading"),
    );
    const nextState = {
      ...state,
      productions: productions.items,
      openProduction: openId ? this.getView(openId) : null,
      waitingChanges: hasSameItems(state.waitingChanges, waitingChanges)
        ? state.waitingChanges
        : waitingChanges,
      uploadProgress: reuseIfEqual(state.uploadProgress, uploadProgress),
    };
    if (!shallow(state, nextState)) {
      store.setState(nextState);
    }
  }

  private getView(productionId: string): ProductionView {
    const { replicas, outbox, productions, userId } = this.context;
    const replica = replicas.get(productionId) ?? EMPTY_REPLICA;
    const entries = outbox.entries.filter(
      (entry) => entry.productionId === productionId && entry.state !== "rejected",
    );
    const cached = this.cachedViews.get(productionId) ?? EMPTY_CACHE;
    const previous = cached.view;
    const isContentCurrent = cached.replica === replica && hasSameItems(cached.entries, entries);
    const production = productions.find(productionId) ?? replica.collections?.production ?? null;

    const next: ProductionView = {
      ...(isContentCurrent
        ? previous
        : updateViewContent(previous, cached, { replica, entries }, userId)),
      id: productionId,
      loadState: getLoadState(replica, this.feedStates.get(productionId)),
      production: reuseIfEqual(previous.production, production),
    };
    const view = shallow(previous, next) ? previous : next;
    this.cachedViews.set(productionId, { replica, entries, view });
    return view;
  }
}
