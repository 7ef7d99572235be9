import AsyncStorage from "@react-native-async-storage/async-storage";

import {
  BROKEN_FILE,
  buildFiles,
  fakeManipulator,
  reloadDrafts,
} from "~/tests/capture/setUpCapture";

import {
  addDraftShot,
  discardDraft,
  importDraftPhotos,
  saveDraftPhotos,
} from "~/hooks/draftPhotos";
import { findDraft } from "~/hooks/useDraftStore";
import { useSessionStore } from "~/hooks/useSessionStore";
import { NO_CAPTURE_DETAILS } from "~/tests/factories";
import { createFakeServices } from "~/tests/fakeServices";
import { openTestProduction } from "~/tests/openTestProduction";

const key = { userId: "user", productionId: "production", propId: null };
const getDraft = () => findDraft(key)!;

async function createDraft(photoCount: number) {
  const services = createFakeServices();
  await importDraftPhotos(services, key, buildFiles(photoCount));
  return { services, photos: getDraft().photos, queueCapture: jest.fn(async () => {}) };
}

describe("adding photos", () => {
  it("keeps a shot across a restart", async () => {
    const services = createFakeServices();
    await addDraftShot(services, key, "file:///cache/shot.jpg");

    await reloadDrafts();

    expect(await services.files.exists(getDraft().photos[0]!.fileName)).toBe(true);
  });

  it("stores the drafts with a format version", async () => {
    await createDraft(1);

    expect(JSON.parse((await AsyncStorage.getItem("capture-drafts"))!).version).toBe(1);
  });

  it("reports full storage when the draft's record cannot be written", async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("Disk full"));

    await addDraftShot(createFakeServices(), key, "file:///cache/shot.jpg");

    expect(getDraft().isStorageFull).toBe(true);
  });

  it("skips an unreadable file and keeps the others", async () => {
    await importDraftPhotos(createFakeServices(), key, [BROKEN_FILE, ...buildFiles(2)]);

    expect(getDraft()).toMatchObject({ photos: [{}, {}], skippedCount: 1, importingCount: 0 });
  });

  it("counts the files of an import that a restart interrupted as skipped", async () => {
    fakeManipulator.decode.mockReturnValue(new Promise(() => {}));
    void importDraftPhotos(createFakeServices(), key, buildFiles(3));

    await reloadDrafts();

    expect(getDraft()).toMatchObject({ skippedCount: 3, importingCount: 0 });
  });

  it("stops an import when its draft is discarded", async () => {
    const services = createFakeServices();
    const runningImport = importDraftPhotos(services, key, buildFiles(3));

    await discardDraft(services, key);
    await runningImport;

    expect(findDraft(key)).toBeUndefined();
  });
});

describe("saving", () => {
  it("R5 compresses one photo after another", async () => {
    const { services, queueCapture } = await createDraft(3);
    const liveCounts: number[] = [];
    fakeManipulator.save.mockImplementation(() => liveCounts.push(fakeManipulator.liveCount));

    await saveDraftPhotos(services, key, queueCapture);

    expect(liveCounts).toEqual([1, 1, 1]);
  });

  it("R5 saves at most 30 photos as one batch", async () => {
    const { services, photos, queueCapture } = await createDraft(32);

    await saveDraftPhotos(services, key, queueCapture);

    expect(getDraft().photos).toEqual(photos.slice(30));
  });

  it("deletes the original of a saved photo", async () => {
    const { services, photos, queueCapture } = await createDraft(1);

    await saveDraftPhotos(services, key, queueCapture);

    expect(await services.files.exists(photos[0]!.fileName)).toBe(false);
  });

  it("ignores a second save while one runs", async () => {
    const { services, queueCapture } = await createDraft(2);

    await Promise.all([1, 2].map(() => saveDraftPhotos(services, key, queueCapture)));

    expect(queueCapture).toHaveBeenCalledTimes(2);
  });

  it("repeats the same capture after a crash during a save", async () => {
    const { services, queueCapture } = await createDraft(1);
    const interruptedCapture = await new Promise((resolve) => {
      void saveDraftPhotos(services, key, (capture) => new Promise(() => resolve(capture)));
    });

    await reloadDrafts();
    await saveDraftPhotos(services, key, queueCapture);

    expect(queueCapture.mock.calls).toEqual([[interruptedCapture]]);
  });

  it("keeps the unsaved photos when storage fills up", async () => {
    const { services, photos, queueCapture } = await createDraft(3);
    queueCapture.mockResolvedValueOnce().mockRejectedValueOnce(new Error("Disk full"));

    await saveDraftPhotos(services, key, queueCapture);

    expect(getDraft()).toMatchObject({ photos: photos.slice(1), isStorageFull: true });
  });

  it("keeps a photo that cannot be decoded and saves the others", async () => {
    const { services, photos, queueCapture } = await createDraft(3);
    fakeManipulator.decode.mockRejectedValueOnce(new Error("Out of memory"));

    await saveDraftPhotos(services, key, queueCapture);

    expect(getDraft().photos).toEqual([{ ...photos[0], isUnreadable: true }]);
  });
});

it("deletes the files of a discarded draft", async () => {
  const { services, photos } = await createDraft(1);

  await discardDraft(services, key);

  expect(await services.files.exists(photos[0]!.fileName)).toBe(false);
});

describe("when the session ends", () => {
  async function createSignedInDraft() {
    const services = createFakeServices();
    const { api, engine, user, productionId } = await openTestProduction(services);
    const key = { userId: user.id, productionId, propId: null };
    await importDraftPhotos(services, key, buildFiles(1));
    return { services, api, engine, key, photo: findDraft(key)!.photos[0]! };
  }

  it("keeps the photos of an interrupted save without reporting full storage", async () => {
    const { services, engine, key, photo } = await createSignedInDraft();
    await useSessionStore.getState().signOut();

    await saveDraftPhotos(services, key, (capture) =>
      engine.createCaptures(key.productionId, [capture], NO_CAPTURE_DETAILS),
    );

    expect(findDraft(key)).toMatchObject({ photos: [photo], isStorageFull: false });
  });

  it("deletes the photos of a deleted account", async () => {
    const { services, api, photo } = await createSignedInDraft();
    api.respond(/^POST \/me\/delete$/, { status: 204, body: "" });

    await useSessionStore.getState().deleteAccount("password");

    expect(await services.files.exists(photo.fileName)).toBe(false);
  });
});
