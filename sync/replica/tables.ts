import type { Database } from "~/services/types";
import { EMPTY_PROP_INDEX, updatePropIndex } from "~/sync/replica/propIndex";
import { EMPTY_REPLICA, getDeletedIds, type Replica } from "~/sync/replica/replica";
import type { ChangePage, PropEvent, ServerProp } from "~/types/entities";

// Rows travel as one JSON text per statement: a native call per row is too slow for 5,000 props.

const TABLE_NAMES = ["replicas", "props", "deleted_ids", "prop_events"];

type ReplicaHeader = Pick<Replica, "cursor" | "isComplete" | "collections">;

export async function createTables(database: Database): Promise<void> {
  await database.execAsync(`
    CREATE TABLE IF NOT EXISTS replicas (production_id TEXT PRIMARY KEY, data TEXT NOT NULL);
    CREATE TABLE IF NOT EXISTS props (id TEXT PRIMARY KEY, production_id TEXT NOT NULL, data TEXT NOT NULL);
    CREATE INDEX IF NOT EXISTS props_by_production ON props (production_id);
    CREATE TABLE IF NOT EXISTS deleted_ids (id TEXT PRIMARY KEY, production_id TEXT NOT NULL);
    CREATE TABLE IF NOT EXISTS prop_events (prop_id TEXT PRIMARY KEY, production_id TEXT NOT NULL, data TEXT NOT NULL);
  `);
}

async function selectJson<Value>(
  database: Database,
  source: string,
  key: string,
): Promise<Value | null> {
  const [row] = await database.getAllAsync<{ data: string | null }>(source, [key]);
  return row?.data ? (JSON.parse(row.data) as Value) : null;
}

export async function readReplica(database: Database, productionId: string): Promise<Replica> {
  const header = await selectJson<ReplicaHeader>(
    database,
    "SELECT data FROM replicas WHERE production_id = ?",
    productionId,
  );
  if (!header) {
    return EMPTY_REPLICA;
  }
  const props = await selectJson<ServerProp[]>(
    database,
    "SELECT '[' || group_concat(data) || ']' AS data FROM props WHERE production_id = ?",
    productionId,
  );
  const deletedIds = await selectJson<string[]>(
    database,
    "SELECT json_group_array(id) AS data FROM deleted_ids WHERE production_id = ?",
    productionId,
  );
  return {
    ...header,
    propIndex: updatePropIndex(EMPTY_PROP_INDEX, new Map(props?.map((prop) => [prop.id, prop]))),
    deletedIds: new Set(deletedIds),
  };
}

async function deleteRows(database: Database, productionId: string): Promise<void> {
  for (const tableName of TABLE_NAMES) {
    await database.runAsync(`DELETE FROM ${tableName} WHERE production_id = ?`, [productionId]);
  }
}

export function deleteReplica(database: Database, productionId: string): Promise<void> {
  return database.withTransactionAsync(() => deleteRows(database, productionId));
}

async function writeDeletions(
  database: Database,
  productionId: string,
  ids: string[],
): Promise<void> {
  const idsJson = JSON.stringify(ids);
  await database.runAsync("DELETE FROM props WHERE id IN (SELECT value FROM json_each(?))", [
    idsJson,
  ]);
  await database.runAsync(
    "DELETE FROM prop_events WHERE prop_id IN (SELECT value FROM json_each(?))",
    [idsJson],
  );
  await database.runAsync("INSERT OR IGNORE INTO deleted_ids SELECT value, ? FROM json_each(?)", [
    productionId,
    idsJson,
  ]);
}

/** Stores `page`, which turned `previous` into `next`, and its cursor in one transaction. */
export function writePage(
  database: Database,
  productionId: string,
  { previous, page, next }: { previous: Replica; page: ChangePage; next: Replica },
): Promise<void> {
  const { cursor, isComplete, collections } = next;
  const header: ReplicaHeader = { cursor, isComplete, collections };
  const deletedIds = getDeletedIds(previous, page);

  return database.withTransactionAsync(async () => {
    if (previous.cursor === null) {
      await deleteRows(database, productionId);
    }
    await database.runAsync(
      "INSERT OR REPLACE INTO props SELECT value ->> 'id', ?, value FROM json_each(?)",
      [productionId, JSON.stringify(page.props)],
    );
    if (deletedIds.length > 0) {
      await writeDeletions(database, productionId, deletedIds);
    }
    await database.runAsync("INSERT OR REPLACE INTO replicas VALUES (?, ?)", [
      productionId,
      JSON.stringify(header),
    ]);
  });
}

export function readProductionIdOfProp(database: Database, propId: string): Promise<string | null> {
  return selectJson(
    database,
    "SELECT json_quote(production_id) AS data FROM props WHERE id = ?",
    propId,
  );
}

export function readEvents(database: Database, propId: string): Promise<PropEvent[] | null> {
  return selectJson(database, "SELECT data FROM prop_events WHERE prop_id = ?", propId);
}

/** Stores nothing for a prop that is not in a replica. */
export async function writeEvents(
  database: Database,
  propId: string,
  events: PropEvent[],
): Promise<void> {
  await database.runAsync(
    "INSERT OR REPLACE INTO prop_events SELECT id, production_id, ? FROM props WHERE id = ?",
    [JSON.stringify(events), propId],
  );
}
