import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CameraPermissionNotice } from "~/components/capture/CameraPermissionNotice";
import { CameraUnavailableNotice } from "~/components/capture/CameraUnavailableNotice";
import { Viewfinder, type ViewfinderProps } from "~/components/capture/Viewfinder";
import { Button } from "~/components/common/Button";
import { fixedColors } from "~/constants/theme";
import { useBackHandler } from "~/hooks/useBackHandler";
import { useCameraAccess } from "~/hooks/useCameraAccess";
import { hideToast } from "~/hooks/useToastStore";

/** The viewfinder, or the reason why there is none, with the library available either way. */
export function PhotoCamera(viewfinderProps: Omit<ViewfinderProps, "onMountError">): ReactElement {
  const { t } = useTranslation();
  const access = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);
  const { onClose, onOpenLibrary } = viewfinderProps;
  // The viewfinder has its own handler, which waits for a running shot.
  useBackHandler(onClose, access !== "granted" || hasFailed);
  // A toast from the previous screen would cover the shutter.
  useEffect(() => hideToast(), []);

  const libraryButton = (
    <Button
      variant="secondary"
      label={t("capture.permission.useLibrary")}
      onPress={onOpenLibrary}
    />
  );

  if (access === "pending") {
    return (
      <View style={styles.blank}>
        <StatusBar style="light" />
      </View>
    );
  }
  if (access === "denied") {
    return <CameraPermissionNotice onClose={onClose}>{libraryButton}</CameraPermissionNotice>;
  }
  if (hasFailed) {
    return (
      <CameraUnavailableNotice onRetry={() => setHasFailed(false)} onClose={onClose}>
        {libraryButton}
      </CameraUnavailableNotice>
    );
  }
  return <Viewfinder {...viewfinderProps} onMountError={() => setHasFailed(true)} />;
}

const styles = StyleSheet.create({
  blank: { flex: 1, backgroundColor: fixedColors.media },
});
