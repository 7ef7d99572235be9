import { getSyncEngine } from "~/hooks/useSessionStore";
import { MIN_BACKLOG_ENTRY_COUNT } from "~/sync/outbox/Sender";
import { PUBLISH_DELAY_MS } from "~/sync/view/ViewPublisher";
import { buildProp } from "~/tests/factories";
import { CREATE_ROUTE, createEngineFixture, EDIT_ROUTE } from "~/tests/sync/engineFixture";
import { flushPromises } from "~/tests/sync/ManualTimers";
import {
  FEED_ROUTE,
  replyNever,
  replyWithError,
  replyWithJson,
  UPLOAD_ROUTE,
  type StubReply,
} from "~/tests/sync/StubApi";

/** Queues the captures, and holds their uploads until `finishUpload` answers the oldest one. */
async function startUploads(captureCount: number) {
  const fixture = await createEngineFixture();
  const uploadResolvers: (() => void)[] = [];
  fixture.api.respond(CREATE_ROUTE, replyWithJson());
  fixture.api.respond(
    UPLOAD_ROUTE,
    ({ body }) =>
      new Promise<StubReply>((resolve) =>
        uploadResolvers.push(() => resolve(replyWithJson({ id: body.id }))),
      ),
  );
  for (let count = 0; count < captureCount; count++) {
    await fixture.captureProp();
  }

  async function finishUpload() {
    uploadResolvers.shift()!();
    await flushPromises();
  }

  return { ...fixture, finishUpload };
}

it("publishes a finished upload at once without a backlog", async () => {
  const { finishUpload, getWaitingChanges } = await startUploads(2);

  await finishUpload();

  expect(getWaitingChanges()).toHaveLength(1);
});

it("removes the progress of a finished upload", async () => {
  const { api, finishUpload, getState } = await startUploads(1);
  api.findRequests(UPLOAD_ROUTE)[0]!.onProgress!(1);

  await finishUpload();

  expect(getState().uploadProgress).toEqual({});
});

it("publishes a colleague's edit at once while a large outbox is idle", async () => {
  const { api, lamp, captureProp, getProp } = await createEngineFixture();
  api.respond(CREATE_ROUTE, replyWithError(500, "internal_error"));
  for (let count = 0; count < MIN_BACKLOG_ENTRY_COUNT; count++) {
    await captureProp();
  }
  api.addPage({ props: [{ ...lamp, name: "Desk lamp" }] });

  api.sockets.forEach(({ onRevision }) => onRevision());
  await flushPromises();

  expect(getProp(lamp.id)?.name).toBe("Desk lamp");
});

describe("during a backlog", () => {
  const CAPTURE_COUNT = MIN_BACKLOG_ENTRY_COUNT + 5;

  it("publishes several finished uploads together", async () => {
    const { api, finishUpload } = await startUploads(CAPTURE_COUNT);
    const listener = jest.fn();
    getSyncEngine().store.subscribe((state) => listener(state.waitingChanges.length));

    await finishUpload();
    await finishUpload();
    await api.timers.advance(PUBLISH_DELAY_MS);

    expect(listener.mock.calls).toEqual([[CAPTURE_COUNT - 2]]);
  });

  it("does not postpone a scheduled publish for a later change", async () => {
    const { api, finishUpload, getWaitingChanges } = await startUploads(CAPTURE_COUNT);

    await finishUpload();
    await api.timers.advance(PUBLISH_DELAY_MS / 2);
    await finishUpload();
    await api.timers.advance(PUBLISH_DELAY_MS / 2);

    expect(getWaitingChanges()).toHaveLength(CAPTURE_COUNT - 2);
  });

  it("keeps a finished upload's progress while it is listed", async () => {
    const { api, finishUpload, getState, getWaitingChanges } = await startUploads(CAPTURE_COUNT);
    api.findRequests(UPLOAD_ROUTE)[0]!.onProgress!(1);

    await finishUpload();

    expect(getState().uploadProgress).toEqual({ [getWaitingChanges()[0]!.id]: 1 });
  });

  it("publishes at once in the background, where timers are paused", async () => {
    const { services, finishUpload, getWaitingChanges } = await startUploads(CAPTURE_COUNT);
    services.setForeground(false);

    await finishUpload();

    expect(getWaitingChanges()).toHaveLength(CAPTURE_COUNT - 1);
  });

  it("refuses to discard a change that is listed but already sent", async () => {
    const { finishUpload, getWaitingChanges } = await startUploads(CAPTURE_COUNT);
    await finishUpload();

    const isDiscarded = await getSyncEngine().discardChange(getWaitingChanges()[0]!.id);

    expect(isDiscarded).toBe(false);
  });

  it("publishes the user's edit at once", async () => {
    const { lamp, editProp, getProp } = await startUploads(CAPTURE_COUNT);

    await editProp(lamp.id, { status: "returned" });

    expect(getProp(lamp.id)?.status).toBe("returned");
  });

  it("publishes a discard at once", async () => {
    const { lamp, editProp, getProp, getWaitingChanges } = await startUploads(CAPTURE_COUNT);
    await editProp(lamp.id, { status: "returned" });

    await getSyncEngine().discardChange(getWaitingChanges().at(-1)!.id);

    expect(getProp(lamp.id)?.status).toBe("pulled");
  });

  it("publishes a retry at once", async () => {
    const { api, lamp, editProp, getProp } = await startUploads(CAPTURE_COUNT);
    const removeErrorHandler = api.respond(EDIT_ROUTE, replyWithError(500, "internal_error"));
    await editProp(lamp.id, { status: "returned" });
    await api.timers.advance(PUBLISH_DELAY_MS);
    removeErrorHandler();

    await getSyncEngine().retryProp(lamp.id);

    expect(getProp(lamp.id)?.syncState).toBe("waiting");
  });

  it("publishes the result of a requested poll at once", async () => {
    const { api, lamp, pollProduction, getProp } = await startUploads(CAPTURE_COUNT);
    api.addPage({ props: [{ ...lamp, name: "Desk lamp" }] });

    await pollProduction();

    expect(getProp(lamp.id)?.name).toBe("Desk lamp");
  });

  it("publishes the result of an online action at once", async () => {
    const { api, productionId, collections, getView } = await startUploads(CAPTURE_COUNT);
    const [member] = collections.members;
    api.respond(/^PATCH .*\/members\//, replyWithJson());
    api.addPage({ ...collections, members: [{ ...member!, role: "manager" }] });

    await getSyncEngine().changeMemberRole(productionId, member!.userId, "manager");

    expect(getView().members).toMatchObject([{ role: "manager" }]);
  });

  it("publishes the deletion of a photo that was just uploaded at once", async () => {
    const { api, services, productionId, finishUpload, getProp, getWaitingChanges } =
      await startUploads(CAPTURE_COUNT);
    const photo = getWaitingChanges()[0]!.photo!;
    // A pending thumbnail download keeps the acknowledged entry in the outbox.
    services.imageCache.prefetch = () => new Promise(() => undefined);
    api.respond(/^DELETE \/photos\//, replyWithJson());
    api.addPage({ props: [buildProp({ id: photo.propId, photos: [] })] });
    await finishUpload();

    await getSyncEngine().deletePhoto(productionId, photo.id);

    expect(getProp(photo.propId)?.photos).toEqual([]);
  });

  it("publishes a stored production as soon as it is opened", async () => {
    const { api, lamp, restartApp, getProp } = await startUploads(CAPTURE_COUNT);
    api.respond(FEED_ROUTE, replyNever);

    await restartApp();

    expect(getProp(lamp.id)?.name).toBe("Lamp");
  });

  it("publishes a colleague's edit after the delay", async () => {
    const { api, lamp, getProp } = await startUploads(CAPTURE_COUNT);
    api.addPage({ props: [{ ...lamp, name: "Desk lamp" }] });

    api.sockets.forEach(({ onRevision }) => onRevision());
    await api.timers.advance(PUBLISH_DELAY_MS);

    expect(getProp(lamp.id)?.name).toBe("Desk lamp");
  });
});
