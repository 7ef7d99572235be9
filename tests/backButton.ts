import { act } from "@testing-library/react-native";
import { BackHandler } from "react-native";

/** Call before rendering. Returns a function that presses Android's back button. */
export function mockBackButton() {
  const listeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const event = { type: "hardwareBackPress", timeStamp: 0 };
  // BackHandler calls the latest listener first and stops at the first that returns true.
  return () => act(() => [...listeners].reverse().some((listener) => listener(event)));
}
