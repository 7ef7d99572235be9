import type { PushService } from "~/services/types";

/** Pullsheet uses no push vendor: polling and the socket deliver changes while the app is open. */
export const push: PushService = {
  register: async () => {},
  onMessage: () => () => {},
};
