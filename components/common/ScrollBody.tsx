import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BottomBar } from "~/components/common/BottomBar";
import { MAX_CONTENT_WIDTH, spacing } from "~/constants/theme";

interface ScrollBodyProps {
  children: ReactNode;
  /** Buttons that stay at the bottom edge, or above the keyboard while it is open. */
  footer?: ReactNode;
}

/** A screen's padded, scrolling content, which keeps the focused field above the keyboard. */
export function ScrollBody({ children, footer }: ScrollBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.content, !footer && { paddingBottom: insets.bottom + spacing.xl }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <BottomBar>{footer}</BottomBar>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, alignItems: "center" },
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    padding: spacing.lg,
    gap: spacing.lg,
  },
});
