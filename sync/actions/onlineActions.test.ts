import { getSyncEngine } from "~/hooks/useSessionStore";
import { buildProduction } from "~/tests/factories";
import { createEngineFixture, EDIT_ACCEPTED, EDIT_ROUTE } from "~/tests/sync/engineFixture";
import { FEED_ROUTE, replyWithError, replyWithJson } from "~/tests/sync/StubApi";

const LIST_ROUTE = /^GET \/productions$/;
const NO_CONTENT = { status: 204, body: "" };

it("shows a renamed production when the action resolves", async () => {
  const { api, productionId, collections, getState } = await createEngineFixture();
  api.respond(/^PATCH/, () => {
    api.addPage({ ...collections, production: buildProduction({ name: "Day Shift" }) });
    return replyWithJson();
  });

  await getSyncEngine().updateProduction(productionId, { name: "Day Shift" });

  expect(getState().productions).toMatchObject([{ name: "Day Shift" }]);
});

it("sends waiting changes before it deletes a warehouse", async () => {
  const { api, productionId, lamp, editProp } = await createEngineFixture();
  api.isReachable = false;
  await editProp(lamp.id, { warehouseId: null, note: "Moved out" });
  api.isReachable = true;
  api.requests.length = 0;
  api.respond(EDIT_ROUTE, EDIT_ACCEPTED);
  api.respond(/^DELETE/, NO_CONTENT);

  await getSyncEngine().deleteWarehouse(productionId, "stage-b", 0);

  expect(api.findRequests(/^(PATCH|DELETE)/).map(({ route }) => route)).toEqual([
    `PATCH /props/${lamp.id}`,
    "DELETE /warehouses/stage-b",
  ]);
});

it("does not leave while a change cannot be sent", async () => {
  const { api, productionId, lamp, editProp } = await createEngineFixture();
  api.respond(EDIT_ROUTE, replyWithError(503, "service_unavailable"));
  await editProp(lamp.id, { status: "returned" });

  const leaving = getSyncEngine().leaveProduction(productionId);

  await expect(leaving).rejects.toMatchObject({ code: "changes_waiting" });
});

it("needs a connection to leave", async () => {
  const { api, productionId, lamp, editProp } = await createEngineFixture();
  api.isReachable = false;
  await editProp(lamp.id, { status: "returned" });

  const leaving = getSyncEngine().leaveProduction(productionId);

  await expect(leaving).rejects.toMatchObject({ code: "unreachable" });
});

it("drops the production without a notice when its user leaves", async () => {
  const { api, productionId, notices, pollProduction, getState } = await createEngineFixture();
  api.respond(/^DELETE/, async () => {
    api.respond(FEED_ROUTE, replyWithError(403, "not_member"));
    await pollProduction();
    return NO_CONTENT;
  });

  await getSyncEngine().leaveProduction(productionId);

  expect(getState().productions).toEqual([]);
  expect(notices).toEqual([]);
});

it("drops a deleted production on a refresh of the list", async () => {
  const { api, notices } = await createEngineFixture();
  api.respond(LIST_ROUTE, replyWithJson([]));
  api.respond(FEED_ROUTE, replyWithError(404, "deleted"));

  await getSyncEngine().refreshProductions();

  expect(notices).toMatchObject([{ type: "membershipEnded", isDeleted: true }]);
});

it("keeps a production that only an outdated list omits", async () => {
  const { api, getState } = await createEngineFixture();
  api.respond(LIST_ROUTE, replyWithJson([]));

  await getSyncEngine().refreshProductions();

  expect(getState().productions).toHaveLength(1);
});

it("opens a production again after rejoining it", async () => {
  const { api, collections, pollProduction, getView } = await createEngineFixture();
  const restoreAccess = api.respond(FEED_ROUTE, replyWithError(403, "not_member"));
  await pollProduction();
  restoreAccess();
  api.respond(/join$/, replyWithJson(collections.production));

  await getSyncEngine().joinProduction("ABCD2345");
  await api.timers.advance(3000);

  expect(getView().loadState).toBe("ready");
});
