import type { AxiosInstance } from "axios";
import type { StateCreator } from "zustand/vanilla";

import * as accountsApi from "~/api/accounts";
import { createApiClient } from "~/api/client";
import { clearAccountData } from "~/sync/accountData";
import { startSyncEngine } from "~/sync/engine";
import { systemRuntime, type SyncRuntime, type SyncServices } from "~/sync/runtime";
import { createSerialQueue } from "~/sync/serialQueue";
import { getTokenKey, USER_KEY } from "~/sync/storageKeys";
import { readStoredJson, tryWriteJson } from "~/sync/storedJson";
import type { SyncEngine } from "~/sync/types";
import type { Authentication, User } from "~/types/entities";

export interface SessionState {
  status: "restoring" | "signedOut" | "signedIn";
  user: User | null;
  engine: SyncEngine | null;
  /** True when a 401 ended the session of `lastUser`, whose data is kept. */
  isExpired: boolean;
  lastUser: User | null;
  restore(services: SyncServices, runtime?: SyncRuntime): Promise<void>;
  /** Returns the engine's client, or one without a token when signed out. */
  getClient(): AxiosInstance;
  signUp(fields: { email: string; password: string; displayName: string }): Promise<void>;
  signIn(credentials: { email: string; password: string }): Promise<void>;
  acceptAuthentication(authentication: Authentication): Promise<void>;
  updateDisplayName(displayName: string): Promise<void>;
  /** Works offline. Keeps the outbox for the account's next sign-in. */
  signOut(): Promise<void>;
  deleteAccount(password: string): Promise<void>;
}

const SIGNED_OUT = {
  status: "signedOut",
  user: null,
  engine: null,
  isExpired: false,
  lastUser: null,
} as const;

export const createSessionState: StateCreator<SessionState> = (set, get) => {
  // Both are assigned by `restore`, which the app calls before it shows any screen.
  let services: SyncServices;
  let runtime: SyncRuntime;
  const runTransition = createSerialQueue();

  function createClient(headers?: SyncEngine["authorizationHeaders"]): AxiosInstance {
    return createApiClient({ baseUrl: services.apiUrl, adapter: runtime.httpAdapter, headers });
  }

  async function startSession({ user, token }: Authentication): Promise<SyncEngine> {
    const engine: SyncEngine = await startSyncEngine({
      services,
      runtime,
      token,
      userId: user.id,
      onUnauthorized: () => void runTransition(() => expireSession(engine)),
    });
    set({ status: "signedIn", user, engine, isExpired: false, lastUser: user });
    // The app works without push messages.
    services.push.register(token).catch(() => undefined);
    return engine;
  }

  async function expireSession(engine: SyncEngine): Promise<void> {
    const { user } = get();
    if (user && get().engine === engine) {
      set({ ...SIGNED_OUT, isExpired: true, lastUser: user });
      await Promise.allSettled([
        engine.stop(),
        services.secureStore.removeItem(getTokenKey(user.id)),
      ]);
    }
  }

  /** Ends the session, expired or not, and clears its cached data. */
  async function clearSession({ isAccountDeleted = false } = {}): Promise<void> {
    const { engine, lastUser } = get();
    if (!lastUser) {
      return;
    }
    await services.secureStore.removeItem(getTokenKey(lastUser.id));
    set(SIGNED_OUT);
    await engine?.stop();
    await clearAccountData({ services, userId: lastUser.id, isAccountDeleted });
    await services.keyValueStore.removeItem(USER_KEY);
  }

  async function storeUser(user: User): Promise<void> {
    if (get().user?.id === user.id) {
      set({ user, lastUser: user });
      await tryWriteJson(services.keyValueStore, USER_KEY, user);
    }
  }

  return {
    ...SIGNED_OUT,
    status: "restoring",

    restore(deviceServices, deviceRuntime = systemRuntime) {
      services = deviceServices;
      runtime = deviceRuntime;
      return runTransition(async () => {
        await get().engine?.stop();
        const user = await readStoredJson<User>(services.keyValueStore, USER_KEY);
        // A token that cannot be decrypted, as after a device transfer, counts as expired.
        const token =
          user && (await services.secureStore.getItem(getTokenKey(user.id)).catch(() => null));
        if (!user || !token) {
          set({ ...SIGNED_OUT, isExpired: user !== null, lastUser: user });
          return;
        }
        const { client } = await startSession({ user, token });
        // The cached user stands when there is no connection.
        accountsApi.getCurrentUser(client).then(storeUser, () => undefined);
      });
    },

    getClient: () => get().engine?.client ?? createClient(),

    signUp: async (fields) =>
      get().acceptAuthentication(await accountsApi.signUp(createClient(), fields)),

    signIn: async (credentials) =>
      get().acceptAuthentication(await accountsApi.signIn(createClient(), credentials)),

    acceptAuthentication: ({ user, token }) =>
      runTransition(async () => {
        await (get().lastUser?.id === user.id ? get().engine?.stop() : clearSession());
        await services.keyValueStore.setItem(USER_KEY, JSON.stringify(user));
        await services.secureStore.setItem(getTokenKey(user.id), token);
        await startSession({ user, token });
      }),

    updateDisplayName: async (displayName) =>
      storeUser(await accountsApi.updateCurrentUser(get().getClient(), { displayName })),

    signOut: () =>
      runTransition(async () => {
        const headers = get().engine?.authorizationHeaders;
        await clearSession();
        if (headers) {
          // Without a connection the token is not revoked, but the phone no longer has it.
          accountsApi.signOut(createClient(headers)).catch(() => undefined);
        }
      }),

    async deleteAccount(password) {
      const { engine } = get();
      // This client outlives the engine, which a poll's 401 stops as soon as the account is gone.
      await accountsApi.deleteAccount(createClient(engine?.authorizationHeaders), { password });
      await runTransition(() => clearSession({ isAccountDeleted: true }));
    },
  };
};
