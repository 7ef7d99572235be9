import { renderHook } from "@testing-library/react-native";

import { useNextFrameValue } from "~/hooks/useNextFrameValue";
import { holdAnimationFrames } from "~/tests/animationFrames";

jest.unmock("~/hooks/useNextFrameValue");

async function renderValue(initialProps: string) {
  const runFrame = holdAnimationFrames();
  const hook = await renderHook((value: string) => useNextFrameValue(value, "initial"), {
    initialProps,
  });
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
