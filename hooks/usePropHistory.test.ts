import { act, renderHook } from "@testing-library/react-native";

import { usePropHistory } from "~/hooks/usePropHistory";
import { buildPropEvent } from "~/tests/factories";
import { createEngineFixture } from "~/tests/sync/engineFixture";
import { flushPromises } from "~/tests/sync/ManualTimers";
import { replyWithJson } from "~/tests/sync/StubApi";

it("shows the last fetched history without a connection", async () => {
  const { api, lamp, pollProduction } = await createEngineFixture();
  const events = [buildPropEvent({ propId: lamp.id })];
  api.respond(/events$/, replyWithJson(events));
  const { result } = await renderHook(() => usePropHistory(lamp));
  await act(flushPromises);

  api.isReachable = false;
  await act(pollProduction);
  await act(flushPromises);

  expect(result.current).toEqual({ events, status: "stored" });
});
