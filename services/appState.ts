import { AppState } from "react-native";

import type { AppStateMonitor } from "~/services/types";

// iOS reports "inactive" while a system dialog covers the app, which is still visible.
export const appState: AppStateMonitor = {
  isForeground: () => AppState.currentState !== "background",
  subscribe: (listener) => {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state !== "background"),
    );
    return () => subscription.remove();
  },
};
