import fs from "node:fs";
import path from "node:path";
import { DatabaseSync } from "node:sqlite";

import type { Database, DatabaseStore, KeyValueStore, SqlValue } from "~/services/types";

/** Runs one storage operation. A phone uses it to crash between two of them. */
export type RunOperation = <Result>(operation: () => Result) => Promise<Result>;

export function createDiskKeyValueStore(directory: string, run: RunOperation): KeyValueStore {
  fs.mkdirSync(directory, { recursive: true });
  const getPath = (key: string) => path.join(directory, encodeURIComponent(key));
  const read = (key: string) =>
    fs.existsSync(getPath(key)) ? fs.readFileSync(getPath(key), "utf8") : null;
  return {
    getItem: (key) => run(() => read(key)),
    setItem: (key, value) => run(() => fs.writeFileSync(getPath(key), value)),
    removeItem: (key) => run(() => fs.rmSync(getPath(key), { force: true })),
    getAllKeys: () => run(() => fs.readdirSync(directory).map(decodeURIComponent)),
    multiGet: (keys) => run(() => keys.map((key) => [key, read(key)] as const)),
  };
}

function wrapConnection(connection: DatabaseSync, run: RunOperation): Database {
  const execAsync = (source: string) => run(() => connection.exec(source));
  return {
    execAsync,
    runAsync: (source, parameters) => run(() => connection.prepare(source).run(...parameters)),
    getAllAsync: <Row>(source: string, parameters: SqlValue[]) =>
      run(() => connection.prepare(source).all(...parameters) as Row[]),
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
    closeAsync: () => run(() => connection.close()),
  };
}

/** Closes its connections when `signal` aborts, which rolls an open transaction back. */
export function createDiskDatabaseStore(
  directory: string,
  run: RunOperation,
  signal: AbortSignal,
): DatabaseStore {
  return {
    open: (name) =>
      run(() => {
        const connection = new DatabaseSync(path.join(directory, name));
        // A simulated crash loses no buffers of the operating system.
        connection.exec("PRAGMA synchronous = OFF");
        signal.addEventListener("abort", () => connection.isOpen && connection.close());
        return wrapConnection(connection, run);
      }),
    delete: (name) => run(() => fs.rmSync(path.join(directory, name))),
  };
}
