import { createStore } from "zustand/vanilla";

import { createApiClient } from "~/api/client";
import { getPhotoUrl } from "~/api/photos";
import { ChangeQueue } from "~/sync/actions/ChangeQueue";
import { createCollectionActions } from "~/sync/actions/collectionActions";
import { createOnlineActions } from "~/sync/actions/onlineActions";
import { createPropActions } from "~/sync/actions/propActions";
import { createWaitingChangeActions } from "~/sync/actions/waitingChangeActions";
import { Clock } from "~/sync/Clock";
import type { SyncContext } from "~/sync/context";
import { createNoticeChannel } from "~/sync/notices";
import { Outbox } from "~/sync/outbox/Outbox";
import { Sender } from "~/sync/outbox/Sender";
import { settleEntries } from "~/sync/outbox/settlement";
import { Poller } from "~/sync/Poller";
import { startPollTriggers } from "~/sync/pollTriggers";
import { ProductionList } from "~/sync/ProductionList";
import { ProductionRemover } from "~/sync/ProductionRemover";
import { ReplicaStore } from "~/sync/replica/ReplicaStore";
import { bindTimers, type SyncRuntime, type SyncServices } from "~/sync/runtime";
import { ThumbnailPrefetcher } from "~/sync/ThumbnailPrefetcher";
import type { SyncEngine } from "~/sync/types";
import { createPropHistory } from "~/sync/view/propHistory";
import { ViewPublisher } from "~/sync/view/ViewPublisher";
import type { SyncState } from "~/types/sync";

export const INITIAL_SYNC_STATE: SyncState = {
  productions: null,
  openProduction: null,
  waitingChanges: [],
  uploadProgress: {},
  isOnline: true,
};

interface EngineOptions {
  services: SyncServices;
  runtime: SyncRuntime;
  userId: string;
  token: string;
  onUnauthorized: () => void;
}

/** Connects the parts of one account's engine, loads its outbox and starts sending it. */
export async function startSyncEngine(options: EngineOptions): Promise<SyncEngine> {
  const { services, runtime, userId, token } = options;
  const { apiUrl, keyValueStore, databases, files } = services;
  const controller = new AbortController();
  const { signal } = controller;
  const authorizationHeaders = { Authorization: `Bearer ${token}` };
  const { notify, subscribeToNotices } = createNoticeChannel();

  const store = createStore<SyncState>(() => INITIAL_SYNC_STATE);
  // A backlog changes the outbox and the replica dozens of times a second. Rendering each change
  // would delay taps and starve deferred renders. User actions call `views.publish` themselves,
  // and Android runs no timer in the background.
  const onChange = () =>
    sender.isSendingBacklog() && services.appState.isForeground()
      ? views.schedulePublish()
      : views.publish();
  const context: SyncContext = {
    services,
    userId,
    authorizationHeaders,
    signal,
    store,
    notify,
    client: createApiClient({
      baseUrl: apiUrl,
      headers: authorizationHeaders,
      signal,
      adapter: runtime.httpAdapter,
      onUnauthorized: options.onUnauthorized,
    }),
    startTimer: bindTimers(runtime.startTimer, signal),
    clock: new Clock(keyValueStore, runtime.getTime),
    outbox: new Outbox({ keyValueStore, files, userId, onChange }),
    replicas: new ReplicaStore({
      databases,
      userId,
      onChange,
      onRebuild: () => notify({ type: "replicaRebuilt" }),
    }),
    productions: new ProductionList(keyValueStore, userId, signal, () => views.publish()),
    setOnline(isOnline) {
      if (isOnline !== store.getState().isOnline) {
        store.setState({ isOnline });
        if (isOnline) {
          sender.resume();
        }
      }
    },
  };
  const { clock, outbox, replicas, productions } = context;

  const views = new ViewPublisher(context);
  const thumbnails = new ThumbnailPrefetcher(context);
  const remover = new ProductionRemover(context, views, thumbnails);
  const poller: Poller = new Poller(context, {
    async onSuccess(productionId, settledEntries) {
      views.setFeedState(productionId, "current");
      await settleEntries(context, thumbnails, settledEntries);
      void thumbnails.prefetchProduction(productionId);
    },
    onFailure: (productionId) => views.setFeedState(productionId, "failed"),
    async onCursorExpired(productionId) {
      notify({ type: "replicaRebuilt" });
      await sender.resendAfterRestore(productionId);
    },
    onAccessLost: (productionId, isDeleted) => remover.handleLostAccess(productionId, isDeleted),
  });
  const sender = new Sender(context, poller);
  const queue = new ChangeQueue(context, views, sender);
  const waitingChangeActions = createWaitingChangeActions(context, queue, sender, views);
  const { discardChange } = waitingChangeActions;

  /** Polls for a user action, whose result is published at once. */
  function pollProduction(productionId: string): Promise<boolean> {
    return poller.poll(productionId).finally(() => views.publish());
  }

  await Promise.all([clock.load(), outbox.load(), productions.load()]);
  views.publish();
  startPollTriggers({
    context,
    poller,
    sender,
    subscribeToRevisions: (productionId, onRevision) =>
      runtime.subscribeToRevisions({ apiUrl, token, productionId, onRevision }),
  });
  sender.dispatch();

  return {
    store,
    client: context.client,
    authorizationHeaders,
    ...createPropActions(context, queue),
    ...createCollectionActions(context, queue),
    ...createOnlineActions({ context, sender, views, remover, pollProduction, discardChange }),
    ...waitingChangeActions,
    ...createPropHistory(context),

    openProduction(productionId) {
      void poller.poll(productionId);
      // During a backlog, `onChange` would publish the stored replica late.
      void replicas.load(productionId).then(() => views.publish());
      return views.open(productionId);
    },
    pollProduction,
    async preloadProduction(productionId) {
      await views.loadView(productionId);
    },
    async readProduction(productionId) {
      if (!(await replicas.load(productionId)).collections) {
        await poller.poll(productionId);
      }
      return views.loadView(productionId);
    },
    findProductionOfProp: (propId) => replicas.findProductionOfProp(propId),
    getPhotoSource: ({ id, localFileName }, size) =>
      localFileName
        ? { uri: files.getUri(localFileName) }
        : { uri: getPhotoUrl(apiUrl, id, size), headers: authorizationHeaders },
    subscribeToNotices,
    async stop() {
      controller.abort();
      await Promise.all([outbox.close(), replicas.close()]);
    },
  };
}
