import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createStore, type StoreApi } from "zustand/vanilla";

import { REQUEST_TIMEOUT_MS } from "~/constants/limits";
import type { FileStore, UploadResponse } from "~/services/types";
import { systemRuntime, type SyncRuntime, type SyncServices } from "~/sync/runtime";
import { createSessionState, type SessionState } from "~/sync/session";
import type { SyncEngine } from "~/sync/types";
import { buildCapture } from "~/tests/factories";
import {
  createDiskDatabaseStore,
  createDiskKeyValueStore,
  type RunOperation,
} from "~/tests/sync/diskStorage";
import { createHttpAdapter, type HttpRequest, type Transport } from "~/tests/sync/httpAdapter";
import { flushPromises, ManualTimers } from "~/tests/sync/ManualTimers";
import type { Capture, SyncState } from "~/types/sync";

interface PhoneOptions {
  apiUrl: string;
  /** With manual timers nothing polls or retries until `timers.advance`. */
  hasManualTimers?: boolean;
  /** Defaults to true with real timers. */
  hasSocket?: boolean;
}

const subscribeToNothing = () => () => undefined;

async function sendRequest({ url, signal, ...request }: HttpRequest): Promise<UploadResponse> {
  const signals = [AbortSignal.timeout(REQUEST_TIMEOUT_MS), ...(signal ? [signal] : [])];
  const response = await fetch(url, { ...request, signal: AbortSignal.any(signals) });
  return { status: response.status, body: await response.text() };
}

/** The app's session and sync engine in Node, with storage in a temporary directory. */
export class Phone {
  readonly directory = fs.mkdtempSync(path.join(tmpdir(), "pullsheet-phone-"));
  timers = new ManualTimers();
  clockErrorMs = 0;
  /** Replace it to inject network faults. `send` reaches the real server. */
  intercept = (request: HttpRequest, send: Transport): Promise<UploadResponse> => send(request);
  /** The app is killed after this many more storage operations. */
  operationsUntilCrash = Infinity;
  private sessionStore: StoreApi<SessionState> = createStore(createSessionState);
  private process = new AbortController();
  private readonly requests = new Set<Promise<UploadResponse>>();

  constructor(private readonly options: PhoneOptions) {}

  get session(): SessionState {
    return this.sessionStore.getState();
  }

  get engine(): SyncEngine {
    if (!this.session.engine) {
      throw new Error(`The phone has no engine: status=${this.session.status}`);
    }
    return this.session.engine;
  }

  get state(): SyncState {
    return this.engine.store.getState();
  }

  get isRunning(): boolean {
    return !this.process.signal.aborted;
  }

  /** Launches the app, killing it first if it runs. */
  async start(): Promise<void> {
    this.kill();
    this.process = new AbortController();
    this.operationsUntilCrash = Infinity;
    this.timers = new ManualTimers();
    this.sessionStore = createStore(createSessionState);
    const { signal } = this.process;
    await this.session.restore(this.createServices(signal), this.createRuntime(signal));
  }

  /** From now on the app's storage operations never run. Requests in flight still arrive. */
  kill(): void {
    const wasRunning = this.isRunning;
    this.process.abort();
    if (wasRunning && !this.options.hasManualTimers) {
      void this.session.engine?.stop();
    }
  }

  destroy(): void {
    this.kill();
    fs.rmSync(this.directory, { recursive: true, force: true });
  }

  /** Stores `jpeg` as the camera screen would. */
  takePhoto(jpeg: Uint8Array): Capture {
    const capture = buildCapture();
    const filePath = this.getFilePath(capture.photo.fileName);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, jpeg);
    return capture;
  }

  getFilePath(name: string): string {
    return path.join(this.directory, "documents", name);
  }

  /** Resolves when no request is in flight and none follows without a timer. */
  async waitUntilIdle(): Promise<void> {
    await flushPromises();
    while (this.requests.size > 0) {
      await Promise.allSettled(this.requests);
      await flushPromises();
    }
  }

  /** Resolves to false if the app is killed before `action` completes. */
  runUnlessKilled(action: Promise<unknown>): Promise<boolean> {
    const { signal } = this.process;
    const killed = new Promise<boolean>((resolve) => {
      signal.addEventListener("abort", () => resolve(false));
    });
    return this.isRunning
      ? Promise.race([action.then(() => true), killed])
      : Promise.resolve(false);
  }

  private createTransport(signal: AbortSignal): Transport {
    return async (request) => {
      if (signal.aborted) {
        return new Promise(() => undefined);
      }
      const response = this.intercept(request, sendRequest);
      this.requests.add(response);
      return response.finally(() => this.requests.delete(response));
    };
  }

  private createRuntime(signal: AbortSignal): SyncRuntime {
    const { hasManualTimers, hasSocket = !hasManualTimers } = this.options;
    return {
      getTime: () => Date.now() + this.clockErrorMs,
      startTimer: hasManualTimers ? this.timers.startTimer : systemRuntime.startTimer,
      subscribeToRevisions: hasSocket ? systemRuntime.subscribeToRevisions : subscribeToNothing,
      httpAdapter: createHttpAdapter(this.createTransport(signal)),
    };
  }

  private createFileStore(runOperation: RunOperation, transport: Transport): FileStore {
    return {
      persist: (source, name) => runOperation(() => fs.cpSync(source, this.getFilePath(name))),
      getUri: (name) => this.getFilePath(name),
      exists: (name) => runOperation(() => fs.existsSync(this.getFilePath(name))),
      delete: (name) => runOperation(() => fs.rmSync(this.getFilePath(name), { force: true })),
      download: () => Promise.reject(new Error("The sync engine downloads no files")),
      upload: async ({ name, url, headers, fields, signal }) => {
        const body = new FormData();
        Object.entries(fields).forEach(([field, value]) => body.append(field, value));
        const bytes = await runOperation(() => fs.readFileSync(this.getFilePath(name)));
        body.append("file", new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
        return transport({ method: "POST", url: new URL(url), headers, body, signal });
      },
    };
  }

  private createServices(signal: AbortSignal): SyncServices {
    const runOperation: RunOperation = async (operation) => {
      if (!signal.aborted && this.operationsUntilCrash-- <= 0) {
        this.kill();
      }
      return signal.aborted ? new Promise<never>(() => undefined) : operation();
    };
    return {
      apiUrl: this.options.apiUrl,
      secureStore: createDiskKeyValueStore(path.join(this.directory, "secure"), runOperation),
      keyValueStore: createDiskKeyValueStore(path.join(this.directory, "values"), runOperation),
      databases: createDiskDatabaseStore(this.directory, runOperation, signal),
      files: this.createFileStore(runOperation, this.createTransport(signal)),
      network: { subscribe: subscribeToNothing },
      appState: { isForeground: () => true, subscribe: subscribeToNothing },
      generateId: randomUUID,
      imageCache: { prefetch: async () => true, clear: async () => undefined },
      push: { register: async () => undefined, onMessage: subscribeToNothing },
    };
  }
}
