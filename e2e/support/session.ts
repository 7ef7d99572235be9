import { SECURE_KEY_PREFIX } from "~/dev/browser/preview";
import type { Account } from "~/dev/seed/Account";

/** Returns the localStorage entries that sync/session.ts writes when `account` signs in. */
export function getSessionStorage({ user, token }: Account) {
  return [
    { name: "user", value: JSON.stringify(user) },
    { name: `${SECURE_KEY_PREFIX}token.${user.id}`, value: token },
  ];
}
