import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";

import { useServices } from "~/hooks/useServices";

export type CameraAccess = "pending" | "granted" | "denied";

/** Asks for the camera on mount, and checks again when the user comes back from Settings. */
export function useCameraAccess(): CameraAccess {
  const { appState } = useServices();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });

  useEffect(
    () =>
      appState.subscribe((isForeground) => {
        if (isForeground) void refreshPermission();
      }),
    [appState, refreshPermission],
  );

  if (permission === null) return "pending";
  return permission.granted ? "granted" : "denied";
}
