import { getSyncEngine } from "~/hooks/useSessionStore";
import { buildActor, buildProp, buildWarehouse } from "~/tests/factories";
import { createEngineFixture } from "~/tests/sync/engineFixture";

it("lists props newest first, whatever their order of arrival", async () => {
  const [oldest, middle, newest] = [1, 2, 3].map((day) =>
    buildProp({ createdAt: `2024-03-0${day}T09:00:00.000Z` }),
  );
  const { api, captureProp, pollProduction, getView } = await createEngineFixture({
    props: [oldest!, newest!],
  });
  const { propId } = await captureProp();

  api.addPage({ props: [middle!] });
  await pollProduction();

  expect(getView().props.map(({ id }) => id)).toEqual([propId, newest!.id, middle!.id, oldest!.id]);
});

it("R2 counts pending changes by status and by warehouse", async () => {
  const warehouse = buildWarehouse();
  const { lamp, captureProp, editProp, getView } = await createEngineFixture({
    warehouses: [warehouse],
  });

  await captureProp({ warehouseId: warehouse.id });
  await editProp(lamp.id, { status: "missing" });

  expect(getView().statusCounts).toEqual({ pulled: 2, returned: 0, missing: 1 });
  expect(getView().warehouseCounts.get(warehouse.id)).toEqual({
    pulled: 1,
    returned: 0,
    missing: 0,
  });
});

it("R8 moves a pending capture to Unassigned when its warehouse is deleted", async () => {
  const warehouse = buildWarehouse();
  const { api, collections, captureProp, pollProduction, getProp } = await createEngineFixture({
    warehouses: [warehouse],
  });
  const { propId } = await captureProp({ warehouseId: warehouse.id });

  api.addPage({ ...collections, warehouses: [] });
  await pollProduction();

  expect(getProp(propId)?.warehouseId).toBeNull();
});

it("does not show a pending capture again after its prop was deleted", async () => {
  const { api, captureProp, pollProduction, restartApp, getProp } = await createEngineFixture();
  const { propId } = await captureProp();
  api.addPage({ deletedPropIds: [propId] });
  await pollProduction();

  await restartApp();

  expect(getProp(propId)).toBeUndefined();
});

it("does not show a pending warehouse again after it was deleted", async () => {
  const { api, productionId, collections, pollProduction, getView } = await createEngineFixture();
  const id = await getSyncEngine().createWarehouse(productionId, buildWarehouse());

  api.addPage({ ...collections, warehouses: [buildWarehouse({ id })] });
  api.addPage({ ...collections, warehouses: [] });
  await pollProduction();

  expect(getView().warehouses).toEqual([]);
});

it("prefers the server's row to a pending capture's details", async () => {
  const { api, captureProp, pollProduction, getProp } = await createEngineFixture();
  const { propId, photo } = await captureProp({ name: "Chair" });

  api.addPage({ props: [buildProp({ id: propId, name: "Renamed", photos: [] })] });
  await pollProduction();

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
