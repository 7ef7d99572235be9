import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import { CONTROL_HEIGHT, radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";
import { useIsLargeText } from "~/hooks/useIsLargeText";

/** Looks like the search field of the screen that it opens. */
export function SearchButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const label = t(useIsLargeText() ? "common.search" : "search.placeholder");

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={styles.content}>
        <Icon name="magnify" color={colors.onSurfaceVariant} />
        <Text color="onSurfaceVariant" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { borderRadius: radius.pill, backgroundColor: colors.surface },
  content: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  label: { flex: 1 },
}));
