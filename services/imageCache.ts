import { Image } from "expo-image";

import type { ImageCache } from "~/services/types";

export const imageCache: ImageCache = {
  // The iOS prefetcher is configured to skip the cache lookup, and every launch prefetches again.
  prefetch: async (url, headers) =>
    Boolean(await Image.getCachePathAsync(url)) ||
    Image.prefetch(url, { headers, cachePolicy: "disk" }),
  clear: async () => {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
