import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "~/components/common/IconButton";
import { Pill } from "~/components/common/Pill";
import { DeletePhotoSheet } from "~/components/popups/DeletePhotoSheet";
import { MediaBar } from "~/components/propDetail/MediaBar";
import { PhotoPager } from "~/components/propDetail/PhotoPager";
import { UnavailableProp } from "~/components/propDetail/UnavailableProp";
import { MIN_TOUCH_SIZE, fixedColors } from "~/constants/theme";
import { useMembership, useProp } from "~/hooks/useOpenProduction";
import type { Photo } from "~/types/entities";
import type { ScreenProps } from "~/types/navigation";
import { canDeletePhoto } from "~/utils/permissions";

export function PhotoViewerScreen({ navigation, route }: ScreenProps<"PhotoViewer">): ReactElement {
  const { t } = useTranslation();
  const prop = useProp(route.params.propId);
  const membership = useMembership();
  const [pageIndex, setPageIndex] = useState(route.params.photoIndex);
  const [photoToDelete, setPhotoToDelete] = useState<Photo | null>(null);

  const photos = prop?.photos ?? [];
  const photoIndex = Math.min(pageIndex, photos.length - 1);
  const photo = photos[photoIndex];
  if (!prop || !photo) return <UnavailableProp />;

  return (
    <View style={styles.screen}>
      <MediaBar>
        <IconButton
          background="media"
          icon="close"
          label={t("common.close")}
          onPress={navigation.goBack}
        />
        <Pill
          tone="media"
          label={t("propDetail.photos.position", { number: photoIndex + 1, total: photos.length })}
        />
        <View style={styles.action}>
          {canDeletePhoto(membership, photo) && (
            <IconButton
              background="media"
              icon="delete-outline"
              label={t("propDetail.deletePhoto.action")}
              onPress={() => setPhotoToDelete(photo)}
            />
          )}
        </View>
      </MediaBar>
      <PhotoPager
        // The pager tracks pages by position, so it restarts when the photos change.
        key={photos.map(({ id }) => id).join()}
        photos={photos}
        photoIndex={photoIndex}
        onIndexChange={setPageIndex}
        onDismiss={navigation.goBack}
      />
      {photoToDelete && (
        <DeletePhotoSheet
          prop={prop}
          photo={photoToDelete}
          onClose={() => setPhotoToDelete(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden", backgroundColor: fixedColors.media },
  action: { width: MIN_TOUCH_SIZE },
});
