import { ApiError, LocalError } from "~/api/errors";
import type { Account } from "~/dev/seed/Account";
import type { PhoneEvent, Step, UserAction } from "~/tests/sync/faultSteps";
import { FaultyPhone } from "~/tests/sync/FaultyPhone";
import type { HttpRequest } from "~/tests/sync/httpAdapter";
import { Model } from "~/tests/sync/Model";
import { signInAgain } from "~/tests/sync/serverSupport";
import { runUserAction } from "~/tests/sync/userActions";
import type { Production } from "~/types/entities";

const MAX_RECOVERY_ROUND_COUNT = 10;

function isDrained(phone: FaultyPhone): boolean {
  return (
    phone.session.status === "signedIn" &&
    phone.state.waitingChanges.every(({ state }) => state === "rejected")
  );
}

/** Three phones in one production. The first belongs to the Admin. */
export class Simulation {
  readonly model = new Model();
  readonly phones: FaultyPhone[];
  private readonly nonMembers = new Set<FaultyPhone>();

  constructor(
    /** A step that revokes a token replaces its account here, for the next simulation. */
    private readonly accounts: Account[],
    readonly production: Production,
    private readonly jpeg: Buffer,
  ) {
    this.phones = accounts.map(
      (account) =>
        new FaultyPhone(account, production.id, (request) => this.recordSuccess(request)),
    );
  }

  get admin(): Account {
    return this.accounts[0]!;
  }

  async start(): Promise<void> {
    for (const account of this.accounts.slice(1)) {
      await account.request("POST", "/productions/join", { code: this.production.inviteCode });
    }
    // One prop of each user, so that the first steps have something to edit and delete.
    await Promise.all(this.accounts.map((account) => account.createProp(this.production.id, {})));
    await Promise.all(this.phones.map((phone) => phone.recover()));
    await this.waitUntilIdle();
  }

  async runStep(step: Step): Promise<void> {
    const { phoneIndex, faults, operationsUntilCrash, waitsUntilIdle } = step;
    const phone = this.phones[phoneIndex]!;
    await phone.recover();
    phone.faults = [...faults];
    phone.operationsUntilCrash = operationsUntilCrash ?? Infinity;
    await ("action" in step
      ? this.runUserAction(phone, step.action)
      : this.runEvent(phone, step.event));
    if (waitsUntilIdle) {
      await phone.waitUntilIdle();
    }
  }

  /** Ends every fault, and taps Retry all until the outboxes are empty. */
  async recoverAll(): Promise<void> {
    for (const phone of this.phones) {
      Object.assign(phone, { faults: [], connection: "none", operationsUntilCrash: Infinity });
    }
    await this.waitUntilIdle();
    for (const phone of this.nonMembers) {
      await this.toggleMembership(phone);
    }
    for (let round = 0; round < MAX_RECOVERY_ROUND_COUNT; round++) {
      await Promise.all(this.phones.map((phone) => phone.recover()));
      await Promise.all(this.phones.map((phone) => phone.session.engine?.retryAllChanges()));
      await this.waitUntilIdle();
      await Promise.all(
        this.phones.map((phone) => phone.session.engine?.pollProduction(this.production.id)),
      );
      await this.waitUntilIdle();
      if (this.phones.every(isDrained)) {
        return;
      }
    }
    const waitingChanges = this.phones.map(
      (phone) => phone.session.engine && phone.state.waitingChanges,
    );
    throw new Error(`The outboxes did not drain: ${JSON.stringify(waitingChanges)}`);
  }

  async destroy(): Promise<void> {
    this.phones.forEach((phone) => phone.destroy());
    await this.waitUntilIdle();
  }

  private async waitUntilIdle(): Promise<void> {
    await Promise.all(this.phones.map((phone) => phone.waitUntilIdle()));
  }

  private recordSuccess({ method, url, body }: HttpRequest): void {
    if (url.pathname === "/props/bulk-delete") {
      JSON.parse(String(body)).propIds.forEach((id: string) => this.model.deletedPropIds.add(id));
    }
    this.model.hasDeletedWarehouse ||=
      method === "DELETE" && url.pathname.startsWith("/warehouses/");
  }

  private async toggleMembership(phone: FaultyPhone): Promise<void> {
    if (this.nonMembers.delete(phone)) {
      await phone.account.request("POST", "/productions/join", {
        code: this.production.inviteCode,
      });
    } else {
      this.nonMembers.add(phone);
      this.model.removedPhones.add(phone);
      await this.admin.removeMember(this.production.id, phone.account);
    }
  }

  private async runEvent(phone: FaultyPhone, event: PhoneEvent): Promise<void> {
    const isAdmin = phone.account === this.admin;
    switch (event.type) {
      case "changeRole":
        if (!isAdmin && !this.nonMembers.has(phone)) {
          const path = `/productions/${this.production.id}/members/${phone.account.user.id}`;
          await this.admin.request("PATCH", path, { role: event.role });
        }
        return;
      case "toggleMembership":
        return isAdmin ? undefined : this.toggleMembership(phone);
      case "expireToken":
        await phone.account.request("POST", "/auth/logout");
        phone.account = await signInAgain(phone.account);
        this.accounts[this.phones.indexOf(phone)] = phone.account;
        return;
      case "setClock":
        phone.clockErrorMs = event.errorMs;
        return;
      case "setConnection":
        phone.connection = event.fault;
        return;
      case "restart":
        return phone.kill();
      case "advanceTime":
        return phone.timers.advance(event.durationMs);
    }
  }

  private async runUserAction(phone: FaultyPhone, action: UserAction): Promise<void> {
    const { engine } = phone.session;
    try {
      await phone.runUnlessKilled(runUserAction(this.model, phone, action, this.jpeg));
    } catch (error) {
      const isShownToUser = error instanceof ApiError || error instanceof LocalError;
      const hasSessionEnded = !engine || phone.session.engine !== engine;
      if (!isShownToUser && !hasSessionEnded) {
        throw error;
      }
    }
  }
}
