import { useSyncExternalStore } from "react";

import { navigationRef } from "~/utils/navigation";

function subscribeToNavigation(onChange: () => void): () => void {
  return navigationRef.addListener("state", onChange);
}

function getSignedInRouteName(): string | null {
  const isSignedIn = navigationRef.getRootState()?.routeNames.includes("Productions");
  return (isSignedIn && navigationRef.getCurrentRoute()?.name) || null;
}

/** Returns the name of the focused screen, or null while the navigator has its sign-in screens. */
export function useSignedInRouteName(): string | null {
  return useSyncExternalStore(subscribeToNavigation, getSignedInRouteName);
}
