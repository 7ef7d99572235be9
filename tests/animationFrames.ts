import { act } from "@testing-library/react-native";

/** Holds every frame callback, and returns a function that runs those of one frame. */
export function holdAnimationFrames(): () => Promise<void> {
  const callbacks: ((time: number) => void)[] = [];
  jest
    .spyOn(globalThis, "requestAnimationFrame")
    .mockImplementation((callback) => callbacks.push(callback));
  // Android does not order the callbacks that were requested within one millisecond.
  return () =>
    act(() =>
      callbacks
        .splice(0)
        .reverse()
        .forEach((callback) => callback(0)),
    );
}
