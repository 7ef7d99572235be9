import { getSyncEngine } from "~/hooks/useSessionStore";
import { buildProp } from "~/tests/factories";
import { createEngineFixture, EDIT_ACCEPTED, EDIT_ROUTE } from "~/tests/sync/engineFixture";
import { flushPromises } from "~/tests/sync/ManualTimers";
import {
  FEED_ROUTE,
  replyNever,
  replyWithError,
  replyWithJson,
  type StubApi,
} from "~/tests/sync/StubApi";

/** Returns a function that counts the polls since this call. */
function watchPolls(api: StubApi) {
  const initialCount = api.findRequests(FEED_ROUTE).length;
  return () => api.findRequests(FEED_ROUTE).length - initialCount;
}

/** Computes the next poll's response now, and delivers it when the result is called. */
function delayNextPoll(api: StubApi) {
  const release = Promise.withResolvers<void>();
  const removeHandler = api.respond(FEED_ROUTE, async (request) => {
    removeHandler();
    const reply = api.readFeed(request);
    await release.promise;
    return reply;
  });
  return () => release.resolve();
}

it("R2 polls the open production every 3 seconds", async () => {
  const { api } = await createEngineFixture();
  const countPolls = watchPolls(api);

  await api.timers.advance(9000);

  expect(countPolls()).toBe(3);
});

it("stops polling when the production closes", async () => {
  const { api, closeProduction } = await createEngineFixture();
  const countPolls = watchPolls(api);

  closeProduction();
  await api.timers.advance(9000);

  expect(countPolls()).toBe(0);
});

it("disconnects the socket when the production closes", async () => {
  const { api, closeProduction } = await createEngineFixture();
  expect(api.sockets.size).toBe(1);

  closeProduction();

  expect(api.sockets.size).toBe(0);
});

it("does not poll in the background", async () => {
  const { api, services } = await createEngineFixture();
  const countPolls = watchPolls(api);

  services.setForeground(false);
  await api.timers.advance(9000);

  expect(countPolls()).toBe(0);
});

it("polls on returning to the foreground", async () => {
  const { api, services } = await createEngineFixture();
  services.setForeground(false);
  const countPolls = watchPolls(api);

  services.setForeground(true);
  await flushPromises();

  expect(countPolls()).toBe(1);
});

it("polls on a push message", async () => {
  const { api, services, productionId } = await createEngineFixture();
  const countPolls = watchPolls(api);

  services.emitPush({ productionId });
  await flushPromises();

  expect(countPolls()).toBe(1);
});

it("coalesces a burst of socket events into two polls", async () => {
  const { api } = await createEngineFixture();
  const countPolls = watchPolls(api);

  for (let count = 0; count < 20; count++) {
    api.sockets.forEach((socket) => socket.onRevision());
  }
  await flushPromises();

  expect(countPolls()).toBe(2);
});

it("sends no poll while one is running", async () => {
  const { api } = await createEngineFixture();
  api.respond(FEED_ROUTE, replyNever);
  const countPolls = watchPolls(api);

  await api.timers.advance(12_000);

  expect(countPolls()).toBe(1);
});

it("publishes no state for an unchanged poll", async () => {
  const { pollProduction } = await createEngineFixture();
  const listener = jest.fn();
  getSyncEngine().store.subscribe(listener);

  await pollProduction();

  expect(listener).not.toHaveBeenCalled();
});

it("writes nothing for an unchanged poll", async () => {
  const { services, getReplicaDatabase, pollProduction } = await createEngineFixture();
  const runAsync = jest.spyOn(await getReplicaDatabase(), "runAsync");
  const setItem = jest.spyOn(services.keyValueStore, "setItem");

  await pollProduction();

  expect(runAsync).not.toHaveBeenCalled();
  expect(setItem).not.toHaveBeenCalled();
});

it("keeps an acknowledged edit on screen through a poll that started before it", async () => {
  const { api, productionId, lamp, editProp, getProp } = await createEngineFixture();
  const releaseOldPoll = delayNextPoll(api);
  const oldPoll = getSyncEngine().pollProduction(productionId);
  await flushPromises();
  api.respond(EDIT_ROUTE, EDIT_ACCEPTED);
  api.respond(FEED_ROUTE, replyNever);
  await editProp(lamp.id, { status: "returned" });

  releaseOldPoll();
  await oldPoll;

  expect(getProp(lamp.id)?.status).toBe("returned");
});

it("drains and then polls a production that is not open", async () => {
  const { api, lamp, closeProduction, editProp } = await createEngineFixture();
  closeProduction();
  api.respond(EDIT_ROUTE, EDIT_ACCEPTED);
  const countPolls = watchPolls(api);

  await editProp(lamp.id, { status: "returned" });

  expect(countPolls()).toBe(1);
});

describe("after a 410", () => {
  async function expireCursor() {
    const fixture = await createEngineFixture();
    const { api, lamp, collections } = fixture;
    await fixture.editProp(lamp.id, { note: "Unsent" });
    const restoredPage = {
      ...collections,
      cursor: "new",
      hasMore: false,
      serverTime: new Date().toISOString(),
      props: [lamp],
      deletedPropIds: [],
    };
    api.respond(FEED_ROUTE, ({ body }) =>
      body.cursor === "1" ? replyWithError(410, "invalid_cursor") : replyWithJson(restoredPage),
    );
    await fixture.pollProduction();
    return fixture;
  }

  it("replaces the replica and keeps the outbox", async () => {
    const { getView } = await expireCursor();

    expect(getView().props).toMatchObject([{ name: "Lamp", note: "Unsent" }]);
  });

  it("stores none of the old rows", async () => {
    const { clock } = await expireCursor();

    expect(await getSyncEngine().findProductionOfProp(clock.id)).toBeNull();
  });
});

it("shows the first page before the first sync ends", async () => {
  const { api, getView } = await createEngineFixture();
  api.addPage({ props: [buildProp()] });
  api.respond(FEED_ROUTE, (request) =>
    request.body.cursor ? replyNever(request) : api.readFeed(request),
  );

  getSyncEngine().openProduction("unsynced-production");
  await flushPromises();

  expect(getView()).toMatchObject({ loadState: "syncing", statusCounts: { pulled: 2 } });
});

describe("a poll with two pages", () => {
  async function addTwoPages() {
    const fixture = await createEngineFixture();
    fixture.api.addPage({ props: [buildProp()] });
    fixture.api.addPage({ props: [buildProp()] });
    const database = await fixture.getReplicaDatabase();
    return { ...fixture, transaction: jest.spyOn(database, "withTransactionAsync") };
  }

  it("requests the second page before the first is stored", async () => {
    const { api, productionId, transaction } = await addTwoPages();
    const countPolls = watchPolls(api);
    const pendingWrite = Promise.withResolvers<void>();
    transaction.mockReturnValueOnce(pendingWrite.promise);

    void getSyncEngine().pollProduction(productionId);
    await flushPromises();

    expect(countPolls()).toBe(2);
    pendingWrite.resolve();
  });

  it("requests each page once", async () => {
    const { api, pollProduction } = await addTwoPages();
    const countPolls = watchPolls(api);

    await pollProduction();

    expect(countPolls()).toBe(2);
  });

  it("skips no page after the first could not be stored", async () => {
    const { transaction, pollProduction, getView } = await addTwoPages();
    transaction.mockRejectedValueOnce(new Error("database or disk is full"));
    await pollProduction();

    await pollProduction();

    expect(getView().props).toHaveLength(4);
  });
});

it("reports a production without a stored copy as unavailable offline", async () => {
  const { api } = await createEngineFixture();
  api.isReachable = false;

  const view = await getSyncEngine().readProduction("unsynced-production");

  expect(view.loadState).toBe("unavailable");
});
