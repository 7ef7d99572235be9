import { Image } from "expo-image";

import { imageCache } from "~/services/imageCache";

afterEach(() => jest.restoreAllMocks());

it("does not download an image that is already on disk", async () => {
  jest.spyOn(Image, "getCachePathAsync").mockResolvedValue("/cache/1");
  const prefetch = jest.spyOn(Image, "prefetch");

  await imageCache.prefetch("https://api.example.com/photos/1", {});

  expect(prefetch).not.toHaveBeenCalled();
});

it("prefetches to disk with the authorization header", async () => {
  jest.spyOn(Image, "getCachePathAsync").mockResolvedValue(null);
  const prefetch = jest.spyOn(Image, "prefetch").mockResolvedValue(true);
  const headers = { Authorization: "Bearer token" };

  await imageCache.prefetch("https://api.example.com/photos/1", headers);

  expect(prefetch).toHaveBeenCalledWith("https://api.example.com/photos/1", {
    headers,
    cachePolicy: "disk",
  });
});

it("clears both the memory and the disk cache", async () => {
  const clearMemoryCache = jest.spyOn(Image, "clearMemoryCache").mockResolvedValue(true);
  const clearDiskCache = jest.spyOn(Image, "clearDiskCache").mockResolvedValue(true);

  await imageCache.clear();

  expect(clearMemoryCache).toHaveBeenCalled();
  expect(clearDiskCache).toHaveBeenCalled();
});
