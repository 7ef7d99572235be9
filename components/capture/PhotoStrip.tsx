import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View, useWindowDimensions } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { DraftImage } from "~/components/capture/DraftImage";
import { Icon } from "~/components/common/Icon";
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";
import type { DraftPhoto } from "~/types/capture";

interface PhotoStripProps {
  photos: DraftPhoto[];
  importingCount: number;
  onRemove: (photo: DraftPhoto) => void;
}

const TILE_HEIGHT = 104;
const MAX_WHOLE_TILE_COUNT = 4;
/** Leaves part of a tile in view, which shows that the strip scrolls. */
const SCROLLING_TILE_COUNT = 3.6;

export function PhotoStrip({ photos, importingCount, onRemove }: PhotoStripProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const [stripWidth, setStripWidth] = useState(0);
  // On a phone the strip scrolls through the page's padding, to the edge of the screen.
  const edgeInset = useWindowDimensions().width > MAX_CONTENT_WIDTH ? 0 : spacing.lg;

  const tileCount = photos.length + Math.sign(importingCount);
  const visibleCount = tileCount > MAX_WHOLE_TILE_COUNT ? SCROLLING_TILE_COUNT : tileCount;
  const contentWidth = stripWidth - 2 * edgeInset;
  const fittingWidth = (contentWidth + spacing.sm) / visibleCount - spacing.sm;
  const width = stripWidth > 0 ? Math.min(TILE_HEIGHT, fittingWidth) : TILE_HEIGHT;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setStripWidth(event.nativeEvent.layout.width)}
      style={[styles.strip, { marginHorizontal: -edgeInset }]}
      contentContainerStyle={[styles.tiles, { paddingHorizontal: edgeInset }]}
    >
      {photos.map((photo, index) => (
        <View key={photo.id} style={[styles.tile, { width }]}>
          {photo.isUnreadable ? (
            <Icon name="image-broken-variant" size={32} color={colors.error} />
          ) : (
            <DraftImage photo={photo} style={StyleSheet.absoluteFill} />
          )}
          <Pressable
            role="button"
            aria-label={t("capture.removePhoto", { number: index + 1 })}
            onPress={() => onRemove(photo)}
            style={({ pressed }) => [styles.removeButton, pressed && styles.pressed]}
          >
            <View style={styles.removeBadge}>
              <Icon name="close" size={16} color={colors.onMedia} />
            </View>
          </Pressable>
        </View>
      ))}
      {importingCount > 0 && (
        <View style={[styles.tile, { width }]}>
          <ActivityIndicator aria-label={t("capture.importing", { count: importingCount })} />
        </View>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexGrow: 0 },
  tiles: { gap: spacing.sm },
  tile: {
    height: TILE_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "flex-end",
    padding: spacing.xs,
  },
  removeBadge: {
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.mediaScrim,
  },
  pressed: { opacity: 0.6 },
}));
