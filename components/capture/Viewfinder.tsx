import { CameraView } from "expo-camera";
import { StatusBar } from "expo-status-bar";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CameraControls } from "~/components/capture/CameraControls";
import { Button } from "~/components/common/Button";
import { IconButton } from "~/components/common/IconButton";
import { Notice } from "~/components/common/Notice";
import { Text } from "~/components/common/Text";
import { MAX_BATCH_PHOTO_COUNT } from "~/constants/limits";
import { darkTheme, fixedColors, MAX_CONTENT_WIDTH, radius, spacing } from "~/constants/theme";
import { useAnnouncement } from "~/hooks/useAnnouncement";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { useBackHandler } from "~/hooks/useBackHandler";
import type { CaptureDraft } from "~/types/capture";
import { playHaptic } from "~/utils/haptics";

export interface ViewfinderProps {
  draft: CaptureDraft;
  /** Shown above the preview until the first shot. */
  hint: string;
  reviewLabel: string;
  submitLabel: string;
  onShot: (uri: string) => Promise<void>;
  onOpenLibrary: () => void;
  onReview: () => void;
  onSubmit: () => void;
  onClose: () => void;
  onMountError: () => void;
}

const SHOT_QUALITY = 0.95;

/** The camera, which stays open from shot to shot. */
export function Viewfinder({
  draft,
  hint,
  reviewLabel,
  submitLabel,
  onShot,
  onOpenLibrary,
  onReview,
  onSubmit,
  onClose,
  onMountError,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraView>(null);
  const runningShotRef = useRef<Promise<void>>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const photoCount = draft.photos.length;
  const isFull = photoCount >= MAX_BATCH_PHOTO_COUNT;
  const countLabel = t("capture.photoCount", { count: photoCount });

  async function takeShot(camera: CameraView): Promise<void> {
    playHaptic("impact");
    const { uri } = await camera.takePictureAsync({ quality: SHOT_QUALITY, imageType: "jpg" });
    await onShot(uri);
  }

  const shot = useAsyncAction(async () => {
    if (!cameraRef.current) return;
    runningShotRef.current = takeShot(cameraRef.current);
    await runningShotRef.current;
  });

  // Unmounting the camera cancels a running shot. If the shot fails, the user stays to see why.
  const exit = useAsyncAction(async (onExit: () => void) => {
    if (shot.isPending) await runningShotRef.current;
    onExit();
  });

  useBackHandler(() => void exit.run(onClose));
  useAnnouncement(photoCount > 0 ? countLabel : null);

  return (
    <ThemeProvider theme={darkTheme}>
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingTop: insets.top }]}>
        <View style={styles.preview}>
          <CameraView
            ref={cameraRef}
            facing="back"
            // Makes Android show the whole photo. iOS crops the photo to the preview instead.
            ratio="4:3"
            enableTorch={isTorchOn}
            responsiveOrientationWhenOrientationLocked
            onCameraReady={() => setIsReady(true)}
            onMountError={onMountError}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.topBar}>
            <IconButton
              background="media"
              icon="close"
              label={t("common.close")}
              onPress={() => exit.run(onClose)}
            />
            <View style={styles.caption}>
              <Text
                accessibilityLiveRegion="polite"
                variant="labelMedium"
                color="onMedia"
                style={styles.centered}
              >
                {photoCount > 0 ? countLabel : hint}
              </Text>
            </View>
            <IconButton
              background="media"
              icon={isTorchOn ? "flashlight" : "flashlight-off"}
              label={t(isTorchOn ? "capture.viewfinder.torchOff" : "capture.viewfinder.torchOn")}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
          <View style={styles.notices}>
            {shot.errorMessage && <Notice isError message={t("capture.viewfinder.shotFailed")} />}
            {draft.isStorageFull && <Notice isError message={t("errors.storage_full")} />}
            {isFull && (
              <Notice message={t("capture.viewfinder.batchFull", { max: MAX_BATCH_PHOTO_COUNT })} />
            )}
          </View>
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
          <CameraControls
            photos={draft.photos}
            reviewLabel={reviewLabel}
            canShoot={isReady && !isFull}
            canPick={!isFull}
            isShooting={shot.isPending}
            onShoot={shot.run}
            onOpenLibrary={() => exit.run(onOpenLibrary)}
            onReview={() => exit.run(onReview)}
          />
          <Button
            label={submitLabel}
            isDisabled={photoCount === 0}
            onPress={() => exit.run(onSubmit)}
            style={styles.submitButton}
          />
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.media },
  preview: {
    flex: 1,
    justifyContent: "space-between",
    overflow: "hidden",
    borderRadius: radius.sheet,
    backgroundColor: darkTheme.colors.surface,
  },
  topBar: {
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: spacing.sm,
    padding: spacing.md,
  },
  caption: {
    flexShrink: 1,
    alignSelf: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: fixedColors.mediaScrim,
  },
  centered: { textAlign: "center" },
  notices: { gap: spacing.sm, padding: spacing.md },
  // Has room for two lines, so that the shutter stays still when the label grows with the count.
  submitButton: { minHeight: 60 },
  panel: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    gap: spacing.lg,
    padding: spacing.lg,
  },
});
