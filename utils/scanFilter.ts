/** A code has to leave the camera's view for this long before it acts again. */
export const RESCAN_DELAY_MS = 2000;

/** Turns the camera's reports, one per frame, into one action per label. */
export class ScanFilter {
  private readonly lastSeenTimes = new Map<string, number>();

  /** Records a report of `code` and returns whether the code has just come into view. */
  accept(code: string): boolean {
    const now = Date.now();
    const lastSeenTime = this.lastSeenTimes.get(code) ?? -Infinity;
    this.lastSeenTimes.set(code, now);
    return now - lastSeenTime > RESCAN_DELAY_MS;
  }

  clear(): void {
    this.lastSeenTimes.clear();
  }
}
