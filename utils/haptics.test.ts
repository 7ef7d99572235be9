import { waitFor } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

import { playHaptic } from "~/utils/haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(Haptics.notificationAsync).mockReset().mockResolvedValue();
  jest.mocked(Haptics.performAndroidHapticsAsync).mockReset().mockResolvedValue();
});

afterEach(() => jest.restoreAllMocks());

it("plays a notification feedback on iOS", () => {
  jest.replaceProperty(Platform, "OS", "ios");

  playHaptic("success");

  expect(Haptics.notificationAsync).toHaveBeenCalledWith("success");
});

it("uses the haptics engine instead of the vibrator on Android", () => {
  jest.replaceProperty(Platform, "OS", "android");

  playHaptic("success");

  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith("confirm");
  expect(Haptics.notificationAsync).not.toHaveBeenCalled();
});

it("falls back to the vibrator on an Android version without the effect", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  jest.mocked(Haptics.performAndroidHapticsAsync).mockRejectedValue(new Error("Not supported"));

  playHaptic("warning");

  await waitFor(() => expect(Haptics.notificationAsync).toHaveBeenCalledWith("warning"));
});
