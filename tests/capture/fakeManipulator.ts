interface Size {
  width: number;
  height: number;
}

interface Bounds {
  maxWidth?: number;
  maxHeight?: number;
}

/** Replaces expo-image-manipulator. It decodes any URI that does not contain "broken". */
export const fakeManipulator = {
  sourceSize: { width: 3024, height: 4032 },
  /** The number of images and contexts that have not been released. */
  liveCount: 0,
  decode: jest.fn(),
  save: jest.fn(),
};

beforeEach(() => {
  fakeManipulator.sourceSize = { width: 3024, height: 4032 };
  fakeManipulator.liveCount = 0;
  fakeManipulator.save.mockReset();
  fakeManipulator.decode.mockReset().mockImplementation(async (uri: string) => {
    if (uri.includes("broken")) throw new Error(`Unable to decode ${uri}`);
  });
});

function createReleasable() {
  fakeManipulator.liveCount++;
  return { release: () => void fakeManipulator.liveCount-- };
}

function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

function manipulate(
  source: string | Size,
  { maxWidth = Infinity, maxHeight = Infinity }: Bounds = {},
) {
  let size = typeof source === "string" ? fakeManipulator.sourceSize : source;
  size = scaleSize(size, Math.min(1, maxWidth / size.width, maxHeight / size.height));

  const context = {
    ...createReleasable(),
    resize({ width }: Size) {
      size = scaleSize(size, width / size.width);
      return context;
    },
    async renderAsync() {
      if (typeof source === "string") await fakeManipulator.decode(source);
      const saveAsync = async (options: object) => {
        await fakeManipulator.save({ ...size, ...options });
        return { ...size, uri: "file:///cache/compressed" };
      };
      return { ...size, ...createReleasable(), saveAsync };
    },
  };
  return context;
}

export const ImageManipulator = { manipulate };
export const SaveFormat = { JPEG: "jpeg", WEBP: "webp" };
