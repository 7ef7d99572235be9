import * as ImagePicker from "expo-image-picker";

import { getInterruptedPick, pickLibraryPhotos } from "~/utils/photoLibrary";

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const picker = jest.mocked(ImagePicker);
const PICKED_FILE = { uri: "file:///cache/lamp.heic", mimeType: "image/heic" };

function buildResult(file: { uri: string; mimeType?: string }): ImagePicker.ImagePickerResult {
  return { canceled: false, assets: [{ ...file, width: 4032, height: 3024 }] };
}

describe("pickLibraryPhotos", () => {
  beforeEach(() => picker.launchImageLibraryAsync.mockResolvedValue(buildResult(PICKED_FILE)));

  it("R11 asks for no library permission, so limited access changes nothing", async () => {
    await pickLibraryPhotos(30);

    expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });

  it("R11 returns only the photos that the system picker returns", async () => {
    expect(await pickLibraryPhotos(30)).toEqual([PICKED_FILE]);
  });

  it("offers several photos, up to the limit, and no videos", async () => {
    await pickLibraryPhotos(12);

    expect(picker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({
        mediaTypes: "images",
        allowsMultipleSelection: true,
        selectionLimit: 12,
      }),
    );
  });

  it("returns no photos when the user cancels", async () => {
    picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickLibraryPhotos(30)).toEqual([]);
  });

  it("does not assume JPEG for a photo of unknown type, which may be transparent", async () => {
    picker.launchImageLibraryAsync.mockResolvedValue(buildResult({ uri: PICKED_FILE.uri }));

    expect(await pickLibraryPhotos(30)).toMatchObject([{ mimeType: "image/*" }]);
  });
});

describe("getInterruptedPick", () => {
  it("returns the photos of a pending result", async () => {
    picker.getPendingResultAsync.mockResolvedValue(buildResult(PICKED_FILE));

    expect(await getInterruptedPick()).toEqual([PICKED_FILE]);
  });

  it.each([
    ["no pick was interrupted", null],
    ["the pick failed", { code: "ERR_FAILED_TO_READ_FILE", message: "Unable to read the file" }],
  ])("returns no photos when %s", async (_description, result) => {
    picker.getPendingResultAsync.mockResolvedValue(result);

    expect(await getInterruptedPick()).toEqual([]);
  });
});
