import * as Linking from "expo-linking";

import { isShareExtensionUrl } from "~/services/shareIntents";
import type { LinkReceiver } from "~/services/types";

export const links: LinkReceiver = {
  getInitialUrl: async () => {
    const url = await Linking.getInitialURL();
    return url === null || isShareExtensionUrl(url) ? null : url;
  },
  subscribe: (listener) => {
    const subscription = Linking.addEventListener("url", ({ url }) => {
      if (!isShareExtensionUrl(url)) {
        listener(url);
      }
    });
    return () => subscription.remove();
  },
};
