import { getSyncEngine } from "~/hooks/useSessionStore";
import { buildProp, buildPropEvent, buildWarehouse } from "~/tests/factories";
import { restoreTestSession } from "~/tests/openTestProduction";
import { createEngineFixture } from "~/tests/sync/engineFixture";
import { replyWithJson } from "~/tests/sync/StubApi";

async function createFixtureWithDatabase() {
  const fixture = await createEngineFixture();
  return { ...fixture, database: await fixture.getReplicaDatabase() };
}

it("opens the stored productions, replica and outbox on an offline start", async () => {
  const { api, lamp, captureProp, editProp, restartApp, getState } = await createEngineFixture({
    warehouses: [buildWarehouse()],
  });
  api.isReachable = false;
  await captureProp({ name: "Chair" });
  await editProp(lamp.id, { status: "returned" });
  const { productions, openProduction, waitingChanges } = getState();

  await restartApp();

  expect(getState()).toMatchObject({ productions, waitingChanges });
  expect(getState().openProduction).toEqual(openProduction);
});

it("opens a preloaded production without a loading state", async () => {
  const { services, productionId, getView } = await createEngineFixture();
  await getSyncEngine().stop();
  await restoreTestSession(services);
  await getSyncEngine().preloadProduction(productionId);

  getSyncEngine().openProduction(productionId);

  expect(getView().loadState).toBe("ready");
});

it("stores quotes, line breaks and any script unchanged", async () => {
  const prop = buildProp({
    name: `Étagère "1920" 椅子 🪑`,
    note: "'); DROP TABLE props;\n\\ \u2028",
  });
  const { api, restartApp, getProp } = await createEngineFixture({ props: [prop] });
  api.isReachable = false;

  await restartApp();

  expect(getProp(prop.id)).toEqual(prop);
});

it("does not restore a deleted prop on a restart", async () => {
  const { api, lamp, pollProduction, restartApp, getProp } = await createEngineFixture();
  api.addPage({ deletedPropIds: [lamp.id] });
  await pollProduction();

  await restartApp();

  expect(getProp(lamp.id)).toBeUndefined();
});

it("finds the production of a stored prop", async () => {
  const { productionId, lamp } = await createEngineFixture();

  expect(await getSyncEngine().findProductionOfProp(lamp.id)).toBe(productionId);
});

it("keeps the last fetched history over a restart", async () => {
  const { api, lamp, restartApp } = await createEngineFixture();
  const events = [buildPropEvent({ propId: lamp.id })];
  api.respond(/events$/, replyWithJson(events));
  await getSyncEngine().fetchEvents(lamp.id);

  await restartApp();

  expect(await getSyncEngine().readStoredEvents(lamp.id)).toEqual(events);
});

it("rebuilds a replica with a corrupt row and keeps the outbox", async () => {
  const { database, lamp, editProp, restartApp, notices, getProp } =
    await createFixtureWithDatabase();
  await editProp(lamp.id, { note: "Unsent" });
  await database.execAsync("UPDATE props SET data = '{'");

  await restartApp();

  expect(notices).toEqual([{ type: "replicaRebuilt" }]);
  expect(getProp(lamp.id)).toMatchObject({ name: "Lamp", note: "Unsent" });
});

it("fetches everything again when a write finds the file corrupt", async () => {
  const { api, database, pollProduction, restartApp, getView } = await createFixtureWithDatabase();
  jest.spyOn(database, "runAsync").mockRejectedValue(new Error("database disk image is malformed"));
  api.addPage({ props: [buildProp()] });
  await pollProduction();
  api.isReachable = false;

  await restartApp();

  expect(getView().props).toHaveLength(3);
});

describe("with full storage", () => {
  async function failToStorePage() {
    const fixture = await createFixtureWithDatabase();
    const runAsync = jest
      .spyOn(fixture.database, "runAsync")
      .mockRejectedValue(new Error("database or disk is full"));
    fixture.api.addPage({ props: [buildProp()] });
    await fixture.api.timers.advance(9000);
    return { ...fixture, freeStorage: () => runAsync.mockRestore() };
  }

  it("gives one notice", async () => {
    const { notices } = await failToStorePage();

    expect(notices).toEqual([{ type: "storageFull" }]);
  });

  it("fetches the unstored page again", async () => {
    const { freeStorage, pollProduction, getView } = await failToStorePage();

    freeStorage();
    await pollProduction();

    expect(getView().props).toHaveLength(3);
  });
});
