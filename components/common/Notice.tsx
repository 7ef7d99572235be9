import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import { radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";
import type { IconName } from "~/types/icons";

/** A tinted line of information within a page. */
export function Notice({ icon, message }: { icon: IconName; message: string }): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <View role="status" style={styles.notice}>
      <Icon name={icon} size={20} color={colors.link} />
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
  message: { flex: 1 },
}));
