import { createBrowserFileStore } from "~/dev/browser/files";
import { emulateFontScale } from "~/dev/browser/fontScale";
import { SECURE_KEY_PREFIX } from "~/dev/browser/preview";
import { createEventStandIns } from "~/dev/eventStandIns";
import { createPhoneServices } from "~/services/phoneServices";
import type { FileStore, ImageCache, SecureStore, Services, Sharing } from "~/services/types";

const secureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
};

/** Fills the HTTP cache. expo-image's own prefetch drops the headers in a browser. */
const imageCache: ImageCache = {
  prefetch: async (url, headers) => {
    try {
      const response = await fetch(url, { headers });
      await response.blob();
      return response.ok;
    } catch {
      return false;
    }
  },
  // A page cannot clear the HTTP cache.
  clear: async () => {},
};

/** Appends shared text to `sharedTexts` and offers shared files as downloads. */
function createSharing(files: FileStore, sharedTexts: string[]): Sharing {
  return {
    shareText: async (message) => {
      sharedTexts.push(message);
      console.info(`Shared: ${message}`);
    },
    shareFile: async (name) => {
      const link = document.createElement("a");
      link.href = files.getUri(name);
      link.download = name.slice(name.lastIndexOf("/") + 1);
      link.click();
    },
  };
}

/** Returns the phone's services, with a stand-in for each one that a browser lacks. */
export async function createBrowserServices(defaultApiUrl: string): Promise<Services> {
  const options = window.previewOptions ?? {};
  if (options.fontScale) emulateFontScale(options.fontScale);
  const files = await createBrowserFileStore();
  const { services, events } = createEventStandIns(options);
  const sharedTexts: string[] = [];
  window.preview = { ...events, sharedTexts };
  return {
    ...createPhoneServices(options.apiUrl ?? defaultApiUrl),
    ...services,
    secureStore,
    files,
    imageCache: options.skipsImagePrefetch
      ? { ...imageCache, prefetch: async () => true }
      : imageCache,
    sharing: createSharing(files, sharedTexts),
  };
}
