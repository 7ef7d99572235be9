import type { AxiosAdapter } from "axios";
import { io } from "socket.io-client";

import type { Services, Unsubscribe } from "~/services/types";

export type SyncServices = Pick<
  Services,
  | "apiUrl"
  | "secureStore"
  | "keyValueStore"
  | "databases"
  | "files"
  | "network"
  | "appState"
  | "generateId"
  | "imageCache"
  | "push"
>;

export type CancelTimer = () => void;
export type StartTimer = (callback: () => void, delayMs: number) => CancelTimer;

interface RevisionSubscription {
  apiUrl: string;
  token: string;
  productionId: string;
  onRevision: () => void;
}

/** Time and transport, which tests replace. */
export interface SyncRuntime {
  getTime(): number;
  startTimer: StartTimer;
  subscribeToRevisions(subscription: RevisionSubscription): Unsubscribe;
  httpAdapter?: AxiosAdapter;
}

export const systemRuntime: SyncRuntime = {
  getTime: () => Date.now(),

  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },

  subscribeToRevisions({ apiUrl, token, productionId, onRevision }) {
    const socket = io(apiUrl, {
      transports: ["websocket"],
      auth: { token, productionId },
      forceNew: true,
    });
    socket.on("connect", onRevision).on("revision_changed", onRevision);
    return () => void socket.disconnect();
  },
};

/** Returns a `startTimer` whose timers end when `signal` aborts. */
export function bindTimers(startTimer: StartTimer, signal: AbortSignal): StartTimer {
  const activeTimers = new Set<CancelTimer>();
  signal.addEventListener("abort", () => activeTimers.forEach((cancel) => cancel()));

  return (callback, delayMs) => {
    if (signal.aborted) {
      return () => undefined;
    }
    const cancelTimer = startTimer(() => {
      activeTimers.delete(cancelTimer);
      callback();
    }, delayMs);
    activeTimers.add(cancelTimer);
    return () => {
      activeTimers.delete(cancelTimer);
      cancelTimer();
    };
  };
}
