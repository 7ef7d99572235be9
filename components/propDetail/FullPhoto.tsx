import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { DeferredMount } from "~/components/common/DeferredMount";
import { PropPhoto } from "~/components/common/PropPhoto";
import { usePhotoSource } from "~/hooks/usePhotoSource";
import type { Photo } from "~/types/entities";

interface FullPhotoProps {
  photo: Photo;
  /** Decodes every pixel, so that the photo stays sharp when zoomed. */
  isZoomable?: boolean;
  style: StyleProp<ViewStyle>;
}

/** A photo at full size, over its thumbnail, which shows at once and also offline. */
export function FullPhoto({ photo, isZoomable = false, style }: FullPhotoProps): ReactElement {
  const source = usePhotoSource(photo, "full");
  return (
    <View aria-hidden style={style}>
      <PropPhoto photo={photo} style={StyleSheet.absoluteFill} />
      <DeferredMount>
        <Image
          source={source}
          alt=""
          allowDownscaling={!isZoomable}
          style={StyleSheet.absoluteFill}
        />
      </DeferredMount>
    </View>
  );
}
