import { getSyncEngine } from "~/hooks/useSessionStore";
import { buildPropEvent } from "~/tests/factories";
import { createEngineFixture } from "~/tests/sync/engineFixture";

it("puts a pending change first in the prop's history", async () => {
  const { lamp, editProp } = await createEngineFixture();
  await editProp(lamp.id, { status: "missing" });

  const events = getSyncEngine().addPendingEvents(lamp.id, [buildPropEvent()]);

  expect(events).toMatchObject([
    { type: "status", from: "pulled", to: "missing", isPending: true },
    { type: "created" },
  ]);
});

it("lists a change once when the fetched history has it already", async () => {
  const { lamp, editProp, getWaitingChanges } = await createEngineFixture();
  await editProp(lamp.id, { status: "missing" });
  const event = buildPropEvent({
    type: "status",
    to: "missing",
    at: getWaitingChanges()[0]!.createdAt,
  });

  expect(getSyncEngine().addPendingEvents(lamp.id, [event])).toEqual([event]);
});
