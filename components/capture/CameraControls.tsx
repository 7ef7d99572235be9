import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { DraftImage } from "~/components/capture/DraftImage";
import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import { darkTheme, fixedColors, radius, spacing } from "~/constants/theme";
import type { DraftPhoto } from "~/types/capture";

interface CameraControlsProps {
  photos: DraftPhoto[];
  reviewLabel: string;
  canShoot: boolean;
  canPick: boolean;
  isShooting: boolean;
  onShoot: () => void;
  onOpenLibrary: () => void;
  onReview: () => void;
}

const SHUTTER_SIZE = 76;
const TILE_SIZE = 48;

/** The shutter, between the library and the last shot. */
export function CameraControls({
  photos,
  reviewLabel,
  canShoot,
  canPick,
  isShooting,
  onShoot,
  onOpenLibrary,
  onReview,
}: CameraControlsProps): ReactElement {
  const { t } = useTranslation();
  const lastPhoto = photos.at(-1);

  return (
    <View style={styles.row}>
      <TileButton label={t("capture.library")} isDisabled={!canPick} onPress={onOpenLibrary}>
        <Icon name="image-multiple-outline" color={fixedColors.onMedia} />
      </TileButton>
      <Pressable
        role="button"
        aria-label={t("capture.viewfinder.takePhoto")}
        disabled={!canShoot || isShooting}
        onPress={() => onShoot()}
        style={[styles.shutter, !canShoot && styles.dimmed]}
      >
        {({ pressed }) => (
          <View style={[styles.shutterDisc, (pressed || isShooting) && styles.pressedDisc]} />
        )}
      </Pressable>
      <TileButton label={reviewLabel} onPress={onReview}>
        {lastPhoto ? (
          <DraftImage photo={lastPhoto} style={styles.lastPhoto} />
        ) : (
          <Icon name="format-list-bulleted" color={fixedColors.onMedia} />
        )}
      </TileButton>
    </View>
  );
}

interface TileButtonProps {
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

function TileButton({ label, isDisabled, onPress, children }: TileButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.tileButton, (pressed || isDisabled) && styles.dimmed]}
    >
      <View style={styles.tile}>{children}</View>
      <Text variant="labelSmall" color="onMedia" numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: spacing.xs,
    borderColor: fixedColors.onMedia,
    borderRadius: radius.pill,
  },
  shutterDisc: { flex: 1, borderRadius: radius.pill, backgroundColor: fixedColors.onMedia },
  pressedDisc: { backgroundColor: fixedColors.accent, transform: [{ scale: 0.88 }] },
  dimmed: { opacity: 0.4 },
  tileButton: { flex: 1, alignItems: "center", gap: spacing.xs },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: darkTheme.colors.surfaceVariant,
  },
  lastPhoto: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderWidth: 2,
    borderColor: fixedColors.accent,
    borderRadius: radius.control,
  },
});
