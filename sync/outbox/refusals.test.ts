import { getSyncEngine, useSessionStore } from "~/hooks/useSessionStore";
import { NO_CAPTURE_DETAILS } from "~/tests/factories";
import {
  BULK_EDIT_ROUTE,
  CREATE_ROUTE,
  createEngineFixture,
  EDIT_ROUTE,
} from "~/tests/sync/engineFixture";
import { flushPromises } from "~/tests/sync/ManualTimers";
import { FEED_ROUTE, replyWithError, replyWithJson, UPLOAD_ROUTE } from "~/tests/sync/StubApi";

it("undoes a refused edit", async () => {
  const { api, lamp, editProp, getProp } = await createEngineFixture();
  api.respond(EDIT_ROUTE, replyWithError(403, "forbidden"));

  await editProp(lamp.id, { status: "returned" });

  expect(getProp(lamp.id)).toEqual(lamp);
});

it("names the prop and the reason of a refusal", async () => {
  const { api, lamp, editProp, notices } = await createEngineFixture();
  api.respond(EDIT_ROUTE, replyWithError(409, "invalid_transition"));

  await editProp(lamp.id, { status: "missing" });

  expect(notices).toMatchObject([
    { type: "refused", subject: { name: "Lamp" }, errorCode: "invalid_transition" },
  ]);
});

it("delivers a refusal that arrives before any screen has subscribed", async () => {
  const { api, services, lamp, editProp } = await createEngineFixture();
  await editProp(lamp.id, { status: "returned" });
  api.respond(EDIT_ROUTE, replyWithError(403, "forbidden"));
  await useSessionStore.getState().restore(services, api.runtime);
  await flushPromises();
  const listener = jest.fn();

  getSyncEngine().subscribeToNotices(listener);

  expect(listener.mock.calls).toMatchObject([[{ type: "refused", errorCode: "forbidden" }]]);
});

it("drops an edit of a deleted prop without a notice", async () => {
  const { api, lamp, editProp, notices, getWaitingChanges } = await createEngineFixture();
  api.respond(EDIT_ROUTE, replyWithError(404, "deleted"));

  await editProp(lamp.id, { status: "returned" });

  expect(getWaitingChanges()).toEqual([]);
  expect(notices).toEqual([]);
});

it.each([
  [404, "deleted"],
  [404, "not_found"],
  [422, "invalid_input"],
])("keeps the text of a note that is refused with %i %s", async (status, errorCode) => {
  const { api, lamp, editProp, restartApp, getWaitingChanges } = await createEngineFixture();
  api.respond(EDIT_ROUTE, replyWithError(status, errorCode));

  await editProp(lamp.id, { note: "Shade is torn" });
  await restartApp();

  expect(getWaitingChanges()).toMatchObject([
    { state: "rejected", errorCode, changes: { note: "Shade is torn" } },
  ]);
});

it.each(["invalid_transition", "not_found"])(
  "reports the props that a bulk edit skipped as %s",
  async (code) => {
    const { api, productionId, lamp, clock, notices } = await createEngineFixture();
    const skipped = [
      { propId: lamp.id, code: "deleted" },
      { propId: clock.id, code },
    ];
    api.respond(BULK_EDIT_ROUTE, replyWithJson({ skipped, superseded: [] }));

    await getSyncEngine().editProps(productionId, [lamp.id, clock.id], { status: "missing" });
    await flushPromises();

    expect(notices).toMatchObject([{ type: "refused", subject: { name: "Clock", count: 1 } }]);
  },
);

it.each([
  ["deleted", replyWithError(404, "deleted")],
  ["invalid_image", replyWithError(422, "invalid_image")],
  ["too_large", { status: 413, body: "Request Entity Too Large" }],
])("keeps a photo that is refused as %s, with its file", async (errorCode, reply) => {
  const { api, services, captureProp, acceptCaptures, getWaitingChanges } =
    await createEngineFixture();
  acceptCaptures();
  api.respond(UPLOAD_ROUTE, reply);

  const { photo } = await captureProp();

  expect(getWaitingChanges()).toMatchObject([{ state: "rejected", errorCode }]);
  expect(await services.files.exists(photo.fileName)).toBe(true);
});

it("sends a rejected photo as a new prop when it is saved elsewhere", async () => {
  const { api, productionId, captureProp, acceptCaptures, getWaitingChanges } =
    await createEngineFixture();
  api.respond(CREATE_ROUTE, replyWithError(404, "deleted"));
  const { propId } = await captureProp();
  acceptCaptures();

  await getSyncEngine().saveRejectedPhoto(
    getWaitingChanges()[0]!.id,
    productionId,
    NO_CAPTURE_DETAILS,
  );
  await flushPromises();

  expect(getWaitingChanges()).toEqual([]);
  expect(api.findRequests(UPLOAD_ROUTE)).toMatchObject([
    { route: expect.not.stringContaining(propId) },
  ]);
});

it("rejects a capture whose file is missing and sends the others", async () => {
  const { api, services, captureProp, acceptCaptures, pollProduction, getWaitingChanges } =
    await createEngineFixture();
  api.isReachable = false;
  const captureWithoutFile = await captureProp();
  const intactCapture = await captureProp();
  await services.files.delete(captureWithoutFile.photo.fileName);

  acceptCaptures();
  api.isReachable = true;
  await pollProduction();

  expect(getWaitingChanges()).toMatchObject([{ state: "rejected", errorCode: "file_missing" }]);
  expect(api.findRequests(UPLOAD_ROUTE)).toMatchObject([{ body: { id: intactCapture.photo.id } }]);
});

describe("when the membership ends", () => {
  async function endMembership() {
    const fixture = await createEngineFixture();
    fixture.api.isReachable = false;
    await fixture.editProp(fixture.lamp.id, { status: "returned" });
    await fixture.captureProp();
    fixture.api.respond(/./, replyWithError(403, "not_member"));
    fixture.api.isReachable = true;
    await fixture.pollProduction();
    return fixture;
  }

  it("drops the production", async () => {
    const { getState } = await endMembership();

    expect(getState()).toMatchObject({
      productions: [],
      openProduction: { loadState: "removed", props: [] },
    });
  });

  it("deletes the stored replica", async () => {
    const { lamp } = await endMembership();

    expect(await getSyncEngine().findProductionOfProp(lamp.id)).toBeNull();
  });

  it("clears the cached photos", async () => {
    const { services } = await endMembership();

    expect(services.imageCache.clear).toHaveBeenCalled();
  });

  it("keeps only the unsent photo", async () => {
    const { getWaitingChanges } = await endMembership();

    expect(getWaitingChanges()).toMatchObject([
      { kind: "capture", state: "rejected", errorCode: "membership_ended" },
    ]);
  });

  it("keeps the text of an unsent note", async () => {
    const { api, lamp, editProp, getWaitingChanges } = await createEngineFixture();
    api.respond(/./, replyWithError(403, "not_member"));

    await editProp(lamp.id, { note: "Shade is torn" });

    expect(getWaitingChanges()).toMatchObject([
      { state: "rejected", errorCode: "membership_ended", changes: { note: "Shade is torn" } },
    ]);
  });

  it("gives one notice", async () => {
    const { notices } = await endMembership();

    expect(notices).toMatchObject([
      { type: "membershipEnded", productionName: "Night Shift", isDeleted: false },
    ]);
  });
});

it("keeps the replica when a proxy answers a poll with 403", async () => {
  const { api, pollProduction, getView } = await createEngineFixture();
  api.respond(FEED_ROUTE, { status: 403, body: "<html>Blocked</html>" });

  await pollProduction();

  expect(getView().props).toHaveLength(2);
});
