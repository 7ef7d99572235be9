import { UPLOAD_STALL_TIMEOUT_MS } from "~/constants/limits";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { buildPhoto, buildProp, NO_CAPTURE_DETAILS } from "~/tests/factories";
import { CREATE_ROUTE, createEngineFixture, DELETE_ROUTE } from "~/tests/sync/engineFixture";
import { flushPromises } from "~/tests/sync/ManualTimers";
import { FEED_ROUTE, replyWithError, replyWithJson, UPLOAD_ROUTE } from "~/tests/sync/StubApi";

const GET_PROP_ROUTE = /^GET \/props\/[^/]+$/;

/** Returns a capture whose prop exists on the server and whose upload is running. */
async function startUpload() {
  const fixture = await createEngineFixture();
  fixture.api.respond(CREATE_ROUTE, replyWithJson());
  const capture = await fixture.captureProp();
  return { ...fixture, ...capture, upload: fixture.api.findRequests(UPLOAD_ROUTE)[0]! };
}

it("R5 uploads 4 photos at a time", async () => {
  const { api, captureProp } = await startUpload();

  for (let count = 1; count < 7; count++) {
    await captureProp();
  }

  expect(api.findRequests(UPLOAD_ROUTE)).toHaveLength(4);
});

it("uploads no photo before its prop exists", async () => {
  const { api, productionId, captureProp, takePhoto } = await createEngineFixture();
  const { propId } = await captureProp();

  await getSyncEngine().addPhotos(productionId, propId, [(await takePhoto()).photo]);
  await flushPromises();

  expect(api.findRequests(UPLOAD_ROUTE)).toEqual([]);
});

it("ignores a repeated Save", async () => {
  const { productionId, takePhoto, getWaitingChanges } = await createEngineFixture();
  const captures = [await takePhoto()];
  const saveCaptures = () =>
    getSyncEngine().createCaptures(productionId, captures, NO_CAPTURE_DETAILS);

  await Promise.all([saveCaptures(), saveCaptures()]);

  expect(getWaitingChanges()).toHaveLength(1);
});

it("publishes the progress of an upload", async () => {
  const { upload, getState } = await startUpload();

  upload.onProgress!(0.4);

  expect(getState().uploadProgress).toEqual({ [getState().waitingChanges[0]!.id]: 0.4 });
});

it("times out an upload whose progress stalls", async () => {
  const { api, getWaitingChanges } = await startUpload();

  await api.timers.advance(UPLOAD_STALL_TIMEOUT_MS);

  expect(getWaitingChanges()).toMatchObject([{ attemptCount: 1, errorCode: "timeout" }]);
});

it("lets a slow upload run while it makes progress", async () => {
  const { api, upload } = await startUpload();

  for (const fraction of [0.2, 0.4, 0.6, 0.8]) {
    await api.timers.advance(UPLOAD_STALL_TIMEOUT_MS - 1);
    upload.onProgress!(fraction);
  }

  expect(upload.signal?.aborted).toBe(false);
});

it("resumes an interrupted upload after a restart", async () => {
  const { acceptCaptures, restartApp, getWaitingChanges } = await startUpload();
  acceptCaptures();

  await restartApp();

  expect(getWaitingChanges()).toEqual([]);
});

describe("after a confirmed upload", () => {
  it("deletes the local file", async () => {
    const { services, captureProp, acceptCaptures } = await createEngineFixture();
    acceptCaptures();

    const { photo } = await captureProp();

    expect(await services.files.exists(photo.fileName)).toBe(false);
  });

  it("shows the local file until the thumbnail is cached", async () => {
    const { services, captureProp, acceptCaptures, getProp } = await createEngineFixture();
    jest.mocked(services.imageCache.prefetch).mockReturnValue(new Promise(() => undefined));
    acceptCaptures();

    const { propId, photo } = await captureProp();

    expect(getProp(propId)?.photos).toMatchObject([{ localFileName: photo.fileName }]);
  });

  it("sends the capture again if the server was restored before the next poll", async () => {
    const { api, captureProp, acceptCaptures, pollProduction } = await createEngineFixture();
    acceptCaptures();
    api.respond(FEED_ROUTE, new Error("Offline"));
    await captureProp();

    api.respond(FEED_ROUTE, (request) =>
      request.body.cursor ? replyWithError(410, "invalid_cursor") : api.readFeed(request),
    );
    const removeHandler = api.respond(CREATE_ROUTE, () => {
      removeHandler();
      api.respond(FEED_ROUTE, (request) => api.readFeed(request));
      return replyWithJson();
    });
    await pollProduction();

    expect(api.findRequests(UPLOAD_ROUTE)).toHaveLength(2);
  });
});

describe("deleting a prop", () => {
  it("aborts its upload", async () => {
    const { productionId, propId, upload } = await startUpload();

    await getSyncEngine().deleteProps(productionId, [propId]);

    expect(upload.signal?.aborted).toBe(true);
  });

  it("deletes its unsent photo once the server confirms", async () => {
    const { api, services, productionId, propId, photo } = await startUpload();
    api.respond(DELETE_ROUTE, replyWithJson());

    await getSyncEngine().deleteProps(productionId, [propId]);
    await flushPromises();

    expect(await services.files.exists(photo.fileName)).toBe(false);
  });

  it("resumes its upload if the server refuses", async () => {
    const { api, productionId, propId, getWaitingChanges } = await startUpload();
    api.respond(DELETE_ROUTE, replyWithError(403, "forbidden"));

    await getSyncEngine().deleteProps(productionId, [propId]);
    await flushPromises();

    expect(getWaitingChanges()).toMatchObject([{ kind: "capture", state: "uploading" }]);
  });
});

describe("discarding a capture", () => {
  async function discardFirstChange() {
    await getSyncEngine().discardChange(getSyncEngine().store.getState().waitingChanges[0]!.id);
    await flushPromises();
  }

  it("leaves no waiting change, prop or file", async () => {
    const { services, propId, photo, getProp, getWaitingChanges } = await startUpload();

    await discardFirstChange();

    expect(getWaitingChanges()).toEqual([]);
    expect(getProp(propId)).toBeUndefined();
    expect(await services.files.exists(photo.fileName)).toBe(false);
  });

  it("deletes its empty prop on the server", async () => {
    const { api, propId } = await startUpload();
    api.respond(GET_PROP_ROUTE, replyWithJson(buildProp({ id: propId, photos: [] })));

    await discardFirstChange();

    expect(api.findRequests(DELETE_ROUTE)).toMatchObject([{ body: { propIds: [propId] } }]);
  });

  it("keeps a prop to which a colleague has added a photo", async () => {
    const { api, propId } = await startUpload();
    api.respond(GET_PROP_ROUTE, replyWithJson(buildProp({ id: propId, photos: [buildPhoto()] })));

    await discardFirstChange();

    expect(api.findRequests(DELETE_ROUTE)).toEqual([]);
  });

  it("keeps an unsent prop that has another photo", async () => {
    const { api, services, productionId, captureProp, takePhoto, getProp } =
      await createEngineFixture();
    api.isReachable = false;
    const { propId } = await captureProp();
    const { photo } = await takePhoto();
    await getSyncEngine().addPhotos(productionId, propId, [photo]);

    await discardFirstChange();

    expect(getProp(propId)?.photos).toMatchObject([{ id: photo.id }]);
    expect(await services.files.exists(photo.fileName)).toBe(true);
  });

  it("R4 deletes its prop when the prop's second photo is discarded too", async () => {
    const { api, productionId, propId, takePhoto } = await startUpload();
    await getSyncEngine().addPhotos(productionId, propId, [(await takePhoto()).photo]);
    api.respond(GET_PROP_ROUTE, replyWithJson(buildProp({ id: propId, photos: [] })));

    await discardFirstChange();
    await discardFirstChange();

    expect(api.findRequests(DELETE_ROUTE)).toMatchObject([{ body: { propIds: [propId] } }]);
  });

  it("keeps the waiting note of a prop whose second photo is not in the replica yet", async () => {
    const { api, productionId, propId, takePhoto, editProp, getProp } = await startUpload();
    api.respond(UPLOAD_ROUTE, ({ body }) => {
      api.isReachable = false;
      return replyWithJson({ id: body.id });
    });
    await getSyncEngine().addPhotos(productionId, propId, [(await takePhoto()).photo]);
    await flushPromises();
    await editProp(propId, { note: "Shade is torn" });

    await discardFirstChange();

    expect(getProp(propId)?.note).toBe("Shade is torn");
  });
});

it("keeps a prop's second photo when its first is discarded with storage full", async () => {
  const { api, services, productionId, captureProp, takePhoto, restartApp, getWaitingChanges } =
    await createEngineFixture();
  api.isReachable = false;
  const { propId } = await captureProp();
  const { photo } = await takePhoto();
  await getSyncEngine().addPhotos(productionId, propId, [photo]);
  jest.spyOn(services.keyValueStore, "setItem").mockRejectedValue(new Error("Disk full"));

  await getSyncEngine().discardChange(getWaitingChanges()[0]!.id);
  await restartApp();

  expect(getWaitingChanges().map((change) => change.photo?.id)).toContain(photo.id);
});
