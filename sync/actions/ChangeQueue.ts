import type { SyncContext } from "~/sync/context";
import { NEW_DELIVERY, type Change, type OutboxEntry } from "~/sync/outbox/entries";
import type { Sender } from "~/sync/outbox/Sender";
import { createSerialQueue } from "~/sync/serialQueue";
import type { ViewPublisher } from "~/sync/view/ViewPublisher";
import type { ChangeSubject, ProductionView } from "~/types/sync";

export interface ChangeDraft {
  change: Change;
  subject: ChangeSubject;
  /** The id of an entry to replace. */
  entryId?: string;
  /** The `updatedAt` of each prop that the user saw, which the change must supersede. */
  seenTimestamps?: string[];
}

/** Turns user actions into outbox entries, one at a time, so that each sees the previous ones. */
export class ChangeQueue {
  private readonly enqueue = createSerialQueue();

  constructor(
    private readonly context: SyncContext,
    private readonly views: ViewPublisher,
    private readonly sender: Sender,
  ) {}

  /** Resolves once the entries are on disk and on screen. */
  add(productionId: string, createDrafts: (view: ProductionView) => ChangeDraft[]): Promise<void> {
    return this.enqueue(async () => {
      const drafts = createDrafts(await this.views.loadView(productionId));
      try {
        await this.context.outbox.put(this.createEntries(productionId, drafts));
      } finally {
        this.views.publish();
        this.scheduleDispatch();
      }
    });
  }

  /** Lets the change be painted before its request starts. Android runs no timer in the background. */
  private scheduleDispatch(): void {
    const { services, startTimer } = this.context;
    if (services.appState.isForeground()) {
      startTimer(() => this.sender.dispatch(), 0);
    } else {
      this.sender.dispatch();
    }
  }

  private createEntries(productionId: string, drafts: ChangeDraft[]): OutboxEntry[] {
    const { outbox, clock, services } = this.context;
    let latestTimestamp =
      outbox.entries.findLast(({ state }) => state !== "rejected")?.createdAt ?? "";
    return drafts.map(({ change, subject, entryId, seenTimestamps = [] }) => {
      latestTimestamp = clock.createTimestamp([latestTimestamp, ...seenTimestamps]);
      const id = entryId ?? services.generateId();
      return { ...change, ...NEW_DELIVERY, id, productionId, subject, createdAt: latestTimestamp };
    });
  }
}
