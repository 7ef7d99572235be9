import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { Text } from "~/components/common/Text";
import { radius, spacing } from "~/constants/theme";
import { useAnnouncement } from "~/hooks/useAnnouncement";

/** From this text size, the action has a line of its own. */
const MIN_STACKED_FONT_SCALE = 1.3;

interface ScanResultRowProps {
  /** Fills the row's square. */
  picture: ReactNode;
  title: string;
  /** What a screen reader says after `title`. */
  announcement: string;
  action?: ReactNode;
  /** Gives the action a line of its own at every text size. */
  hasLongAction?: boolean;
  children: ReactNode;
}

export function ScanResultRow({
  picture,
  title,
  announcement,
  action,
  hasLongAction = false,
  children,
}: ScanResultRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isStacked = fontScale >= MIN_STACKED_FONT_SCALE || hasLongAction;
  useAnnouncement(`${title}. ${announcement}`);
  return (
    <View style={styles.row}>
      <View style={styles.picture}>{picture}</View>
      <View style={styles.texts}>
        <Text variant="titleMedium" numberOfLines={2}>
          {title}
        </Text>
        {children}
      </View>
      {action && <View style={isStacked ? styles.stackedAction : styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.md },
  picture: { width: 72, height: 72, borderRadius: radius.control, overflow: "hidden" },
  texts: { flex: 1, alignItems: "flex-start", gap: spacing.xs },
  stackedAction: { width: "100%" },
  action: { maxWidth: "40%", marginEnd: -spacing.sm },
});
