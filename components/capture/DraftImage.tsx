import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useServices } from "~/hooks/useServices";
import type { DraftPhoto } from "~/types/capture";

interface DraftImageProps {
  photo: DraftPhoto;
  /** Sets the size and corners. */
  style: StyleProp<ViewStyle>;
}

/** A decorative thumbnail of an unsaved photo. */
export function DraftImage({ photo, style }: DraftImageProps): ReactElement {
  const { files } = useServices();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image
        source={{ uri: files.getUri(photo.fileName) }}
        cachePolicy="none"
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  image: { flex: 1 },
});
