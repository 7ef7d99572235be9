import { push } from "~/services/push";

it("delivers no message after registering", async () => {
  const handler = jest.fn();
  push.onMessage(handler);

  await push.register("token");

  expect(handler).not.toHaveBeenCalled();
});

it("returns an unsubscribe function, which the engine calls when it stops", () => {
  expect(push.onMessage(jest.fn())).not.toThrow();
});
