import { AppState } from "react-native";

import { appState } from "~/services/appState";

describe.each([
  { state: "active", expected: true },
  { state: "inactive", expected: true },
  { state: "background", expected: false },
] as const)("in the state $state", ({ state, expected }) => {
  it(`isForeground returns ${expected}`, () => {
    AppState.currentState = state;

    expect(appState.isForeground()).toBe(expected);
  });

  it(`a subscriber receives ${expected}`, () => {
    const listener = jest.fn();
    appState.subscribe(listener);
    const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    emitState(state);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});
