import { memo, useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { IconButton } from "~/components/common/IconButton";
import { Text } from "~/components/common/Text";
import { MAX_CONTENT_WIDTH, radius, spacing, type AppTheme } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Lets `ListRow`s reach the sheet's edges. */
  hasRows?: boolean;
  /** Keeps a stray tap on the backdrop from discarding typed text or work in progress. */
  ignoresBackdropPress?: boolean;
  /** Buttons that stay in view while `children` scroll. */
  footer?: ReactNode;
  /**
   * Rendered by `SheetHost`, so it has no navigation context and receives updates one render late:
   * a text field's state must live in a component inside `children`.
   */
  children: ReactNode;
}

export interface SheetEntry extends SheetProps {
  id: string;
  /** The theme around the `Sheet`, which is always dark in the scanner. */
  theme: AppTheme;
  /** Another screen covers the sheet's own. */
  isHidden: boolean;
  /** The `Sheet` has unmounted, and its last props are shown until the exit animation ends. */
  isClosing: boolean;
}

const ENTER_DISTANCE = 64;
// With reduced motion, `withTiming` jumps to its end value.
const ENTER_TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: 180, easing: Easing.in(Easing.quad) };

export const SheetPanel = memo(function SheetPanel({
  id,
  title,
  onClose,
  hasRows = false,
  ignoresBackdropPress = false,
  isHidden,
  isClosing,
  onExited,
  footer,
  children,
}: SheetEntry & { onExited: (id: string) => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: insets.bottom + spacing.lg };
  const progress = useSharedValue(0);
  const panelHeight = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => {
    const distance = isClosing ? panelHeight.get() : ENTER_DISTANCE;
    return { transform: [{ translateY: (1 - progress.get()) * distance }] };
  });

  useEffect(() => {
    if (!isClosing) {
      progress.set(withTiming(1, ENTER_TIMING));
      return;
    }
    progress.set(
      withTiming(0, EXIT_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onExited, id);
      }),
    );
  }, [id, isClosing, onExited, progress]);

  // Neither platform announces a dialog that is a view within the same window.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View
      role="dialog"
      aria-modal={!isClosing}
      // A native `View` ignores `aria-modal`, and would be flattened along with its escape handler.
      accessibilityViewIsModal={!isClosing}
      aria-hidden={isClosing}
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, isHidden && styles.hidden, isClosing && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={ignoresBackdropPress ? Keyboard.dismiss : onClose}
          style={[styles.dismissArea, { minHeight: insets.top + spacing.lg }]}
        />
        <Animated.View
          style={[styles.panel, panelStyle]}
          onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
        >
          <View style={styles.header}>
            <Text role="heading" variant="titleLarge" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </View>
          <ScrollView
            // Above a footer there may be only text, which a keyboard must still be able to scroll.
            tabIndex={footer ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              !hasRows && styles.paddedContent,
              !footer && bottomPadding,
            ]}
          >
            {children}
          </ScrollView>
          {footer && (
            <View style={[styles.paddedContent, styles.footer, bottomPadding]}>{footer}</View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  hidden: { display: "none" },
  closing: { pointerEvents: "none" },
  container: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, marginVertical: 10 },
  // Within the scroll view, which would otherwise clip a first field's focus ring.
  content: { paddingTop: spacing.xs },
  paddedContent: { paddingHorizontal: spacing.lg, gap: spacing.md },
  footer: { paddingTop: spacing.lg },
}));
