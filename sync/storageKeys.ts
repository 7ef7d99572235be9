/** Holds the user whose replica is on the phone, as JSON. It outlives an expired token. */
export const USER_KEY = "user";
export const CLOCK_OFFSET_KEY = "clockOffset";

/** A key of the secure store. The others belong to the key-value store. */
export function getTokenKey(userId: string): string {
  return `token.${userId}`;
}

export function getProductionListKey(userId: string): string {
  return `productions/${userId}`;
}

export function getOutboxKey(userId: string, entryId: string): string {
  return `outbox/${userId}/${entryId}`;
}
