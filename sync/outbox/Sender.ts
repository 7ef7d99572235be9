import { ApiError, getErrorCode, LocalError } from "~/api/errors";
import { MAX_ATTEMPT_COUNT, MAX_CONCURRENT_UPLOAD_COUNT } from "~/constants/limits";
import type { SyncContext } from "~/sync/context";
import {
  getPropIdsBeingDeleted,
  isReadyToUpload,
  isWaiting,
  NEW_DELIVERY,
  type OutboxEntry,
} from "~/sync/outbox/entries";
import { isPermanentFailure, refuseEntry } from "~/sync/outbox/refusals";
import { getRetryDelayMs, selectNextUploads, selectNextWrites } from "~/sync/outbox/schedule";
import { sendPhoto } from "~/sync/outbox/sendPhoto";
import { sendWrite } from "~/sync/outbox/sendWrite";
import { requeueAfterRestore } from "~/sync/outbox/settlement";
import type { Poller } from "~/sync/Poller";
import type { CancelTimer } from "~/sync/runtime";

export const MIN_BACKLOG_ENTRY_COUNT = 10;

interface Attempt {
  entry: OutboxEntry;
  controller: AbortController;
  completion: Promise<void>;
  /** Set if a restore from a backup was detected meanwhile, which makes a refusal unreliable. */
  isOutdated?: boolean;
}

/** Sends the outbox: one JSON write at a time per production, and photo uploads beside them. */
export class Sender {
  private readonly attempts = new Map<string, Attempt>();
  private readonly retryTimers = new Map<string, CancelTimer>();
  /** Set while the API is unreachable, which pauses every entry. */
  private cancelPause: CancelTimer | null = null;
  private pauseCount = 0;

  constructor(
    private readonly context: SyncContext,
    private readonly poller: Poller,
  ) {
    context.signal.addEventListener("abort", () =>
      this.attempts.forEach(({ controller }) => controller.abort()),
    );
  }

  isSendingBacklog(): boolean {
    return this.attempts.size > 0 && this.context.outbox.entries.length >= MIN_BACKLOG_ENTRY_COUNT;
  }

  /** Starts every request that may run now. */
  dispatch(): void {
    const { outbox, signal } = this.context;
    this.abortCancelledUploads();
    if (signal.aborted || this.cancelPause) {
      return;
    }
    const runningEntries = [...this.attempts.values()].map(({ entry }) => entry);
    const runningWrites = runningEntries.filter((entry) => !isReadyToUpload(entry));
    const freeSlotCount =
      MAX_CONCURRENT_UPLOAD_COUNT - runningEntries.filter(isReadyToUpload).length;
    const isDue = ({ id }: OutboxEntry) => !this.attempts.has(id) && !this.retryTimers.has(id);

    const writes = selectNextWrites(outbox.entries)
      .filter(isDue)
      .filter((entry) =>
        runningWrites.every(({ productionId }) => productionId !== entry.productionId),
      );
    const uploads = selectNextUploads(outbox.entries).filter(isDue).slice(0, freeSlotCount);
    [...writes, ...uploads].forEach((entry) => this.startAttempt(entry));
  }

  /** Ends the pause and every backoff delay. */
  resume(): void {
    this.cancelPause?.();
    this.cancelPause = null;
    this.retryTimers.forEach((cancelTimer) => cancelTimer());
    this.retryTimers.clear();
    this.dispatch();
  }

  /** Gives the entries a fresh set of attempts, starting now. */
  async retry(entries: readonly OutboxEntry[]): Promise<void> {
    const idleEntries = entries.filter((entry) => isWaiting(entry) && !this.attempts.has(entry.id));
    await this.context.outbox.update(idleEntries, NEW_DELIVERY);
    this.resume();
  }

  /** Sends the production's entries again, in order, to a server that was restored from a backup. */
  async resendAfterRestore(productionId: string): Promise<void> {
    this.attempts.forEach((attempt) => {
      attempt.isOutdated ||= attempt.entry.productionId === productionId;
    });
    await requeueAfterRestore(this.context, productionId);
    this.dispatch();
  }

  /** Resolves when the production has no waiting entry, and rejects if one cannot be sent now. */
  async drain(productionId: string): Promise<void> {
    const { outbox, store } = this.context;
    this.resume();
    while (
      outbox.entries.some((entry) => entry.productionId === productionId && isWaiting(entry))
    ) {
      if (this.attempts.size === 0) {
        throw store.getState().isOnline
          ? new LocalError("changes_waiting")
          : new ApiError("unreachable");
      }
      await Promise.race([...this.attempts.values()].map(({ completion }) => completion));
    }
  }

  private abortCancelledUploads(): void {
    const { outbox } = this.context;
    const deletedPropIds = getPropIdsBeingDeleted(outbox.entries);
    this.attempts.forEach(({ entry, controller }) => {
      if (
        isReadyToUpload(entry) &&
        (deletedPropIds.has(entry.propId) || !this.findCurrent(entry))
      ) {
        controller.abort();
      }
    });
  }

  private startAttempt(entry: OutboxEntry): void {
    const controller = new AbortController();
    const completion = this.send(entry, controller)
      .catch((error: unknown) => this.handleFailure(entry, error, controller.signal))
      .finally(() => {
        this.attempts.delete(entry.id);
        this.dispatch();
        this.pollIfDrained(entry);
      });
    this.attempts.set(entry.id, { entry, controller, completion });
  }

  private async send(entry: OutboxEntry, controller: AbortController): Promise<void> {
    const { outbox } = this.context;
    const isUpload = isReadyToUpload(entry);
    if (isUpload) {
      await outbox.update<OutboxEntry>([entry], { state: "uploading" });
      await sendPhoto(this.context, entry, controller);
    } else {
      await sendWrite(this.context, this.poller, entry);
    }
    this.pauseCount = 0;
    if (!this.findCurrent(entry)) {
      return;
    }
    await (entry.kind === "capture" && !entry.isPropCreated
      ? outbox.update([entry], { ...NEW_DELIVERY, isPropCreated: true })
      : outbox.update([entry], { ...NEW_DELIVERY, state: "acknowledged" }));
    this.context.setOnline(true);
  }

  private async handleFailure(
    sentEntry: OutboxEntry,
    error: unknown,
    uploadSignal: AbortSignal,
  ): Promise<void> {
    const { outbox, signal } = this.context;
    const errorCode = getErrorCode(error);
    const isCancelled = uploadSignal.aborted && errorCode !== "timeout";
    // The poll tells an outage from a failure of this entry, and notices an ended membership or session.
    const isApiReachable = isCancelled || (await this.poller.poll(sentEntry.productionId));
    const entry = this.findCurrent(sentEntry);
    if (!entry || signal.aborted) {
      return;
    }

    if (isPermanentFailure(error) && !this.attempts.get(entry.id)?.isOutdated) {
      await refuseEntry(this.context, entry, errorCode);
    } else if (isApiReachable && !isCancelled) {
      await this.countFailedAttempt(entry, errorCode);
    } else {
      if (!isApiReachable) {
        this.pause();
      }
      await outbox.update(entry.state === "uploading" ? [entry] : [], { state: "queued" });
    }
  }

  private async countFailedAttempt(entry: OutboxEntry, errorCode: string): Promise<void> {
    const attemptCount = entry.attemptCount + 1;
    const state = attemptCount < MAX_ATTEMPT_COUNT ? "queued" : "failed";
    if (state === "queued") {
      const cancelTimer = this.context.startTimer(() => {
        this.retryTimers.delete(entry.id);
        this.dispatch();
      }, getRetryDelayMs(attemptCount));
      this.retryTimers.set(entry.id, cancelTimer);
    }
    await this.context.outbox.update([entry], { state, attemptCount, errorCode });
  }

  private pause(): void {
    this.cancelPause ??= this.context.startTimer(() => {
      this.cancelPause = null;
      this.dispatch();
    }, getRetryDelayMs(++this.pauseCount));
  }

  /** Polls once per burst of writes, and after each upload, so that acknowledged entries settle. */
  private pollIfDrained(entry: OutboxEntry): void {
    const hasRunningWrite = [...this.attempts.values()].some(
      (attempt) =>
        attempt.entry.productionId === entry.productionId && !isReadyToUpload(attempt.entry),
    );
    if (!hasRunningWrite && this.context.outbox.find(entry.id)?.state === "acknowledged") {
      void this.poller.poll(entry.productionId);
    }
  }

  /** Returns undefined if the entry was discarded, rejected or replaced since it was sent. */
  private findCurrent(sentEntry: OutboxEntry): OutboxEntry | undefined {
    const entry = this.context.outbox.find(sentEntry.id);
    return entry && isWaiting(entry) && entry.createdAt === sentEntry.createdAt ? entry : undefined;
  }
}
