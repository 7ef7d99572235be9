import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { Account, type PropChanges } from "~/dev/seed/Account";
import { renderPicture } from "~/dev/seed/pictures";
import { readMails } from "~/scripts/testServer";

/** The servers that globalSetup.ts started. All tests of a run share them, each with own accounts. */
export class Server {
  readonly webUrl!: string;
  readonly apiUrl!: string;
  readonly mediaDirectory!: string;
  readonly mailLogPath!: string;

  constructor() {
    Object.assign(this, JSON.parse(process.env.E2E_SERVER!));
  }

  signUp(displayName = "Art Assistant") {
    return Account.signUp(this.apiUrl, createEmail(), displayName);
  }

  /** Waits for a mail to `email` and returns the latest one. */
  async waitForMail(email: string) {
    const findMail = () => readMails(this.mailLogPath).findLast((mail) => mail.to === email);
    await expect.poll(findMail, { timeout: 30_000 }).toBeDefined();
    return findMail()!;
  }
}

export function createEmail() {
  return `crew-${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates a prop with `photoCount` photos, all authored by `account`. */
export async function createProp(
  account: Account,
  productionId: string,
  { photoCount = 1, ...fields }: PropChanges & { photoCount?: number } = {},
) {
  const { name, warehouseId, decorId, actorId, ...changes } = fields;
  const { id } = await account.createProp(productionId, { name, warehouseId, decorId, actorId });
  for (let index = 0; index < photoCount; index++) {
    await account.uploadPhoto(id, await renderPicture("mantelpiece-clock", index));
  }
  if (Object.keys(changes).length > 0) {
    await account.editProp(id, changes);
  }
  return account.getProp(id);
}
