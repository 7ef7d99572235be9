import { getSyncEngine, subscribeToDataRemoval, useSessionStore } from "~/hooks/useSessionStore";
import { buildUser } from "~/tests/factories";
import { CREATE_ROUTE, createEngineFixture } from "~/tests/sync/engineFixture";
import { flushPromises } from "~/tests/sync/ManualTimers";
import { FEED_ROUTE, replyWithError, UPLOAD_ROUTE } from "~/tests/sync/StubApi";

const OTHER_ACCOUNT = { user: buildUser({ id: "other-user" }), token: "other-token" };
const getSession = useSessionStore.getState;

it("restores the session without a connection", async () => {
  const { api, user, restartApp } = await createEngineFixture();
  api.isReachable = false;

  await restartApp();

  expect(getSession()).toMatchObject({ status: "signedIn", user });
});

describe("signing in", () => {
  it("registers for push messages", async () => {
    const { services } = await createEngineFixture();
    const register = jest.spyOn(services.push, "register");

    await getSession().acceptAuthentication(OTHER_ACCOUNT);

    expect(register).toHaveBeenCalledWith(OTHER_ACCOUNT.token);
  });

  it("succeeds when the push registration fails", async () => {
    const { services } = await createEngineFixture();
    jest.spyOn(services.push, "register").mockRejectedValue(new Error("No push service"));

    await getSession().acceptAuthentication(OTHER_ACCOUNT);

    expect(getSession()).toMatchObject({ status: "signedIn", user: OTHER_ACCOUNT.user });
  });
});

describe("after a 401", () => {
  async function expireSession() {
    const fixture = await createEngineFixture();
    const removeHandler = fixture.api.respond(/./, replyWithError(401, "invalid_token"));
    const capture = await fixture.captureProp();
    removeHandler();
    fixture.acceptCaptures();
    fixture.api.requests.length = 0;
    return { ...fixture, ...capture };
  }

  it("returns to sign-in and sends nothing", async () => {
    const { api } = await expireSession();

    await api.timers.advance(120_000);

    expect(getSession()).toMatchObject({ status: "signedOut", isExpired: true });
    expect(api.requests).toEqual([]);
  });

  it("resumes the outbox when the same account signs in", async () => {
    const { api, user } = await expireSession();

    await getSession().acceptAuthentication({ user, token: "new-token" });
    await flushPromises();

    expect(api.findRequests(UPLOAD_ROUTE)).toMatchObject([{ authorization: "Bearer new-token" }]);
  });

  it("keeps the replica for the same account", async () => {
    const { api, user, productionId, lamp } = await expireSession();
    api.isReachable = false;

    await getSession().acceptAuthentication({ user, token: "new-token" });

    expect(await getSyncEngine().findProductionOfProp(lamp.id)).toBe(productionId);
  });

  it("neither shows nor sends anything to another account", async () => {
    const { api, getState } = await expireSession();

    await getSession().acceptAuthentication(OTHER_ACCOUNT);
    await api.timers.advance(120_000);

    expect(getState()).toMatchObject({ productions: null, waitingChanges: [] });
    expect(api.requests).toEqual([]);
  });

  it("clears the image cache when another account signs in", async () => {
    const { services } = await expireSession();

    await getSession().acceptAuthentication(OTHER_ACCOUNT);

    expect(services.imageCache.clear).toHaveBeenCalledTimes(1);
  });
});

it("stays signed in when a proxy answers 401", async () => {
  const { api, pollProduction } = await createEngineFixture();
  api.respond(FEED_ROUTE, { status: 401, body: "<html>Proxy login</html>" });

  await pollProduction();

  expect(getSession().status).toBe("signedIn");
});

describe("signing out", () => {
  it("revokes the token", async () => {
    const { api } = await createEngineFixture();

    await getSession().signOut();
    await flushPromises();

    expect(api.findRequests(/logout$/)).toMatchObject([{ authorization: "Bearer token" }]);
  });

  it("aborts running requests", async () => {
    const { api, captureProp } = await createEngineFixture();
    await captureProp();

    await getSession().signOut();

    expect(api.findRequests(CREATE_ROUTE)[0]?.signal?.aborted).toBe(true);
  });

  it("lasts over a restart, also offline", async () => {
    const { api, services } = await createEngineFixture();
    api.isReachable = false;

    await getSession().signOut();
    await getSession().restore(services, api.runtime);

    expect(getSession()).toMatchObject({ status: "signedOut", isExpired: false });
  });

  it("clears the replica and the production list", async () => {
    const { user, lamp, getState } = await createEngineFixture();

    await getSession().signOut();
    await getSession().acceptAuthentication({ user, token: "new-token" });

    expect(getState().productions).toBeNull();
    expect(await getSyncEngine().findProductionOfProp(lamp.id)).toBeNull();
  });

  it("lets other stores delete the account's data", async () => {
    const { user } = await createEngineFixture();
    const listener = jest.fn();
    const unsubscribe = subscribeToDataRemoval(listener);

    await getSession().signOut();
    unsubscribe();

    expect(listener.mock.calls).toMatchObject([[{ userId: user.id, productionId: null }]]);
  });

  it("keeps the outbox for the account's return", async () => {
    const { user, captureProp, getWaitingChanges } = await createEngineFixture();
    await captureProp();

    await getSession().signOut();
    await getSession().acceptAuthentication(OTHER_ACCOUNT);
    await getSession().signOut();
    await getSession().acceptAuthentication({ user, token: "new-token" });

    expect(getWaitingChanges()).toMatchObject([{ kind: "capture" }]);
  });
});

it("deletes unsent photos with the account", async () => {
  const { api, services, captureProp } = await createEngineFixture();
  const { photo } = await captureProp();
  api.respond(/^POST \/me\/delete$/, { status: 204, body: "" });

  await getSession().deleteAccount("password");

  expect(await services.files.exists(photo.fileName)).toBe(false);
});
