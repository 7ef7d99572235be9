import { act } from "@testing-library/react-native";

import { buildCapture, buildProp, buildWarehouse, NO_CAPTURE_DETAILS } from "~/tests/factories";
import { createFakeServices } from "~/tests/fakeServices";
import { openTestProduction } from "~/tests/openTestProduction";
import { flushPromises } from "~/tests/sync/ManualTimers";
import { replyWithError, replyWithJson, UPLOAD_ROUTE } from "~/tests/sync/StubApi";

/** Covers the first five attempts of the retry schedule. */
const RETRY_DURATION_MS = 120_000;

/** Opens a production that has one prop, with functions that put changes into its outbox. */
export async function openOutbox() {
  const services = createFakeServices();
  const prop = buildProp({ name: "Lamp" });
  const warehouse = buildWarehouse({ name: "Stage B" });
  const opened = await openTestProduction(services, { props: [prop], warehouses: [warehouse] });
  const { api, engine, productionId } = opened;
  api.respond(/^POST \/props$/, replyWithJson());

  async function queuePhoto(name = "Clock") {
    const capture = buildCapture();
    await services.files.persist("file:///cache/shot.jpg", capture.photo.fileName);
    await act(async () => {
      await engine.createCaptures(productionId, [capture], { ...NO_CAPTURE_DETAILS, name });
      await flushPromises();
    });
    return capture;
  }

  async function queueFailedPhoto(name?: string) {
    const removeErrorHandler = api.respond(UPLOAD_ROUTE, replyWithError(500, "internal_error"));
    const capture = await queuePhoto(name);
    await act(() => api.timers.advance(RETRY_DURATION_MS));
    removeErrorHandler();
    return capture;
  }

  async function queueRejectedPhoto(name?: string, reply = replyWithError(422, "invalid_image")) {
    const removeErrorHandler = api.respond(UPLOAD_ROUTE, reply);
    await queuePhoto(name);
    removeErrorHandler();
  }

  async function queueRejectedNote(note: string) {
    api.respond(/^PATCH \/props/, replyWithError(404, "deleted"));
    await act(async () => {
      await engine.editProp(productionId, prop.id, { note });
      await flushPromises();
    });
  }

  return {
    ...opened,
    services,
    prop,
    warehouse,
    queuePhoto,
    queueFailedPhoto,
    queueRejectedPhoto,
    queueRejectedNote,
  };
}
