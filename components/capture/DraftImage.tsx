import { Image, type ImageStyle } from "expo-image";
import type { ReactElement } from "react";
import type { StyleProp } from "react-native";

import { useServices } from "~/hooks/useServices";
import type { DraftPhoto } from "~/types/capture";

interface DraftImageProps {
  photo: DraftPhoto;
  style: StyleProp<ImageStyle>;
}

export function DraftImage({ photo, style }: DraftImageProps): ReactElement {
  const { files } = useServices();
  return (
    <Image source={{ uri: files.getUri(photo.fileName) }} cachePolicy="none" alt="" style={style} />
  );
}
