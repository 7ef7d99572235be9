import { fakeManipulator } from "~/tests/capture/setUpCapture";
import { compressPhoto, isReadablePhoto, UnreadablePhotoError } from "~/utils/photoCompression";

const JPEG_FILE = { uri: "file:///photo.jpg", mimeType: "image/jpeg" };

async function getCompressedSize(width: number, height: number, isBatch: boolean) {
  fakeManipulator.sourceSize = { width, height };
  const result = await compressPhoto(JPEG_FILE, { isBatch });
  return [result.width, result.height];
}

describe("compressPhoto", () => {
  it("R5 caps the long edge of a single landscape photo at 4,000 px", async () => {
    expect(await getCompressedSize(8000, 6000, false)).toEqual([4000, 3000]);
  });

  it("R5 caps the long edge of a single portrait photo at 4,000 px", async () => {
    expect(await getCompressedSize(6000, 8000, false)).toEqual([3000, 4000]);
  });

  it("R5 does not upscale a single photo", async () => {
    expect(await getCompressedSize(640, 480, false)).toEqual([640, 480]);
  });

  it.each([
    [4000, 3000, [800, 600]],
    [3000, 4000, [800, 1067]],
    [400, 300, [800, 600]],
  ])("R5 scales a %i x %i photo of a batch to 800 px wide", async (width, height, expected) => {
    expect(await getCompressedSize(width, height, true)).toEqual(expected);
  });

  it("bounds the height of a very narrow image in a batch", async () => {
    expect(await getCompressedSize(10, 4000, true)).toEqual([40, 16_000]);
  });

  it.each([
    [false, 0.85],
    [true, 0.5],
  ])("R5 with isBatch=%s saves at quality %d", async (isBatch, compress) => {
    await compressPhoto(JPEG_FILE, { isBatch });

    expect(fakeManipulator.save).toHaveBeenCalledWith(expect.objectContaining({ compress }));
  });

  it.each(["image/jpeg", "image/heic", "image/heif"])("encodes %s as JPEG", async (mimeType) => {
    const { format } = await compressPhoto({ ...JPEG_FILE, mimeType }, { isBatch: false });

    expect(format).toBe("jpeg");
  });

  it.each(["image/png", "image/webp", "image/*"])("keeps the alpha of %s", async (mimeType) => {
    const { format } = await compressPhoto({ ...JPEG_FILE, mimeType }, { isBatch: false });

    expect(format).toBe("webp");
  });

  it("releases every bitmap", async () => {
    await getCompressedSize(400, 300, true);

    expect(fakeManipulator.liveCount).toBe(0);
  });

  it("rejects an undecodable file with UnreadablePhotoError", async () => {
    const source = { ...JPEG_FILE, uri: "file:///broken.jpg" };

    await expect(compressPhoto(source, { isBatch: false })).rejects.toThrow(UnreadablePhotoError);
  });
});

describe("isReadablePhoto", () => {
  it.each([
    ["file:///photo.jpg", true],
    ["file:///broken.jpg", false],
  ])("resolves %s to %s", async (uri, expected) => {
    expect(await isReadablePhoto(uri)).toBe(expected);
  });
});
