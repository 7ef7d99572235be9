import type { Account } from "~/dev/seed/Account";
import type { Fault } from "~/tests/sync/faultSteps";
import {
  CAPTIVE_PORTAL_RESPONSE,
  createTimeoutError,
  type HttpRequest,
  type Transport,
} from "~/tests/sync/httpAdapter";
import { Phone } from "~/tests/sync/Phone";

/** Makes even a few props span several pages, and a bulk write straddle two. */
const FEED_PAGE_SIZE = "2";

/** A phone on an unreliable network, with one production open. */
export class FaultyPhone extends Phone {
  /** Applied to the next requests, one each. */
  faults: Fault[] = [];
  /** Applied to every request after those. */
  connection: Fault = "none";

  constructor(
    public account: Account,
    private readonly productionId: string,
    private readonly onServerSuccess: (request: HttpRequest) => void,
  ) {
    super({ apiUrl: account.apiUrl, hasManualTimers: true });
    this.intercept = (request, send) => this.sendWithFault(request, send);
  }

  /** Does what a user would after a crash or an expired session. */
  async recover(): Promise<void> {
    if (!this.isRunning || this.session.status === "restoring") {
      await this.start();
    }
    if (this.session.status === "signedOut") {
      this.operationsUntilCrash = Infinity;
      await this.session.acceptAuthentication(this.account);
    }
    if (this.session.engine && !this.state.openProduction) {
      this.engine.openProduction(this.productionId);
    }
  }

  private async sendWithFault(request: HttpRequest, send: Transport): ReturnType<Transport> {
    const fault = this.faults.shift() ?? this.connection;
    switch (fault) {
      case "dropRequest":
        throw new Error("The request was dropped");
      case "captivePortal":
        return CAPTIVE_PORTAL_RESPONSE;
      case "proxyError":
        return { status: 502, body: "Bad Gateway" };
    }
    if (request.url.pathname.endsWith("/changes")) {
      request.url.searchParams.set("limit", FEED_PAGE_SIZE);
    }
    // Without the signal, an aborted request still reaches the server.
    const response = await send({ ...request, signal: undefined });

    if (response.status < 300) {
      this.onServerSuccess(request);
    }
    if (fault === "dropResponse" || request.signal?.aborted) {
      throw createTimeoutError();
    }
    return response;
  }
}
