import { act, renderHook } from "@testing-library/react-native";

import { useNextFrameValue } from "~/hooks/useNextFrameValue";

jest.unmock("~/hooks/useNextFrameValue");

async function renderValue(initialProps: string) {
  const callbacks: ((time: number) => void)[] = [];
  jest
    .spyOn(globalThis, "requestAnimationFrame")
    .mockImplementation((callback) => callbacks.push(callback));
  const hook = await renderHook((value: string) => useNextFrameValue(value, "initial"), {
    initialProps,
  });
  // Android does not order the callbacks that were requested within one millisecond.
  const runFrame = () =>
    act(() =>
      callbacks
        .splice(0)
        .reverse()
        .forEach((callback) => callback(0)),
    );
  return { ...hook, runFrame };
}

afterEach(() => jest.restoreAllMocks());

it("returns the initial value in the first frame", async () => {
  const { result } = await renderValue("first");

  expect(result.current).toBe("initial");
});

it("keeps the previous value until the next frame", async () => {
  const { result, rerender, runFrame } = await renderValue("first");
  await runFrame();

  await rerender("second");

  expect(result.current).toBe("first");
});

it("returns the latest of several values in the next frame", async () => {
  const { result, rerender, runFrame } = await renderValue("first");
  await rerender("second");
  await rerender("third");

  await runFrame();

  expect(result.current).toBe("third");
});
