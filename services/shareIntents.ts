import * as Linking from "expo-linking";
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from "expo-share-intent";
import { AppState, Platform } from "react-native";

import type { ShareIntentReceiver } from "~/services/types";

/** Returns whether `url` is the link with which the iOS share extension opens the app. */
export function isShareExtensionUrl(url: string): boolean {
  return url.includes("://dataUrl=");
}

/** Calls `requestShare` with the link of every share. Consecutive shares have the same link. */
function watchIosShares(requestShare: (url: string) => void): { remove(): void } {
  const handleUrl = (url: string | null): void => {
    if (url !== null && isShareExtensionUrl(url)) {
      requestShare(url);
    }
  };
  handleUrl(Linking.getLinkingURL());
  return Linking.addEventListener("url", ({ url }) => handleUrl(url));
}

/** A running activity emits its shares by itself; one that a share has created must be asked. */
function watchAndroidShares(requestShare: (url: string) => void): { remove(): void } {
  requestShare("");
  return AppState.addEventListener("change", (state) => {
    if (state === "active") {
      requestShare("");
    }
  });
}

/** On Android, the module prefixes the raw path with `file://`, so a "#" or "%" would break it. */
function toFileUri(path: string): string {
  return Platform.OS === "android" && path.startsWith("file://")
    ? path.replace(/[%#? ]/g, (character) => encodeURIComponent(character))
    : path;
}

export const shareIntents: ShareIntentReceiver = {
  subscribe: (listener) => {
    const nativeModule = ShareIntentModule;
    // Expo Go does not contain the native module.
    if (nativeModule === null) {
      return () => {};
    }
    const watchShares = Platform.OS === "ios" ? watchIosShares : watchAndroidShares;
    const subscriptions = [
      nativeModule.addListener("onChange", ({ value }) => {
        const sharedFiles = parseShareIntent(value, {}).files ?? [];
        void nativeModule.clearShareIntent(getShareExtensionKey());
        listener(sharedFiles.map(({ path, mimeType }) => ({ uri: toFileUri(path), mimeType })));
      }),
      nativeModule.addListener("onError", () => listener([])),
      watchShares((url) => nativeModule.getShareIntent(url)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
