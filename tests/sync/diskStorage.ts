import fs from "node:fs";
import path from "node:path";
import { DatabaseSync } from "node:sqlite";

import type { Database, DatabaseStore, KeyValueStore, SqlValue } from "~/services/types";

/** Runs one storage operation. A phone uses it to crash between two of them. */
export type RunOperation = <Result>(operation: () => Result) => Promise<Result>;

export function createDiskKeyValueStore(
  directory: string,
  runOperation: RunOperation,
): KeyValueStore {
  fs.mkdirSync(directory, { recursive: true });
  const getPath = (key: string) => path.join(directory, encodeURIComponent(key));
  const readValue = (key: string) =>
    fs.existsSync(getPath(key)) ? fs.readFileSync(getPath(key), "utf8") : null;
  return {
    getItem: (key) => runOperation(() => readValue(key)),
    setItem: (key, value) => runOperation(() => fs.writeFileSync(getPath(key), value)),
    removeItem: (key) => runOperation(() => fs.rmSync(getPath(key), { force: true })),
    getAllKeys: () => runOperation(() => fs.readdirSync(directory).map(decodeURIComponent)),
    multiGet: (keys) => runOperation(() => keys.map((key) => [key, readValue(key)] as const)),
  };
}

function wrapConnection(connection: DatabaseSync, runOperation: RunOperation): Database {
  const execAsync = (source: string) => runOperation(() => connection.exec(source));
  return {
    execAsync,
    runAsync: (source, parameters) =>
      runOperation(() => connection.prepare(source).run(...parameters)),
    getAllAsync: <Row>(source: string, parameters: SqlValue[]) =>
      runOperation(() => connection.prepare(source).all(...parameters) as Row[]),
    async withTransactionAsync(task) {
      await execAsync("BEGIN");
      try {
        await task();
        await execAsync("COMMIT");
      } catch (error) {
        await execAsync("ROLLBACK");
        throw error;
      }
    },
    closeAsync: () => runOperation(() => connection.close()),
  };
}

/** Closes its connections when `signal` aborts, which rolls an open transaction back. */
export function createDiskDatabaseStore(
  directory: string,
  runOperation: RunOperation,
  signal: AbortSignal,
): DatabaseStore {
  return {
    open: (name) =>
      runOperation(() => {
        const connection = new DatabaseSync(path.join(directory, name));
        // A simulated crash loses no buffers of the operating system.
        connection.exec("PRAGMA synchronous = OFF");
        signal.addEventListener("abort", () => connection.isOpen && connection.close());
        return wrapConnection(connection, runOperation);
      }),
    delete: (name) => runOperation(() => fs.rmSync(path.join(directory, name))),
  };
}
