import { getSyncEngine, useSessionStore } from "~/hooks/useSessionStore";
import { buildCapture, buildProp, NO_CAPTURE_DETAILS } from "~/tests/factories";
import { createFakeServices } from "~/tests/fakeServices";
import { openTestProduction, type ProductionContent } from "~/tests/openTestProduction";
import { flushPromises } from "~/tests/sync/ManualTimers";
import { replyWithJson, UPLOAD_ROUTE } from "~/tests/sync/StubApi";
import type { CaptureDetails, PropChanges } from "~/types/entities";
import type { SyncNotice } from "~/types/sync";

export const CREATE_ROUTE = /^POST \/props$/;
export const EDIT_ROUTE = /^PATCH \/props\//;
export const BULK_EDIT_ROUTE = /^POST \/props\/bulk-edit$/;
export const DELETE_ROUTE = /^POST \/props\/bulk-delete$/;
export const EDIT_ACCEPTED = replyWithJson({ supersededFields: [] });

/** A signed-in engine whose open production has, by default, a lamp and a clock. */
export async function createEngineFixture(content: ProductionContent = {}) {
  const services = createFakeServices();
  const lamp = buildProp({ name: "Lamp" });
  const clock = buildProp({ name: "Clock" });
  const { api, productionId, user, collections, closeProduction } = await openTestProduction(
    services,
    { props: [lamp, clock], ...content },
  );
  const notices: SyncNotice[] = [];
  const recordNotices = () => getSyncEngine().subscribeToNotices((notice) => notices.push(notice));
  recordNotices();
  await flushPromises();

  const getState = () => getSyncEngine().store.getState();

  async function takePhoto() {
    const capture = buildCapture();
    await services.files.persist("file:///cache/photo.jpg", capture.photo.fileName);
    return capture;
  }

  return {
    services,
    api,
    productionId,
    user,
    collections,
    closeProduction,
    lamp,
    clock,
    notices,
    getState,
    takePhoto,
    getView: () => getState().openProduction!,
    getProp: (id: string) => getState().openProduction!.propsById.get(id),
    getWaitingChanges: () => getState().waitingChanges,

    async captureProp(details: Partial<CaptureDetails> = {}) {
      const capture = await takePhoto();
      await getSyncEngine().createCaptures(productionId, [capture], {
        ...NO_CAPTURE_DETAILS,
        ...details,
      });
      await flushPromises();
      return capture;
    },

    async editProp(propId: string, changes: PropChanges) {
      const result = await getSyncEngine().editProp(productionId, propId, changes);
      await flushPromises();
      return result;
    },

    async pollProduction() {
      await getSyncEngine().pollProduction(productionId);
      await flushPromises();
    },

    acceptCaptures() {
      api.respond(CREATE_ROUTE, replyWithJson());
      api.respond(UPLOAD_ROUTE, ({ body }) => replyWithJson({ id: body.id }));
    },

    /** Returns the database that the engine has open. */
    async getReplicaDatabase() {
      const name = jest.mocked(services.databases.open).mock.lastCall![0];
      return services.databases.open(name);
    },

    async restartApp() {
      await useSessionStore.getState().restore(services, api.runtime);
      recordNotices();
      getSyncEngine().openProduction(productionId);
      await flushPromises();
    },
  };
}
