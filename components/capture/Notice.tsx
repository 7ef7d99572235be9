import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import { radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAnnouncement } from "~/hooks/useAnnouncement";
import { useAppTheme } from "~/hooks/useAppTheme";

interface NoticeProps {
  message: string;
  isError?: boolean;
}

export function Notice({ message, isError = false }: NoticeProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <View role="alert" aria-live="polite" style={[styles.notice, isError && styles.error]}>
      <Icon
        name={isError ? "alert-circle-outline" : "information-outline"}
        size={18}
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
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.linkContainer,
  },
  error: { backgroundColor: colors.errorContainer },
  message: { flex: 1 },
}));
