import { LocalError } from "~/api/errors";
import type { FileStore, KeyValueStore } from "~/services/types";
import { isPhotoEntry, type OutboxEntry } from "~/sync/outbox/entries";
import { createSerialQueue } from "~/sync/serialQueue";
import { getOutboxKey } from "~/sync/storageKeys";
import { parseStoredJson, tryWriteJson } from "~/sync/storedJson";

const FORMAT_VERSION = 1;

/** The session ended while an action was running. */
export class OutboxClosedError extends Error {}

interface StoredEntry {
  version: number;
  entry: OutboxEntry;
}

interface OutboxOptions {
  keyValueStore: KeyValueStore;
  files: FileStore;
  userId: string;
  onChange: () => void;
}

/**
 * One account's entries, each under its own key. Only `put` must reach the disk: after a failed
 * update or removal, a restart replays an older state of the entry, and every request is idempotent.
 */
export class Outbox {
  /** Oldest first. */
  entries: readonly OutboxEntry[] = [];
  private readonly enqueue = createSerialQueue();
  private isClosed = false;

  constructor(private readonly options: OutboxOptions) {}

  /** Leaves a damaged entry, or one of another format version, on disk without sending it. */
  async load(): Promise<void> {
    const { keyValueStore } = this.options;
    const keys = (await keyValueStore.getAllKeys()).filter((key) =>
      key.startsWith(this.getKey("")),
    );
    this.entries = (await keyValueStore.multiGet(keys))
      .map(([, text]) => parseStoredJson<StoredEntry>(text))
      .flatMap((stored) => (stored?.version === FORMAT_VERSION ? [stored.entry] : []))
      .map((entry): OutboxEntry =>
        entry.state === "uploading" ? { ...entry, state: "queued" } : entry,
      )
      .sort((first, second) => (first.createdAt < second.createdAt ? -1 : 1));
  }

  find(entryId: string): OutboxEntry | undefined {
    return this.entries.find(({ id }) => id === entryId);
  }

  /** Appends entries once they are on disk. An entry replaces an earlier one with the same id. */
  put(entries: OutboxEntry[]): Promise<void> {
    return this.enqueue(async () => {
      if (this.isClosed) {
        throw new OutboxClosedError(`The outbox of userId=${this.options.userId} is closed`);
      }
      const storedEntries: OutboxEntry[] = [];
      try {
        for (const entry of entries) {
          const stored: StoredEntry = { version: FORMAT_VERSION, entry };
          await this.options.keyValueStore.setItem(this.getKey(entry.id), JSON.stringify(stored));
          storedEntries.push(entry);
        }
      } catch (cause) {
        throw new LocalError("storage_full", { cause });
      } finally {
        this.setEntries([...this.getEntriesExcept(storedEntries), ...storedEntries]);
      }
    });
  }

  /**
   * Changes the entries in memory at once, and resolves to whether they also reached the disk.
   * Ignores those that were removed meanwhile.
   */
  async update<Entry extends OutboxEntry>(
    entries: Entry[],
    changes: Partial<Entry>,
  ): Promise<boolean> {
    if (this.isClosed || entries.length === 0) {
      return !this.isClosed;
    }
    const ids = new Set(entries.map(({ id }) => id));
    this.setEntries(
      this.entries.map((entry) => (ids.has(entry.id) ? { ...entry, ...changes } : entry)),
    );
    return this.enqueue(async () => {
      const results: boolean[] = [];
      for (const entry of this.entries.filter(({ id }) => ids.has(id))) {
        const stored: StoredEntry = { version: FORMAT_VERSION, entry };
        results.push(await tryWriteJson(this.options.keyValueStore, this.getKey(entry.id), stored));
      }
      return results.every(Boolean);
    });
  }

  /** Removes the entries, and the photo files that no other entry uses. */
  async remove(entries: readonly OutboxEntry[]): Promise<void> {
    if (this.isClosed || entries.length === 0) {
      return;
    }
    this.setEntries(this.getEntriesExcept(entries));
    await this.enqueue(async () => {
      for (const entry of entries) {
        await this.deleteStoredEntry(entry).catch(() => undefined);
      }
    });
  }

  /** Resolves when the pending writes are on disk. */
  async close(): Promise<void> {
    await this.enqueue(async () => {
      this.isClosed = true;
    });
  }

  private async deleteStoredEntry(entry: OutboxEntry): Promise<void> {
    await this.options.keyValueStore.removeItem(this.getKey(entry.id));
    if (!isPhotoEntry(entry)) {
      return;
    }
    const { fileName } = entry.photo;
    if (!this.entries.some((other) => isPhotoEntry(other) && other.photo.fileName === fileName)) {
      await this.options.files.delete(fileName);
    }
  }

  private getEntriesExcept(excludedEntries: readonly OutboxEntry[]): OutboxEntry[] {
    const excludedIds = new Set(excludedEntries.map(({ id }) => id));
    return this.entries.filter(({ id }) => !excludedIds.has(id));
  }

  private setEntries(entries: OutboxEntry[]): void {
    this.entries = entries;
    this.options.onChange();
  }

  private getKey(entryId: string): string {
    return getOutboxKey(this.options.userId, entryId);
  }
}
