import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { List } from "react-native-paper";

import { Text } from "~/components/common/Text";
import { spacing } from "~/constants/theme";

interface SectionProps {
  title: string;
  /** A text `Button` at the end of the heading. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <List.Section style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="titleSmall" style={styles.title}>
          {title}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </List.Section>
  );
}

const styles = StyleSheet.create({
  section: { marginVertical: 0, gap: spacing.sm },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1, paddingVertical: spacing.xs },
  // Aligns the button's label with the content edge while keeping its full touch area.
  action: { flexShrink: 1, marginRight: -spacing.md, marginVertical: -spacing.sm },
});
