import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { fitContainer } from "react-native-zoom-toolkit";

import { FullPhoto } from "~/components/propDetail/FullPhoto";
import type { Photo } from "~/types/entities";

/** A page of the viewer. It has the photo's own shape, because the gallery bounds panning by it. */
export function ZoomablePhoto({ photo }: { photo: Photo }): ReactElement {
  const windowSize = useWindowDimensions();
  return (
    <FullPhoto
      isZoomable
      photo={photo}
      style={fitContainer(photo.width / photo.height, windowSize)}
    />
  );
}
