import { announceDataRemoval } from "~/sync/accountData";
import type { SyncContext } from "~/sync/context";
import { isWaiting } from "~/sync/outbox/entries";
import { withdrawEntries } from "~/sync/outbox/refusals";
import type { ThumbnailPrefetcher } from "~/sync/ThumbnailPrefetcher";
import type { ViewPublisher } from "~/sync/view/ViewPublisher";

/** Drops the data of a production that the account can no longer read, except unsent photos and notes. */
export class ProductionRemover {
  private readonly leavingIds = new Set<string>();

  constructor(
    private readonly context: SyncContext,
    private readonly views: ViewPublisher,
    private readonly thumbnails: ThumbnailPrefetcher,
  ) {}

  async handleLostAccess(productionId: string, isDeleted: boolean): Promise<void> {
    const production = this.context.productions.find(productionId);
    if (production && !this.leavingIds.has(productionId)) {
      this.context.notify({
        type: "membershipEnded",
        productionId,
        productionName: production.name,
        isDeleted,
      });
    }
    await this.remove(productionId);
  }

  /** Runs the request that leaves or deletes the production. The user gets no notice of it. */
  async leave(productionId: string, sendRequest: () => Promise<void>): Promise<void> {
    this.leavingIds.add(productionId);
    try {
      await sendRequest();
      await this.remove(productionId);
    } finally {
      this.leavingIds.delete(productionId);
    }
  }

  /** The list entry goes last: while it exists, a refresh repeats an interrupted removal. */
  private async remove(productionId: string): Promise<void> {
    const { services, userId, outbox, replicas, productions } = this.context;
    const entries = outbox.entries.filter((entry) => entry.productionId === productionId);
    this.views.setFeedState(productionId, "removed");
    await Promise.allSettled([
      withdrawEntries(this.context, entries.filter(isWaiting), "membership_ended"),
      outbox.remove(entries.filter(({ state }) => state === "acknowledged")),
      replicas.remove(productionId),
      this.thumbnails.clearCache(),
      announceDataRemoval({ services, userId, productionId, isAccountDeleted: false }),
    ]);
    await productions.remove(productionId);
  }
}
