import { ApiError, isRefusal } from "~/api/errors";
import { getChanges } from "~/api/productions";
import type { SyncContext } from "~/sync/context";
import type { OutboxEntry } from "~/sync/outbox/entries";
import type { ChangePage } from "~/types/entities";

interface PollListeners {
  /** A complete poll is stored, so the replica contains the results of `settledEntries`. */
  onSuccess(productionId: string, settledEntries: OutboxEntry[]): Promise<void>;
  onFailure(productionId: string): void;
  onCursorExpired(productionId: string): Promise<void>;
  onAccessLost(productionId: string, isDeleted: boolean): Promise<void>;
}

interface PageRequest {
  cursor: string | null;
  page: Promise<ChangePage>;
}

/** Reads the change feed into the replica, one request at a time per production. */
export class Poller {
  private readonly runningPolls = new Map<string, Promise<boolean>>();
  private readonly nextPolls = new Map<string, Promise<boolean>>();
  private isStorageFull = false;

  constructor(
    private readonly context: SyncContext,
    private readonly listeners: PollListeners,
  ) {}

  isPolling(productionId: string): boolean {
    return this.runningPolls.has(productionId);
  }

  /**
   * Resolves, to whether the API answered, after a poll that starts no earlier than this call.
   * All calls during a running poll share the next one.
   */
  poll(productionId: string): Promise<boolean> {
    const runningPoll = this.runningPolls.get(productionId);
    if (!runningPoll) {
      const poll = this.runPoll(productionId).finally(() => this.runningPolls.delete(productionId));
      this.runningPolls.set(productionId, poll);
      return poll;
    }
    const nextPoll =
      this.nextPolls.get(productionId) ??
      runningPoll.then(() => {
        this.nextPolls.delete(productionId);
        return this.poll(productionId);
      });
    this.nextPolls.set(productionId, nextPoll);
    return nextPoll;
  }

  private async runPoll(productionId: string): Promise<boolean> {
    const { outbox } = this.context;
    const acknowledgedEntries = outbox.entries.filter(
      (entry) => entry.productionId === productionId && entry.state === "acknowledged",
    );
    try {
      await this.readPages(productionId);
      this.isStorageFull = false;
      this.context.setOnline(true);
      await this.listeners.onSuccess(productionId, acknowledgedEntries);
      return true;
    } catch (error) {
      return !this.context.signal.aborted && this.handleFailure(productionId, error);
    }
  }

  private requestPage(productionId: string, cursor: string | null): PageRequest {
    const { client, clock } = this.context;
    const page = getChanges(client, productionId, cursor).then(async (response) => {
      await clock.correct(response.serverTime);
      return response;
    });
    // A request is never awaited if the page before it could not be stored.
    page.catch(() => undefined);
    return { cursor, page };
  }

  /** Downloads each page while the one before it is being stored. */
  private async readPages(productionId: string): Promise<void> {
    const { replicas, productions } = this.context;
    let nextRequest: PageRequest | undefined;
    for (;;) {
      const { cursor } = await replicas.load(productionId);
      const request: PageRequest =
        nextRequest?.cursor === cursor ? nextRequest : this.requestPage(productionId, cursor);
      try {
        const page = await request.page;
        nextRequest = page.hasMore ? this.requestPage(productionId, page.cursor) : undefined;
        const isStored = await replicas.storePage(productionId, cursor, page);
        if (isStored && page.production) {
          await productions.upsert(page.production);
        }
        if (isStored && !page.hasMore) {
          return;
        }
      } catch (error) {
        if (cursor === null || !isRefusal(error, 410)) {
          throw error;
        }
        replicas.resetCursor(productionId);
        await this.listeners.onCursorExpired(productionId);
      }
    }
  }

  private async handleFailure(productionId: string, error: unknown): Promise<boolean> {
    if (isRefusal(error, 403, 404)) {
      this.context.setOnline(true);
      await this.listeners.onAccessLost(productionId, error.status === 404);
      return true;
    }
    if (error instanceof ApiError) {
      this.context.setOnline(false);
    } else if (!this.isStorageFull) {
      this.isStorageFull = true;
      this.context.notify({ type: "storageFull" });
    }
    this.listeners.onFailure(productionId);
    return false;
  }
}
