import { getSyncEngine } from "~/hooks/useSessionStore";
import { buildProp } from "~/tests/factories";
import {
  BULK_EDIT_ROUTE,
  createEngineFixture,
  EDIT_ACCEPTED,
  EDIT_ROUTE,
} from "~/tests/sync/engineFixture";
import { flushPromises } from "~/tests/sync/ManualTimers";
import { replyWithJson } from "~/tests/sync/StubApi";

const HOUR_MS = 3_600_000;

describe("status", () => {
  it("R1 sets returnedAt on a returned prop", async () => {
    const { api, lamp, editProp, getProp } = await createEngineFixture();

    await editProp(lamp.id, { status: "returned" });

    expect(getProp(lamp.id)?.returnedAt).toBe(new Date(api.getServerTime()).toISOString());
  });

  it("R1 clears returnedAt on a new pull", async () => {
    const { lamp, editProp, getProp } = await createEngineFixture();
    await editProp(lamp.id, { status: "returned" });

    await editProp(lamp.id, { status: "pulled" });

    expect(getProp(lamp.id)?.returnedAt).toBeNull();
  });

  it("R1 does not mark a returned prop missing", async () => {
    const prop = buildProp({ status: "returned" });
    const { editProp } = await createEngineFixture({ props: [prop] });

    const { editedCount } = await editProp(prop.id, { status: "missing" });

    expect(editedCount).toBe(0);
  });

  it("queues one change for a double tap", async () => {
    const { lamp, editProp, getWaitingChanges } = await createEngineFixture();

    await Promise.all([
      editProp(lamp.id, { status: "returned" }),
      editProp(lamp.id, { status: "returned" }),
    ]);

    expect(getWaitingChanges()).toHaveLength(1);
  });

  it("undoes the return of a missing prop through the status pulled", async () => {
    const prop = buildProp({ status: "missing" });
    const { editProp, getWaitingChanges } = await createEngineFixture({ props: [prop] });
    const { undo } = await editProp(prop.id, { status: "returned" });

    await undo();

    expect(getWaitingChanges().map(({ changes }) => changes?.status)).toEqual([
      "returned",
      "pulled",
      "missing",
    ]);
  });
});

describe("bulk edit", () => {
  it("sends 400 props in one request", async () => {
    const props = Array.from({ length: 400 }, () => buildProp());
    const { api, productionId } = await createEngineFixture({ props });
    const propIds = props.map(({ id }) => id);

    await getSyncEngine().editProps(productionId, propIds, { status: "returned" });
    await flushPromises();

    expect(api.findRequests(BULK_EDIT_ROUTE)).toMatchObject([{ body: { edits: [{ propIds }] } }]);
  });

  it("splits more than 5,000 props into several changes", async () => {
    const props = Array.from({ length: 5001 }, () => buildProp());
    const { productionId, getWaitingChanges } = await createEngineFixture({ props });

    await getSyncEngine().editProps(
      productionId,
      props.map(({ id }) => id),
      { status: "returned" },
    );

    expect(getWaitingChanges().map(({ subject }) => subject.count)).toEqual([5000, 1]);
  });

  it("restores differing values with one undo change", async () => {
    const props = [
      buildProp({ currentLocation: "Stage 4" }),
      buildProp({ currentLocation: "Truck" }),
    ];
    const { productionId, getProp, getWaitingChanges } = await createEngineFixture({ props });
    const propIds = props.map(({ id }) => id);
    const { undo } = await getSyncEngine().editProps(productionId, propIds, {
      currentLocation: "Dock",
    });

    await undo();

    expect(propIds.map((id) => getProp(id)?.currentLocation)).toEqual(["Stage 4", "Truck"]);
    expect(getWaitingChanges()).toHaveLength(2);
  });
});

describe("conflicts", () => {
  it("R7 sends only the changed field and the status that the user saw", async () => {
    const { api, lamp, editProp } = await createEngineFixture();

    await editProp(lamp.id, { status: "missing", name: lamp.name });

    expect(api.findRequests(EDIT_ROUTE)[0]?.body).toEqual({
      status: "missing",
      previousStatus: "pulled",
      operationId: expect.any(String),
      updatedAt: expect.any(String),
    });
  });

  it("R7 corrects a wrong clock by the server's time", async () => {
    const { api, lamp, editProp, pollProduction } = await createEngineFixture();
    api.clockErrorMs = 5 * HOUR_MS;
    await pollProduction();

    await editProp(lamp.id, { note: "Chipped" });

    expect(api.findRequests(EDIT_ROUTE)[0]?.body.updatedAt).toBe(
      new Date(api.getServerTime()).toISOString(),
    );
  });

  it("R7 keeps the clock correction over an offline restart", async () => {
    const { api, lamp, editProp, pollProduction, restartApp, getWaitingChanges } =
      await createEngineFixture();
    api.clockErrorMs = -5 * HOUR_MS;
    await pollProduction();
    api.isReachable = false;
    await restartApp();

    await editProp(lamp.id, { note: "Chipped" });

    expect(getWaitingChanges()[0]?.createdAt).toBe(new Date(api.getServerTime()).toISOString());
  });

  it("R7 issues increasing timestamps when the clock is set back", async () => {
    const { api, lamp, clock, editProp, getWaitingChanges } = await createEngineFixture();
    await editProp(lamp.id, { note: "First" });
    api.clockErrorMs = -HOUR_MS;

    await editProp(clock.id, { note: "Second" });

    const [firstTime, secondTime] = getWaitingChanges().map(({ createdAt }) =>
      Date.parse(createdAt),
    );
    expect(secondTime).toBeGreaterThan(firstTime!);
  });

  it("R7 stamps an edit later than the version that the user saw", async () => {
    const prop = buildProp({ updatedAt: new Date(Date.now() + HOUR_MS).toISOString() });
    const { editProp, getWaitingChanges } = await createEngineFixture({ props: [prop] });

    await editProp(prop.id, { note: "Chipped" });

    expect(Date.parse(getWaitingChanges()[0]!.createdAt)).toBe(Date.parse(prop.updatedAt) + 1);
  });

  it("R7 tells the author of a superseded note", async () => {
    const { api, lamp, editProp, notices } = await createEngineFixture();
    api.addPage({ props: [{ ...lamp, note: "A colleague's note" }] });
    api.respond(EDIT_ROUTE, replyWithJson({ supersededFields: ["note"] }));

    await editProp(lamp.id, { note: "My note" });

    expect(notices).toMatchObject([
      { type: "superseded", subject: { name: "Lamp" }, fields: ["note"] },
    ]);
  });

  it("R7 gives no notice when the newer edit set the same value", async () => {
    const { api, lamp, editProp, notices } = await createEngineFixture();
    api.addPage({ props: [{ ...lamp, status: "returned" }] });
    api.respond(EDIT_ROUTE, replyWithJson({ supersededFields: ["status"] }));

    await editProp(lamp.id, { status: "returned" });

    expect(notices).toEqual([]);
  });

  it("R7 shows a colleague's return under a pending note", async () => {
    const { api, lamp, editProp, pollProduction, getProp } = await createEngineFixture();
    await editProp(lamp.id, { note: "Chipped" });

    api.addPage({ props: [{ ...lamp, status: "returned" }] });
    await pollProduction();

    expect(getProp(lamp.id)).toMatchObject({ status: "returned", note: "Chipped" });
  });
});

describe("with full storage", () => {
  it("rejects a capture and shows no prop", async () => {
    const { services, captureProp, getView } = await createEngineFixture({ props: [] });
    jest.spyOn(services.keyValueStore, "setItem").mockRejectedValue(new Error("Disk full"));

    await expect(captureProp()).rejects.toMatchObject({ code: "storage_full" });

    expect(getView().props).toEqual([]);
  });

  it("still sends the changes that were waiting", async () => {
    const { api, services, lamp, editProp, pollProduction, getWaitingChanges } =
      await createEngineFixture();
    api.isReachable = false;
    await editProp(lamp.id, { status: "returned" });
    jest.spyOn(services.keyValueStore, "setItem").mockRejectedValue(new Error("Disk full"));

    api.respond(EDIT_ROUTE, EDIT_ACCEPTED);
    api.isReachable = true;
    await pollProduction();

    expect(getWaitingChanges()).toEqual([]);
  });
});
