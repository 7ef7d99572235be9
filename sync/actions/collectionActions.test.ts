import { getSyncEngine } from "~/hooks/useSessionStore";
import { buildWarehouse } from "~/tests/factories";
import { createEngineFixture } from "~/tests/sync/engineFixture";

it("sends only the changed fields of a warehouse", async () => {
  const warehouse = buildWarehouse();
  const { api, productionId, pollProduction } = await createEngineFixture({
    warehouses: [warehouse],
  });

  await getSyncEngine().editWarehouse(productionId, warehouse.id, {
    name: warehouse.name,
    colorIndex: 5,
  });
  await pollProduction();

  expect(api.findRequests(/^PATCH/)[0]?.body).toEqual({
    colorIndex: 5,
    operationId: expect.any(String),
  });
});
