import { randomUUID } from "node:crypto";
import { DatabaseSync } from "node:sqlite";

import { createEmitter } from "~/dev/emitter";
import { createEventStandIns, type LaunchOptions } from "~/dev/eventStandIns";
import type { Database, DatabaseStore, FileStore, KeyValueStore, Services } from "~/services/types";

function createKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null] as const),
  };
}

function wrapDatabase(database: DatabaseSync): Database {
  return {
    execAsync: async (source) => database.exec(source),
    runAsync: async (source, parameters) => database.prepare(source).run(...parameters),
    getAllAsync: async <Row>(source: string, parameters: (string | number | null)[]) =>
      database.prepare(source).all(...parameters) as Row[],
    withTransactionAsync: async (task) => {
      database.exec("BEGIN");
      try {
        await task();
        database.exec("COMMIT");
      } catch (error) {
        database.exec("ROLLBACK");
        throw error;
      }
    },
    // Closing an in-memory database would discard it.
    closeAsync: async () => {},
  };
}

function createDatabaseStore(): DatabaseStore {
  const databases = new Map<string, Database>();
  return {
    open: jest.fn(async (name) => {
      const database = databases.get(name) ?? wrapDatabase(new DatabaseSync(":memory:"));
      databases.set(name, database);
      return database;
    }),
    delete: async (name) => void databases.delete(name),
  };
}

function createFileStore(): FileStore {
  const names = new Set<string>();
  return {
    persist: jest.fn(async (_sourceUri, name) => void names.add(name)),
    getUri: (name) => `file:///documents/${name}`,
    exists: async (name) => names.has(name),
    delete: jest.fn(async (name) => void names.delete(name)),
    upload: jest.fn(() => Promise.reject(new Error("The fake file store has no network"))),
    download: jest.fn(async ({ name }) => void names.add(name)),
  };
}

/** Returns in-memory services, together with the functions that emit device events to them. */
export function createFakeServices(launchOptions: LaunchOptions = {}) {
  const standIns = createEventStandIns(launchOptions);
  const networkChanges = createEmitter<boolean>();
  let isOnline = true;

  const services: Services = {
    ...standIns.services,
    apiUrl: "https://api.example.com",
    secureStore: createKeyValueStore(),
    keyValueStore: createKeyValueStore(),
    databases: createDatabaseStore(),
    files: createFileStore(),
    network: {
      subscribe: (listener) => {
        listener(isOnline);
        return networkChanges.subscribe(listener);
      },
    },
    generateId: randomUUID,
    imageCache: { prefetch: jest.fn(async () => true), clear: jest.fn(async () => {}) },
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
  };

  function setOnline(value: boolean) {
    isOnline = value;
    networkChanges.emit(value);
  }

  return { ...services, ...standIns.events, setOnline };
}
