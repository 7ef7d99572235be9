import { Image } from "expo-image";

import { imageCache } from "~/services/imageCache";

it("prefetches to disk with the authorization header", async () => {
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
