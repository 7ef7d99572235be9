import type { KeyValueStore } from "~/services/types";

/** Returns null for a missing or damaged value. */
export function parseStoredJson<Value>(text: string | null): Value | null {
  try {
    return JSON.parse(text ?? "null") as Value | null;
  } catch {
    return null;
  }
}

export async function readStoredJson<Value>(
  store: KeyValueStore,
  key: string,
): Promise<Value | null> {
  return parseStoredJson<Value>(await store.getItem(key));
}

/** Resolves to whether the write succeeded. Use it only where the old value is safe to read back. */
export async function tryWriteJson(
  store: KeyValueStore,
  key: string,
  value: unknown,
): Promise<boolean> {
  return store.setItem(key, JSON.stringify(value)).then(
    () => true,
    () => false,
  );
}
