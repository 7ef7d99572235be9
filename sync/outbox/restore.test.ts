import {
  CREATE_ROUTE,
  createEngineFixture,
  EDIT_ACCEPTED,
  EDIT_ROUTE,
} from "~/tests/sync/engineFixture";
import { FEED_ROUTE, replyWithError, replyWithJson, UPLOAD_ROUTE } from "~/tests/sync/StubApi";

it("sends a waiting edit after the capture has recreated a prop that a restore lost", async () => {
  const { api, captureProp, editProp } = await createEngineFixture();
  api.respond(CREATE_ROUTE, replyWithJson());
  api.respond(UPLOAD_ROUTE, replyWithError(503, "service_unavailable"));
  const { propId } = await captureProp();
  const removeFeedHandler = api.respond(FEED_ROUTE, () => {
    removeFeedHandler();
    return replyWithError(410, "invalid_cursor");
  });
  api.respond(EDIT_ROUTE, () =>
    api.findRequests(CREATE_ROUTE).length > 1 ? EDIT_ACCEPTED : replyWithError(404, "not_found"),
  );

  await editProp(propId, { status: "returned" });
  await api.timers.advance(2000);

  const writes = api.findRequests(/^(POST \/props$|PATCH)/).map(({ route }) => route);
  const editRoute = `PATCH /props/${propId}`;
  expect(writes).toEqual(["POST /props", editRoute, "POST /props", editRoute]);
});
