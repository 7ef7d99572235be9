import assert from "node:assert/strict";
import fs from "node:fs";

import { normalizeContent, readServerContent } from "~/tests/sync/serverSupport";
import type { Simulation } from "~/tests/sync/Simulation";
import type { Prop, PropEvent } from "~/types/entities";

async function checkPhotos({ model, admin }: Simulation, props: Prop[]): Promise<void> {
  const storedPhotos = props.flatMap(({ photos }) => photos);
  for (const { id } of storedPhotos) {
    assert.ok(
      model.attemptedPhotoIds.has(id),
      `Photo ${id} is on the server, but no phone captured it`,
    );
  }

  for (const { propId, photo, phone } of model.photos.values()) {
    const isStored = storedPhotos.some(
      (stored) => stored.id === photo.id && stored.propId === propId,
    );
    const rejection = phone.state.waitingChanges.find((change) => change.photo?.id === photo.id);
    if (rejection) {
      const isPropAbsent = props.every(({ id }) => id !== propId);
      const isRejectionExpected =
        model.removedPhones.has(phone) ||
        (isPropAbsent && ["deleted", "not_found"].includes(rejection.errorCode!));
      assert.ok(isRejectionExpected, `Photo ${photo.id} was rejected with ${rejection.errorCode}`);
      assert.ok(
        fs.existsSync(phone.getFilePath(photo.fileName)),
        `Rejected photo ${photo.id} has no local file`,
      );
    } else if (!isStored) {
      const { code } = await (await admin.send("GET", `/props/${propId}`)).json();
      const wasDeleted =
        model.deletedPropIds.has(propId) || (code === "deleted" && model.hasDeletedWarehouse);
      assert.ok(wasDeleted, `Photo ${photo.id} of prop ${propId} is lost`);
    }
  }
}

async function checkHistory({ model, admin }: Simulation, propId: string): Promise<void> {
  const events = await admin.request<PropEvent[]>("GET", `/props/${propId}/events`);
  const distinctEvents = new Set(
    events.map(({ type, userId, at, to }) => [type, userId, at, to].join()),
  );
  assert.equal(distinctEvents.size, events.length, `An edit of prop ${propId} was applied twice`);

  for (const { text, phone } of model.notes.filter((note) => note.propId === propId)) {
    const eventCount = events.filter(({ to }) => to === text).length;
    const isRejected =
      model.removedPhones.has(phone) &&
      phone.state.waitingChanges.some(({ changes }) => changes?.note === text);
    const mayBeDropped = isRejected || model.abandonedPropIds.has(propId);
    assert.ok(
      eventCount === 1 || (eventCount === 0 && mayBeDropped),
      `A note on prop ${propId} was applied ${eventCount} times`,
    );
  }
}

/** Checks the state after every fault has ended and every outbox has drained. */
export async function checkInvariants(simulation: Simulation): Promise<void> {
  const { model, admin, phones, production } = simulation;
  const serverContent = await readServerContent(admin, production.id);

  for (const phone of phones) {
    assert.deepEqual(normalizeContent(phone.state.openProduction!), serverContent);
  }
  for (const { id } of serverContent.props) {
    assert.ok(!model.deletedPropIds.has(id), `Deleted prop ${id} exists on the server`);
  }
  await checkPhotos(simulation, serverContent.props);
  await Promise.all(serverContent.props.map(({ id }) => checkHistory(simulation, id)));

  for (const phone of phones) {
    const incrementalView = phone.state.openProduction;
    phone.connection = "dropRequest";
    await phone.start();
    assert.deepEqual(await phone.engine.readProduction(production.id), incrementalView);
  }
}
