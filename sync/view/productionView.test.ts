import { getSyncEngine } from "~/hooks/useSessionStore";
import { buildActor, buildProp, buildPropEvent, buildWarehouse } from "~/tests/factories";
import { createEngineFixture } from "~/tests/sync/engineFixture";

it("lists props newest first, whatever their order of arrival", async () => {
  const [oldest, middle, newest] = [1, 2, 3].map((day) =>
    buildProp({ createdAt: `2024-03-0${day}T09:00:00.000Z` }),
  );
  const { api, capture, poll, getView } = await createEngineFixture({ props: [oldest!, newest!] });
  const { propId } = await capture();

  api.addPage({ props: [middle!] });
  await poll();

  expect(getView().props.map(({ id }) => id)).toEqual([propId, newest!.id, middle!.id, oldest!.id]);
});

it("R2 counts pending changes by status and by warehouse", async () => {
  const warehouse = buildWarehouse();
  const { lamp, capture, edit, getView } = await createEngineFixture({ warehouses: [warehouse] });

  await capture({ warehouseId: warehouse.id });
  await edit(lamp.id, { status: "missing" });

  expect(getView().statusCounts).toEqual({ pulled: 2, returned: 0, missing: 1 });
  expect(getView().warehouseCounts.get(warehouse.id)).toEqual({
    pulled: 1,
    returned: 0,
    missing: 0,
  });
});

it("R8 moves a pending capture to Unassigned when its warehouse is deleted", async () => {
  const warehouse = buildWarehouse();
  const { api, collections, capture, poll, getProp } = await createEngineFixture({
    warehouses: [warehouse],
  });
  const { propId } = await capture({ warehouseId: warehouse.id });

  api.addPage({ ...collections, warehouses: [] });
  await poll();

  expect(getProp(propId)?.warehouseId).toBeNull();
});

it("does not show a pending capture again after its prop was deleted", async () => {
  const { api, capture, poll, restart, getProp } = await createEngineFixture();
  const { propId } = await capture();
  api.addPage({ deletedPropIds: [propId] });
  await poll();

  await restart();

  expect(getProp(propId)).toBeUndefined();
});

it("does not show a pending warehouse again after it was deleted", async () => {
  const { api, productionId, collections, poll, getView } = await createEngineFixture();
  const id = await getSyncEngine().createWarehouse(productionId, buildWarehouse());

  api.addPage({ ...collections, warehouses: [buildWarehouse({ id })] });
  api.addPage({ ...collections, warehouses: [] });
  await poll();

  expect(getView().warehouses).toEqual([]);
});

it("prefers the server's row to a pending capture's details", async () => {
  const { api, capture, poll, getProp } = await createEngineFixture();
  const { propId, photo } = await capture({ name: "Chair" });

  api.addPage({ props: [buildProp({ id: propId, name: "Renamed", photos: [] })] });
  await poll();

  expect(getProp(propId)).toMatchObject({
    name: "Renamed",
    photos: [{ localFileName: photo.fileName }],
  });
});

it("sorts a pending actor among the others by name", async () => {
  const actors = [buildActor({ name: "Extra 10" }), buildActor({ name: "Detective" })];
  const { productionId, getView } = await createEngineFixture({ actors });

  await getSyncEngine().createActor(productionId, "Extra 2");

  expect(getView().actors.map(({ name }) => name)).toEqual(["Detective", "Extra 2", "Extra 10"]);
});

it("sends only the changed fields of a warehouse", async () => {
  const warehouse = buildWarehouse();
  const { api, productionId, poll } = await createEngineFixture({ warehouses: [warehouse] });

  await getSyncEngine().editWarehouse(productionId, warehouse.id, {
    name: warehouse.name,
    colorIndex: 5,
  });
  await poll();

  expect(api.findRequests(/^PATCH/)[0]?.body).toEqual({
    colorIndex: 5,
    operationId: expect.any(String),
  });
});

it("puts a pending change first in the prop's history", async () => {
  const { lamp, edit } = await createEngineFixture();
  await edit(lamp.id, { status: "missing" });

  const events = getSyncEngine().addPendingEvents(lamp.id, [buildPropEvent()]);

  expect(events).toMatchObject([
    { type: "status", from: "pulled", to: "missing", isPending: true },
    { type: "created" },
  ]);
});

it("lists a change once when the fetched history has it already", async () => {
  const { lamp, edit, getWaitingChanges } = await createEngineFixture();
  await edit(lamp.id, { status: "missing" });
  const event = buildPropEvent({
    type: "status",
    to: "missing",
    at: getWaitingChanges()[0]!.createdAt,
  });

  expect(getSyncEngine().addPendingEvents(lamp.id, [event])).toEqual([event]);
});
