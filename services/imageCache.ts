import { Image } from "expo-image";

import type { ImageCache } from "~/services/types";

export const imageCache: ImageCache = {
  prefetch: (url, headers) => Image.prefetch(url, { headers, cachePolicy: "disk" }),
  clear: async () => {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
