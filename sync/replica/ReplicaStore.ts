import type { DatabaseStore } from "~/services/types";
import { applyPage, EMPTY_REPLICA, type Replica } from "~/sync/replica/replica";
import { ReplicaDatabase } from "~/sync/replica/ReplicaDatabase";
import * as tables from "~/sync/replica/tables";
import type { ChangePage, PropEvent } from "~/types/entities";

interface ReplicaStoreOptions {
  databases: DatabaseStore;
  userId: string;
  onChange: () => void;
  onRebuild: () => void;
}

/** The replicas of one account: in SQLite, and in memory once loaded. */
export class ReplicaStore {
  private readonly replicas = new Map<string, Replica>();
  private readonly database: ReplicaDatabase;

  constructor(private readonly options: ReplicaStoreOptions) {
    this.database = new ReplicaDatabase(options.databases, options.userId, () => {
      this.replicas.forEach((_, productionId) => this.resetCursor(productionId));
      options.onRebuild();
    });
  }

  /** Returns undefined until `load` has resolved. */
  get(productionId: string): Replica | undefined {
    return this.replicas.get(productionId);
  }

  /** A replica that cannot be read counts as empty, so the feed fetches it again. */
  async load(productionId: string): Promise<Replica> {
    const loadedReplica = this.get(productionId);
    if (loadedReplica) {
      return loadedReplica;
    }
    const storedReplica = await this.database
      .run(async (database) => this.get(productionId) ?? tables.readReplica(database, productionId))
      .catch(() => EMPTY_REPLICA);
    return this.get(productionId) ?? this.set(productionId, storedReplica);
  }

  /** Keeps the rows on screen until the next page replaces them. */
  resetCursor(productionId: string): void {
    this.replicas.set(productionId, { ...(this.get(productionId) ?? EMPTY_REPLICA), cursor: null });
  }

  /** Resolves to false, storing nothing, if the replica is no longer at `requestCursor`. */
  async storePage(
    productionId: string,
    requestCursor: string | null,
    page: ChangePage,
  ): Promise<boolean> {
    if (page.cursor === requestCursor) {
      return this.get(productionId)?.cursor === requestCursor;
    }
    return this.database.run(async (database) => {
      const previous = this.get(productionId);
      if (previous?.cursor !== requestCursor) {
        return false;
      }
      const next = applyPage(previous, page);
      await tables.writePage(database, productionId, { previous, page, next });
      this.set(productionId, next);
      return true;
    });
  }

  remove(productionId: string): Promise<void> {
    return this.database.run(async (database) => {
      this.set(productionId, EMPTY_REPLICA);
      await tables.deleteReplica(database, productionId);
    });
  }

  findProductionOfProp(propId: string): Promise<string | null> {
    return this.database.run((database) => tables.readProductionIdOfProp(database, propId));
  }

  readEvents(propId: string): Promise<PropEvent[] | null> {
    return this.database.run((database) => tables.readEvents(database, propId));
  }

  storeEvents(propId: string, events: PropEvent[]): Promise<void> {
    return this.database.run((database) => tables.writeEvents(database, propId, events));
  }

  close(): Promise<void> {
    return this.database.close();
  }

  private set(productionId: string, replica: Replica): Replica {
    this.replicas.set(productionId, replica);
    this.options.onChange();
    return replica;
  }
}
