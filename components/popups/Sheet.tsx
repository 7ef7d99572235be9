import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, Keyboard, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Portal } from "react-native-paper";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslation } from "react-i18next";

import { IconButton } from "~/components/common/IconButton";
import { Text } from "~/components/common/Text";
import { MAX_CONTENT_WIDTH, radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useBackHandler } from "~/hooks/useBackHandler";
import { registerOpenSheet } from "~/hooks/useSheetStore";

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Lets `ListRow`s reach the sheet's edges. */
  hasRows?: boolean;
  /** Keeps a stray tap on the backdrop from discarding typed text. */
  hasInput?: boolean;
  /**
   * Rendered through a portal, so it has no navigation context and receives updates one render
   * late: a text field's state must live in a component inside `children`.
   */
  children: ReactNode;
}

const ENTER_DISTANCE = 64;
const ENTER_TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };

/** The app's dialog: a bottom sheet within reach of the thumb, open for as long as it is mounted. */
export function Sheet(sheetProps: SheetProps): ReactElement {
  // A share or link can open another screen above the sheet's own, which the portal would cover.
  const isFocused = useIsFocused();
  useBackHandler(sheetProps.onClose, isFocused);
  useEffect(() => {
    if (!isFocused) return;
    Keyboard.dismiss();
    return registerOpenSheet();
  }, [isFocused]);

  return (
    <Portal>
      <SheetPanel {...sheetProps} isHidden={!isFocused} />
    </Portal>
  );
}

function SheetPanel({
  title,
  onClose,
  hasRows = false,
  hasInput = false,
  isHidden,
  children,
}: SheetProps & { isHidden: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * ENTER_DISTANCE }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, ENTER_TIMING));
  }, [progress]);

  // Neither platform announces a dialog that is a view within the same window.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}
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
          onPress={hasInput ? Keyboard.dismiss : onClose}
          style={[styles.dismissArea, { minHeight: insets.top + spacing.lg }]}
        />
        <Animated.View style={[styles.panel, panelStyle]}>
          <View style={styles.header}>
            <Text role="heading" variant="titleLarge" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[
              !hasRows && styles.paddedContent,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  hidden: { display: "none" },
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
    paddingBottom: spacing.xs,
  },
  title: { flex: 1, marginVertical: 10 },
  paddedContent: { paddingHorizontal: spacing.lg, gap: spacing.md },
}));
