import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import {
  Gallery,
  type GalleryRefType,
  type PanGestureEvent,
  type VerticalPullOptions,
} from "react-native-zoom-toolkit";

import { IconButton } from "~/components/common/IconButton";
import { ZoomablePhoto } from "~/components/propDetail/ZoomablePhoto";
import { spacing } from "~/constants/theme";
import type { Photo } from "~/types/entities";

const MAX_ZOOM = 4;
const DISMISS_DISTANCE = 120;

interface PhotoPagerProps {
  photos: Photo[];
  photoIndex: number;
  onIndexChange: (photoIndex: number) => void;
  onDismiss: () => void;
}

function renderPhoto(photo: Photo): ReactElement {
  return <ZoomablePhoto photo={photo} />;
}

/** Pinch, pan and double tap zoom a photo; a swipe sideways pages and a swipe down dismisses. */
export function PhotoPager({
  photos,
  photoIndex,
  onIndexChange,
  onDismiss,
}: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  // The gallery reports a released pull on every frame of its way back.
  const isDismissed = useSharedValue(false);

  function handleVerticalPull({ translateY, released }: VerticalPullOptions): void {
    "worklet";
    if (!released || translateY < DISMISS_DISTANCE || isDismissed.get()) return;
    isDismissed.set(true);
    scheduleOnRN(onDismiss);
  }

  // The gallery recognises a pull by its initial velocity, so a slow one ends as a plain pan.
  function handlePanEnd({ translationX, translationY }: PanGestureEvent): void {
    const isZoomed = galleryRef.current?.getState().scale !== 1;
    if (!isZoomed && translationY > Math.max(DISMISS_DISTANCE, Math.abs(translationX))) onDismiss();
  }

  return (
    <>
      <Gallery
        ref={galleryRef}
        data={photos}
        keyExtractor={(photo) => photo.id}
        renderItem={renderPhoto}
        initialIndex={photoIndex}
        windowSize={3}
        gap={spacing.lg}
        maxScale={MAX_ZOOM}
        scaleMode="clamp"
        tapOnEdgeToItem={false}
        onIndexChange={onIndexChange}
        onVerticalPull={handleVerticalPull}
        onPanEnd={handlePanEnd}
      />
      {photos.length > 1 && (
        <View style={[styles.buttons, { bottom: insets.bottom + spacing.lg }]}>
          <IconButton
            background="media"
            icon="chevron-left"
            label={t("propDetail.photos.previous")}
            isDisabled={photoIndex === 0}
            onPress={() => galleryRef.current?.setIndex(photoIndex - 1)}
          />
          <IconButton
            background="media"
            icon="chevron-right"
            label={t("propDetail.photos.next")}
            isDisabled={photoIndex === photos.length - 1}
            onPress={() => galleryRef.current?.setIndex(photoIndex + 1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { position: "absolute", alignSelf: "center", flexDirection: "row", gap: spacing.xl },
});
