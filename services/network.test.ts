import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

import { createNetworkMonitor } from "~/services/network";

it("probes the API's health route instead of a third party", () => {
  createNetworkMonitor("https://api.example.com");

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({
      reachabilityUrl: "https://api.example.com/health",
      useNativeReachability: false,
    }),
  );
});

it.each([
  { status: 200, expected: true },
  { status: 502, expected: false },
])("treats the probe status $status as reachable: $expected", async ({ status, expected }) => {
  createNetworkMonitor("https://api.example.com");
  const [{ reachabilityTest }] = jest.mocked(NetInfo.configure).mock.lastCall!;

  expect(await reachabilityTest!({ status } as Response)).toBe(expected);
});

it.each([
  { isConnected: true, isInternetReachable: true, expected: true },
  { isConnected: true, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: null, expected: false },
])(
  "reports connected $isConnected and reachable $isInternetReachable as online: $expected",
  ({ expected, ...state }) => {
    const listener = jest.fn();
    createNetworkMonitor("https://api.example.com").subscribe(listener);
    const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

    emitState(state as NetInfoState);

    expect(listener).toHaveBeenLastCalledWith(expected);
  },
);
