import type { ReactElement, ReactNode } from "react";
import { View, useWindowDimensions } from "react-native";

import { Icon } from "~/components/common/Icon";
import { Text } from "~/components/common/Text";
import { radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";
import { useIsShortWindow } from "~/hooks/useIsShortWindow";
import type { IconName } from "~/types/icons";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons, for users who may act. */
  children?: ReactNode;
}

const MAX_TEXT_WIDTH = 320;

/** The empty, no-results, error and no-permission state. Render it inside a scrolling parent. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const isCompact = useIsShortWindow();
  const textStyle = [styles.text, { maxWidth: MAX_TEXT_WIDTH * useWindowDimensions().fontScale }];
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View style={[styles.badge, isCompact && styles.compactBadge]}>
        <Icon name={icon} size={isCompact ? 32 : 48} color={colors.link} />
      </View>
      <Text role="heading" variant="titleLarge" style={textStyle}>
        {title}
      </Text>
      <Text color="onSurfaceVariant" style={textStyle}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xl,
  },
  compactContainer: { paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
  badge: {
    width: 104,
    height: 104,
    marginBottom: spacing.md,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.linkContainer,
  },
  compactBadge: { width: 64, height: 64, marginBottom: 0 },
  text: { width: "100%", textAlign: "center" },
  actions: { marginTop: spacing.lg, minWidth: 200, maxWidth: "100%", gap: spacing.md },
}));
