import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import { radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";
import { useProductionId } from "~/hooks/useProductionId";
import { useIsOnline, useWaitingCount } from "~/hooks/useWaitingChanges";

/** Says when the server cannot be asked for a document, or would make it from older data. */
export function ConnectionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const waitingCount = useWaitingCount(useProductionId());
  if (isOnline && waitingCount === 0) return null;

  return (
    <View role="status" aria-live="polite" style={styles.notice}>
      <Icon name={isOnline ? "cloud-upload-outline" : "cloud-off-outline"} color={colors.link} />
      <Text variant="bodySmall" style={styles.message}>
        {isOnline ? t("documents.changesWaiting", { count: waitingCount }) : t("documents.offline")}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.linkContainer,
  },
  message: { flex: 1 },
}));
