import type { KeyValueStore } from "~/services/types";
import { CLOCK_OFFSET_KEY } from "~/sync/storageKeys";
import { readStoredJson, tryWriteJson } from "~/sync/storedJson";

/** Smaller differences are network latency, and storing them would make every poll write. */
const MIN_STORED_CHANGE_MS = 2000;

/** The phone's clock, corrected by the server's. */
export class Clock {
  private offsetMs = 0;
  private storedOffsetMs = 0;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly getLocalTime: () => number,
  ) {}

  async load(): Promise<void> {
    this.storedOffsetMs = (await readStoredJson<number>(this.keyValueStore, CLOCK_OFFSET_KEY)) ?? 0;
    this.offsetMs = this.storedOffsetMs;
  }

  /** Latency is not compensated, so the corrected time is never ahead of the server's. */
  async correct(serverTime: string): Promise<void> {
    this.offsetMs = Date.parse(serverTime) - this.getLocalTime();
    if (Math.abs(this.offsetMs - this.storedOffsetMs) >= MIN_STORED_CHANGE_MS) {
      this.storedOffsetMs = this.offsetMs;
      await tryWriteJson(this.keyValueStore, CLOCK_OFFSET_KEY, this.offsetMs);
    }
  }

  /** Returns the corrected time, or 1 ms after the latest of `earlierTimestamps` if that is later. */
  createTimestamp(earlierTimestamps: string[]): string {
    const now = new Date(this.getLocalTime() + this.offsetMs).toISOString();
    const latest = earlierTimestamps.reduce(
      (first, second) => (first > second ? first : second),
      "",
    );
    return now > latest ? now : new Date(Date.parse(latest) + 1).toISOString();
  }
}
