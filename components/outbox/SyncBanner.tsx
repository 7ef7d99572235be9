import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import { MIN_TOUCH_SIZE, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";
import { useIsUploadSlow } from "~/hooks/useIsUploadSlow";
import {
  useFailedCount,
  useIsOnline,
  useRejectedNoteCount,
  useRejectedPhotoCount,
  useWaitingCount,
} from "~/hooks/useWaitingChanges";
import type { IconName } from "~/types/icons";

interface BannerContent {
  icon: IconName;
  message: string;
  isError?: boolean;
}

function createErrorContent(message: string): BannerContent {
  return { icon: "alert-circle-outline", message, isError: true };
}

function useBannerContent(): BannerContent | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const count = useWaitingCount();
  const failedCount = useFailedCount();
  const rejectedPhotoCount = useRejectedPhotoCount();
  const rejectedNoteCount = useRejectedNoteCount();
  const isUploadSlow = useIsUploadSlow();

  if (!isOnline && count > 0) {
    return { icon: "cloud-off-outline", message: t("outbox.banner.offlineWaiting", { count }) };
  }
  if (failedCount > 0) {
    return createErrorContent(t("outbox.banner.failed", { count: failedCount }));
  }
  if (rejectedPhotoCount > 0) {
    return createErrorContent(t("outbox.banner.rejectedPhotos", { count: rejectedPhotoCount }));
  }
  if (rejectedNoteCount > 0) {
    return createErrorContent(t("outbox.banner.rejectedNotes", { count: rejectedNoteCount }));
  }
  if (!isOnline) return { icon: "cloud-off-outline", message: t("outbox.banner.offline") };
  if (isUploadSlow) {
    return { icon: "cloud-upload-outline", message: t("outbox.banner.uploading", { count }) };
  }
  return null;
}

/** Says that the phone is offline or that changes are waiting, and opens their list. */
export const SyncBanner = memo(function SyncBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const content = useBannerContent();
  if (!content) return null;

  const color = content.isError ? "error" : "onSurface";
  return (
    <TouchableRipple
      role="button"
      aria-label={content.message}
      onPress={() => navigation.navigate("WaitingChanges")}
      style={content.isError ? styles.errorBanner : styles.banner}
    >
      <View style={styles.row}>
        <Icon name={content.icon} size={18} color={colors[color]} />
        <Text variant="bodySmall" color={color} style={styles.message}>
          {content.message}
        </Text>
        <Icon name="chevron-right" size={20} color={colors[color]} />
      </View>
    </TouchableRipple>
  );
});

const useStyles = createThemedStyles((colors) => ({
  banner: { backgroundColor: colors.surfaceVariant },
  errorBanner: { backgroundColor: colors.errorContainer },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  message: { flex: 1 },
}));
