import type { Database, DatabaseStore } from "~/services/types";
import { createTables } from "~/sync/replica/tables";
import { createSerialQueue } from "~/sync/serialQueue";

const CORRUPTION_MESSAGE = /malformed|corrupt|not a database/i;

function getDatabaseName(userId: string): string {
  return `replica-v1-${userId}.db`;
}

function isCorruption(error: unknown): boolean {
  return error instanceof SyntaxError || CORRUPTION_MESSAGE.test(String(error));
}

export async function deleteReplicaDatabase(
  databases: DatabaseStore,
  userId: string,
): Promise<void> {
  // Opening creates the file, and only an existing file can be deleted.
  const database = await databases.open(getDatabaseName(userId));
  await database.closeAsync();
  await databases.delete(getDatabaseName(userId));
}

/** One account's SQLite file. Tasks run one at a time, since transactions are not isolated. */
export class ReplicaDatabase {
  private readonly enqueue = createSerialQueue();
  private connection: Database | null = null;
  private isClosed = false;

  constructor(
    private readonly databases: DatabaseStore,
    private readonly userId: string,
    private readonly onRebuild: () => void,
  ) {}

  /** If the file is corrupt, replaces it with an empty one and runs `task` again. */
  run<Result>(task: (database: Database) => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      try {
        return await task(await this.connect());
      } catch (error) {
        if (!isCorruption(error)) {
          throw error;
        }
        await this.disconnect();
        await this.databases.delete(getDatabaseName(this.userId));
        this.onRebuild();
        return task(await this.connect());
      }
    });
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.enqueue(() => this.disconnect());
  }

  private async connect(): Promise<Database> {
    if (this.isClosed) {
      throw new Error(`The replica database of userId=${this.userId} is closed`);
    }
    if (!this.connection) {
      this.connection = await this.databases.open(getDatabaseName(this.userId));
      await createTables(this.connection).catch(async (error: unknown) => {
        await this.disconnect();
        throw error;
      });
    }
    return this.connection;
  }

  private async disconnect(): Promise<void> {
    const { connection } = this;
    this.connection = null;
    await connection?.closeAsync();
  }
}
