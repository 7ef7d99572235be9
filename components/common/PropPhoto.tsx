import { Image } from "expo-image";
import { memo, useDeferredValue, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Icon } from "~/components/common/Icon";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";
import { usePhotoSource } from "~/hooks/usePhotoSource";
import type { Photo } from "~/types/entities";

interface PropPhotoProps {
  /** Undefined while another member's first photo is still uploading. */
  photo: Photo | undefined;
  /** Sets the size and corners. */
  style: StyleProp<ViewStyle>;
}

/** A decorative thumbnail, over a placeholder that shows until it has loaded. */
export function PropPhoto({ photo, style }: PropPhotoProps): ReactElement {
  const styles = useStyles();
  // A screenful of images would delay the rows' text, so they follow in a low-priority render.
  const deferredPhoto = useDeferredValue<Photo | undefined | null>(photo, null);
  const isOutdated = deferredPhoto?.id !== photo?.id;

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {deferredPhoto !== null && (
        <View collapsable={false} style={[styles.content, isOutdated && styles.hidden]}>
          <Thumbnail photo={deferredPhoto} />
        </View>
      )}
    </View>
  );
}

const Thumbnail = memo(function Thumbnail({ photo }: Pick<PropPhotoProps, "photo">): ReactElement {
  const { colors } = useAppTheme();
  const source = usePhotoSource(photo, "thumbnail");
  return (
    <>
      <Icon name="image-outline" color={colors.outline} />
      {photo && (
        <Image
          source={source}
          recyclingKey={photo.id}
          cachePolicy="memory-disk"
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: "hidden", backgroundColor: colors.surfaceVariant },
  content: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center" },
  hidden: { opacity: 0 },
}));
