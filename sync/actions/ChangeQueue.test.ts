import { createEngineFixture, EDIT_ROUTE } from "~/tests/sync/engineFixture";

it("shows a change before it starts the request", async () => {
  const { api, lamp, editProp, getProp } = await createEngineFixture();
  api.timers.isPaused = true;

  await editProp(lamp.id, { status: "returned" });

  expect(getProp(lamp.id)?.status).toBe("returned");
  expect(api.findRequests(EDIT_ROUTE)).toHaveLength(0);
});

it("sends a change that is queued in the background, where timers are paused", async () => {
  const { api, services, lamp, editProp } = await createEngineFixture();
  services.setForeground(false);
  api.timers.isPaused = true;

  await editProp(lamp.id, { status: "returned" });

  expect(api.findRequests(EDIT_ROUTE)).toHaveLength(1);
});
