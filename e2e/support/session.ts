import { SECURE_KEY_PREFIX } from "~/dev/browser/preview";
import type { Account } from "~/dev/seed/Account";
import { getTokenKey, USER_KEY } from "~/sync/storageKeys";

/** Returns the localStorage entries that sync/session.ts writes when `account` signs in. */
export function getSessionStorage({ user, token }: Account) {
  return [
    { name: USER_KEY, value: JSON.stringify(user) },
    { name: SECURE_KEY_PREFIX + getTokenKey(user.id), value: token },
  ];
}
