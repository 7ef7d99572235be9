import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import { radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAnnouncement } from "~/hooks/useAnnouncement";
import { useAppTheme } from "~/hooks/useAppTheme";
import type { IconName } from "~/types/icons";

interface NoticeProps {
  message: string;
  icon?: IconName;
  isError?: boolean;
}

/** A tinted message within a page, which screen readers announce when it appears. */
export function Notice({ message, icon, isError = false }: NoticeProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <View
      role="alert"
      aria-live="polite"
      collapsable={false}
      style={[styles.notice, isError && styles.error]}
    >
      <Icon
        name={icon ?? (isError ? "alert-circle-outline" : "information-outline")}
        size={20}
        color={isError ? colors.error : colors.link}
      />
      <Text variant="bodySmall" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.linkContainer,
  },
  error: { backgroundColor: colors.errorContainer },
  message: { flex: 1 },
}));
