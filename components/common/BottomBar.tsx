import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useBottomBarRegistration } from "~/hooks/useBottomBarStore";

/** Stacks a screen's main buttons above the home bar. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useBottomBarRegistration(height);

  return (
    <View
      style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: "center",
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
  content: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: spacing.lg,
    gap: spacing.md,
  },
}));
