import AsyncStorage from "@react-native-async-storage/async-storage";
import { act } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";

import { useDraftStore } from "~/hooks/useDraftStore";
import { hideToast } from "~/hooks/useToastStore";
import type { SharedFile } from "~/services/types";
import { pressButton } from "~/tests/formSteps";

// Import this module before the code under test, which then gets the fakes.
jest.mock("expo-camera", () => jest.requireActual("~/tests/capture/fakeCamera"));
jest.mock("expo-image-manipulator", () => jest.requireActual("~/tests/capture/fakeManipulator"));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

export { fakeCamera } from "~/tests/capture/fakeCamera";
export { fakeManipulator } from "~/tests/capture/fakeManipulator";
export const fakePicker = jest.mocked(ImagePicker);

export const BROKEN_FILE = { uri: "file:///cache/broken.jpg", mimeType: "image/jpeg" };

beforeEach(async () => {
  await useDraftStore.setState(useDraftStore.getInitialState());
  hideToast();
  fakePicker.launchImageLibraryAsync.mockReset();
  fakePicker.getPendingResultAsync.mockResolvedValue(null);
});

export function buildFiles(count: number): SharedFile[] {
  return Array.from({ length: count }, (_, index) => ({
    uri: `file:///cache/${index}.jpg`,
    mimeType: "image/jpeg",
  }));
}

export function buildPickerResult(files: SharedFile[]) {
  const assets = files.map((file) => ({ ...file, width: 0, height: 0 }));
  return { canceled: false as const, assets };
}

export async function pickPhotos(files: SharedFile[], buttonName = "Library") {
  fakePicker.launchImageLibraryAsync.mockResolvedValueOnce(buildPickerResult(files));
  await pressButton(buttonName);
}

/** Replaces the drafts in memory with what is on disk, as a restart does. */
export async function reloadDrafts() {
  const storedValue = await AsyncStorage.getItem("capture-drafts");
  await act(async () => {
    await useDraftStore.setState(useDraftStore.getInitialState());
    await AsyncStorage.setItem("capture-drafts", storedValue!);
    await useDraftStore.persist.rehydrate();
  });
}
