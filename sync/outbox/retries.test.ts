import { getSyncEngine } from "~/hooks/useSessionStore";
import { buildWarehouse } from "~/tests/factories";
import {
  CREATE_ROUTE,
  createEngineFixture,
  EDIT_ACCEPTED,
  EDIT_ROUTE,
} from "~/tests/sync/engineFixture";
import { CAPTIVE_PORTAL_RESPONSE, createTimeoutError } from "~/tests/sync/httpAdapter";
import { flushPromises } from "~/tests/sync/ManualTimers";
import { replyWithError, replyWithJson, UPLOAD_ROUTE } from "~/tests/sync/StubApi";

const SERVER_ERROR = replyWithError(503, "service_unavailable");
const FIVE_ATTEMPTS_MS = 2000 + 4000 + 8000 + 60_000;

describe("without a connection", () => {
  it("R6 retries after 2, 4 and 8 seconds and then every 60 seconds", async () => {
    const { api, captureProp } = await createEngineFixture();
    api.isReachable = false;

    await captureProp();
    await api.timers.advance(140_000);

    const attemptTimes = api.findRequests(CREATE_ROUTE).map(({ elapsedMs }) => elapsedMs);
    expect(attemptTimes).toEqual([0, 2000, 6000, 14_000, 74_000, 134_000]);
  });

  it("R6 counts no attempts", async () => {
    const { api, captureProp, getWaitingChanges } = await createEngineFixture();
    api.isReachable = false;

    await captureProp();
    await api.timers.advance(600_000);

    expect(getWaitingChanges()).toMatchObject([{ state: "queued", attemptCount: 0 }]);
  });

  it("R6 lists one waiting change per captured photo", async () => {
    const { api, captureProp, getState } = await createEngineFixture();
    api.isReachable = false;

    await captureProp();
    await captureProp();

    expect(getState()).toMatchObject({
      isOnline: false,
      waitingChanges: [{ kind: "capture" }, { kind: "capture" }],
    });
  });

  it("R6 sends at once on reconnecting", async () => {
    const { api, services, captureProp, acceptCaptures, getWaitingChanges } =
      await createEngineFixture();
    api.isReachable = false;
    await captureProp();
    acceptCaptures();

    api.isReachable = true;
    services.setOnline(true);
    await flushPromises();

    expect(getWaitingChanges()).toEqual([]);
  });

  it("R6 replays status changes and notes in order", async () => {
    const { api, lamp, clock, editProp, pollProduction } = await createEngineFixture();
    api.isReachable = false;
    await editProp(lamp.id, { status: "missing" });
    await editProp(clock.id, { note: "Runs slow" });
    await editProp(lamp.id, { status: "returned" });
    api.requests.length = 0;

    api.respond(EDIT_ROUTE, EDIT_ACCEPTED);
    api.isReachable = true;
    await pollProduction();

    expect(api.findRequests(EDIT_ROUTE).map(({ body }) => body.status ?? body.note)).toEqual([
      "missing",
      "Runs slow",
      "returned",
    ]);
  });

  it("treats a captive portal's page as no connection", async () => {
    const { api, lamp, editProp, getState } = await createEngineFixture();
    api.respond(/./, CAPTIVE_PORTAL_RESPONSE);

    await editProp(lamp.id, { status: "returned" });

    expect(getState()).toMatchObject({
      isOnline: false,
      waitingChanges: [{ state: "queued", attemptCount: 0 }],
    });
  });

  it("keeps a photo whose upload is answered with another server's JSON", async () => {
    const { api, services, captureProp, acceptCaptures } = await createEngineFixture();
    acceptCaptures();
    api.respond(UPLOAD_ROUTE, replyWithJson({ portal: "Sign in" }));

    const { photo } = await captureProp();

    expect(await services.files.exists(photo.fileName)).toBe(true);
  });
});

describe("while polls succeed", () => {
  it.each([
    ["a timeout", createTimeoutError()],
    ["a 5xx", SERVER_ERROR],
    ["a 429", replyWithError(429, "rate_limited")],
    ["a proxy's 502", { status: 502, body: "Bad Gateway" }],
    ["a proxy's 403", { status: 403, body: "<html>Blocked</html>" }],
  ])("counts an attempt after %s", async (_, reply) => {
    const { api, lamp, editProp, getWaitingChanges } = await createEngineFixture();
    api.respond(EDIT_ROUTE, reply);

    await editProp(lamp.id, { status: "returned" });

    expect(getWaitingChanges()).toMatchObject([{ state: "queued", attemptCount: 1 }]);
  });

  it("repeats an edit with the same operationId and timestamp", async () => {
    const { api, lamp, editProp } = await createEngineFixture();
    api.respond(EDIT_ROUTE, createTimeoutError());

    await editProp(lamp.id, { status: "returned" });
    await api.timers.advance(2000);

    const [first, second] = api.findRequests(EDIT_ROUTE);
    expect(second!.body).toEqual({ ...first!.body, operationId: expect.any(String) });
  });

  it("defers later writes while one waits for its retry", async () => {
    const { api, lamp, clock, editProp } = await createEngineFixture();
    api.respond(EDIT_ROUTE, SERVER_ERROR);

    await editProp(lamp.id, { status: "returned" });
    await editProp(clock.id, { status: "returned" });

    expect(api.findRequests(new RegExp(clock.id))).toEqual([]);
  });

  it("lets a failed edit block only later changes to the same prop", async () => {
    const { api, lamp, clock, editProp, getWaitingChanges } = await createEngineFixture();
    api.respond(EDIT_ROUTE, ({ body }) =>
      body.status === "missing" ? SERVER_ERROR : EDIT_ACCEPTED,
    );
    await editProp(lamp.id, { status: "missing" });
    await editProp(lamp.id, { note: "Blocked" });
    await editProp(clock.id, { note: "Not blocked" });

    await api.timers.advance(FIVE_ATTEMPTS_MS);

    expect(getWaitingChanges()).toMatchObject([
      { state: "failed", changes: { status: "missing" } },
      { state: "queued", changes: { note: "Blocked" } },
    ]);
  });

  it("defers a capture while the creation of its warehouse has failed", async () => {
    const { api, productionId, captureProp } = await createEngineFixture();
    api.respond(/^POST \/warehouses$/, SERVER_ERROR);
    const warehouseId = await getSyncEngine().createWarehouse(productionId, buildWarehouse());

    await captureProp({ warehouseId });
    await api.timers.advance(FIVE_ATTEMPTS_MS);

    expect(api.findRequests(CREATE_ROUTE)).toEqual([]);
  });
});

describe("a failing upload", () => {
  async function captureWithFailingUpload() {
    const fixture = await createEngineFixture();
    fixture.acceptCaptures();
    const removeErrorHandler = fixture.api.respond(UPLOAD_ROUTE, SERVER_ERROR);
    return { ...fixture, ...(await fixture.captureProp()), removeErrorHandler };
  }

  it("R12 puts the retry badge on its prop", async () => {
    const { propId, getProp } = await captureWithFailingUpload();

    expect(getProp(propId)?.syncState).toBe("retrying");
  });

  it("R12 stops after 5 attempts on the R6 schedule", async () => {
    const { api } = await captureWithFailingUpload();

    await api.timers.advance(600_000);

    const attemptTimes = api.findRequests(UPLOAD_ROUTE).map(({ elapsedMs }) => elapsedMs);
    expect(attemptTimes).toEqual([0, 2000, 6000, 14_000, 74_000]);
  });

  it("R12 is listed as failed with its reason", async () => {
    const { api, getWaitingChanges } = await captureWithFailingUpload();

    await api.timers.advance(FIVE_ATTEMPTS_MS);

    expect(getWaitingChanges()).toMatchObject([
      { state: "failed", errorCode: "service_unavailable" },
    ]);
  });

  it("R12 still waits for a tap after a restart", async () => {
    const { api, propId, removeErrorHandler, restartApp, getProp } =
      await captureWithFailingUpload();
    await api.timers.advance(FIVE_ATTEMPTS_MS);
    removeErrorHandler();

    await restartApp();

    expect(getProp(propId)?.syncState).toBe("failed");
  });

  it("R12 is sent again on a tap", async () => {
    const { api, propId, removeErrorHandler, getWaitingChanges } = await captureWithFailingUpload();
    await api.timers.advance(FIVE_ATTEMPTS_MS);
    removeErrorHandler();

    await getSyncEngine().retryProp(propId);
    await flushPromises();

    expect(getWaitingChanges()).toEqual([]);
  });

  it("does not block an edit of its prop", async () => {
    const { api, propId, editProp } = await captureWithFailingUpload();
    await api.timers.advance(FIVE_ATTEMPTS_MS);

    await editProp(propId, { status: "returned" });

    expect(api.findRequests(EDIT_ROUTE)).toHaveLength(1);
  });
});
