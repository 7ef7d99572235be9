import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Pressable, StyleSheet, View, useWindowDimensions } from "react-native";

import { Button } from "~/components/common/Button";
import { DeferredMount } from "~/components/common/DeferredMount";
import { Icon } from "~/components/common/Icon";
import { Pill } from "~/components/common/Pill";
import { Text } from "~/components/common/Text";
import { FullPhoto } from "~/components/propDetail/FullPhoto";
import { spacing } from "~/constants/theme";
import { useAppTheme } from "~/hooks/useAppTheme";
import type { Photo } from "~/types/entities";

interface PhotoGalleryProps {
  photos: Photo[];
  height: number;
  onOpenPhoto: (photoIndex: number) => void;
  onAddPhotos: () => void;
}

export function PhotoGallery({
  photos,
  height,
  onOpenPhoto,
  onAddPhotos,
}: PhotoGalleryProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const total = photos.length;

  return (
    <>
      {total === 0 ? (
        <View style={styles.placeholder}>
          <Icon name="cloud-upload-outline" size={40} color={colors.onSurfaceVariant} />
          <Text color="onSurfaceVariant" style={styles.placeholderText}>
            {t("propDetail.photos.uploading")}
          </Text>
        </View>
      ) : (
        // Until its images load, the FlatList shows only the colour that is already behind it.
        <DeferredMount>
          <FlatList
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            initialNumToRender={1}
            windowSize={3}
            data={photos}
            getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
            onScroll={({ nativeEvent }) =>
              setPageIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))
            }
            renderItem={({ item, index }) => (
              <Pressable
                role="button"
                aria-label={t("propDetail.photos.open", { number: index + 1, total })}
                onPress={() => onOpenPhoto(index)}
              >
                <FullPhoto photo={item} style={{ width, height }} />
              </Pressable>
            )}
          />
        </DeferredMount>
      )}
      {total > 1 && (
        <View style={styles.counter}>
          <Pill
            tone="media"
            label={t("propDetail.photos.position", {
              number: Math.min(pageIndex + 1, total),
              total,
            })}
          />
        </View>
      )}
      <Button
        variant="media"
        icon="plus"
        label={t("propDetail.photos.add")}
        onPress={onAddPhotos}
        style={styles.addButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
  placeholderText: { paddingHorizontal: spacing.xl, textAlign: "center" },
  counter: { position: "absolute", left: spacing.lg, bottom: spacing.xl },
  addButton: { position: "absolute", right: spacing.md, bottom: spacing.md, maxWidth: "70%" },
});
