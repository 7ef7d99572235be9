import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { Account } from "~/dev/seed/Account";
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
