import * as Linking from "expo-linking";
import { AppState, Platform } from "react-native";

import { shareIntents } from "~/services/shareIntents";

const SHARE_URL = "pullsheet://dataUrl=pullsheetShareKey#media";
const mockListeners = new Map<string, (event: { value: unknown }) => void>();
let mockStoredShare: unknown = null;

// Like the native module, this one holds a share until it is cleared and emits it on request.
jest.mock("expo-share-intent", () => ({
  ...jest.requireActual("expo-share-intent"),
  getShareExtensionKey: () => "pullsheetShareKey",
  ShareIntentModule: {
    addListener: (name: string, listener: () => void) => {
      mockListeners.set(name, listener);
      return { remove: () => mockListeners.delete(name) };
    },
    getShareIntent: () =>
      mockStoredShare && mockListeners.get("onChange")?.({ value: mockStoredShare }),
    clearShareIntent: () => (mockStoredShare = null),
  },
}));
jest.mock("expo-linking", () => ({
  getLinkingURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

/** Stores a share in the format of the current platform. */
function storeShare(...paths: string[]) {
  const mimeType = "image/jpeg";
  mockStoredShare = Platform.select<unknown>({
    ios: JSON.stringify({ files: paths.map((path) => ({ path: `file://${path}`, mimeType })) }),
    android: { files: paths.map((filePath) => ({ filePath, contentUri: "content:", mimeType })) },
  });
}

function reopenApp() {
  if (Platform.OS === "ios") {
    jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url: SHARE_URL });
  } else {
    jest.mocked(AppState.addEventListener).mock.lastCall![1]("active");
  }
}

function buildFile(path: string) {
  return { uri: `file://${path}`, mimeType: "image/jpeg" };
}

const listener = jest.fn();

beforeEach(() => {
  listener.mockClear();
  mockStoredShare = null;
  jest.mocked(Linking.getLinkingURL).mockReturnValue(SHARE_URL);
});

it("delivers the share that launched the app", () => {
  storeShare("/a.jpg", "/b.jpg");

  shareIntents.subscribe(listener);

  expect(listener.mock.calls).toEqual([[[buildFile("/a.jpg"), buildFile("/b.jpg")]]]);
});

it("delivers a valid URI for a file name with reserved characters", () => {
  const encodedPath = "/Prop%20%231%20100%25.jpg";
  storeShare(Platform.OS === "ios" ? encodedPath : "/Prop #1 100%.jpg");

  shareIntents.subscribe(listener);

  expect(listener).toHaveBeenCalledWith([buildFile(encodedPath)]);
});

it("delivers two shares in a row while the app runs", () => {
  shareIntents.subscribe(listener);

  storeShare("/a.jpg");
  reopenApp();
  storeShare("/b.jpg");
  reopenApp();

  expect(listener.mock.calls).toEqual([[[buildFile("/a.jpg")]], [[buildFile("/b.jpg")]]]);
});

it("does not deliver a share again when the app is reopened", () => {
  storeShare("/a.jpg");
  shareIntents.subscribe(listener);

  reopenApp();

  expect(listener).toHaveBeenCalledTimes(1);
});

it("delivers an empty list for an unreadable share", () => {
  shareIntents.subscribe(listener);

  mockListeners.get("onError")!({ value: "No content found for sharing" });

  expect(listener).toHaveBeenCalledWith([]);
});

it("removes its native listeners on unsubscribing", () => {
  shareIntents.subscribe(listener)();

  expect(mockListeners.size).toBe(0);
});
