import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "~/constants/theme";

/** Restores the side padding for text within a `Sheet` that has rows. */
export function SheetInset({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.inset}>{children}</View>;
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
