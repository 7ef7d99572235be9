import type { Services, UploadRequest, UploadResponse } from "~/services/types";
import type { SyncRuntime } from "~/sync/runtime";
import { createHttpAdapter } from "~/tests/sync/httpAdapter";
import { ManualTimers } from "~/tests/sync/ManualTimers";
import type { ChangePage } from "~/types/entities";

export interface StubRequest {
  /** The method and path, such as `PATCH /props/1`. */
  route: string;
  /** The JSON body, the query of a request without one, or the fields of an upload. */
  body: Record<string, unknown>;
  authorization?: string;
  elapsedMs: number;
  signal?: AbortSignal;
  onProgress?: UploadRequest["onProgress"];
}

/** An `Error` fails the connection. */
export type StubReply = UploadResponse | Error;
export type StubHandler = StubReply | ((request: StubRequest) => StubReply | Promise<StubReply>);

export const FEED_ROUTE = /^GET .*\/changes$/;
export const UPLOAD_ROUTE = /^POST .*\/photos$/;

export function replyWithJson(body: unknown = {}): StubReply {
  return { status: 200, body: JSON.stringify(body) };
}

export function replyWithError(status: number, code: string, fields: object = {}): StubReply {
  return { status, body: JSON.stringify({ code, detail: code, ...fields }) };
}

/** Stays pending until the request is aborted. */
export function replyNever({ signal }: StubRequest): Promise<StubReply> {
  return new Promise((resolve) =>
    signal?.addEventListener("abort", () => resolve(new Error("Aborted"))),
  );
}

/** Scripted HTTP responses and manual timers. A request without a handler stays pending. */
export class StubApi {
  readonly requests: StubRequest[] = [];
  readonly timers = new ManualTimers();
  readonly sockets = new Set<{ onRevision: () => void }>();
  isReachable = true;
  /** The phone's clock minus the server's. */
  clockErrorMs = 0;
  private readonly handlers: [RegExp, StubHandler][] = [];
  private readonly pages: Partial<ChangePage>[] = [];
  private readonly startTime = Date.now();

  readonly runtime: SyncRuntime = {
    getTime: () => this.getServerTime() + this.clockErrorMs,
    startTimer: this.timers.startTimer,
    subscribeToRevisions: (subscription) => {
      this.sockets.add(subscription);
      return () => void this.sockets.delete(subscription);
    },
    httpAdapter: createHttpAdapter(({ method, url, headers, body, signal }) =>
      this.handleRequest({
        route: `${method} ${url.pathname}`,
        body: body ? JSON.parse(String(body)) : Object.fromEntries(url.searchParams),
        authorization: headers.Authorization,
        signal,
      }),
    ),
  };

  constructor(services: Services) {
    this.respond(FEED_ROUTE, (request) => this.readFeed(request));
    services.files.upload = ({ url, fields, headers, signal, onProgress }) =>
      this.handleRequest({
        route: `POST ${new URL(url).pathname}`,
        body: fields,
        authorization: headers.Authorization,
        signal,
        onProgress,
      });
  }

  getServerTime(): number {
    return this.startTime + this.timers.elapsedMs;
  }

  /** The handler that was added last wins. The result removes it. */
  respond(route: RegExp, handler: StubHandler): () => void {
    const entry: [RegExp, StubHandler] = [route, handler];
    this.handlers.unshift(entry);
    return () => void this.handlers.splice(this.handlers.indexOf(entry), 1);
  }

  /** Adds a page to the change feed. A cursor is the number of pages that were read. */
  addPage(page: Partial<ChangePage>): void {
    this.pages.push(page);
  }

  findRequests(route: RegExp): StubRequest[] {
    return this.requests.filter((request) => route.test(request.route));
  }

  readFeed({ body }: StubRequest): StubReply {
    const pageIndex = Number(body.cursor ?? 0);
    return replyWithJson({
      cursor: String(Math.min(pageIndex + 1, this.pages.length)),
      hasMore: pageIndex + 1 < this.pages.length,
      serverTime: new Date(this.getServerTime()).toISOString(),
      props: [],
      deletedPropIds: [],
      ...this.pages[pageIndex],
    });
  }

  private async handleRequest(fields: Omit<StubRequest, "elapsedMs">): Promise<UploadResponse> {
    const request = { ...fields, elapsedMs: this.timers.elapsedMs };
    this.requests.push(request);
    if (!this.isReachable || request.signal?.aborted) {
      throw new Error("Network request failed");
    }
    const handler = this.handlers.find(([route]) => route.test(request.route))?.[1] ?? replyNever;
    const reply = typeof handler === "function" ? await handler(request) : handler;
    if (reply instanceof Error) {
      throw reply;
    }
    return reply;
  }
}
