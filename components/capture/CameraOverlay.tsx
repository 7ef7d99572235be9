import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import { registerOpenSheet } from "~/hooks/useSheetStore";

/** Covers the current screen with a camera, without navigating. */
export function CameraOverlay({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  useEffect(() => registerOpenSheet(), []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={t("capture.camera")}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
