import { memo, useDeferredValue, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "~/components/common/Text";
import { MAX_CONTENT_WIDTH, radius, spacing } from "~/constants/theme";
import { useAccessibleTimeout } from "~/hooks/useAccessibleTimeout";
import { useAnnouncement } from "~/hooks/useAnnouncement";
import { useBottomBarStore } from "~/hooks/useBottomBarStore";
import { useBottomClearance } from "~/hooks/useBottomClearance";
import { useSheetStore } from "~/hooks/useSheetStore";
import { hideToast, useToastStore, type Toast } from "~/hooks/useToastStore";

const DURATION_MS = 6000;
/** At the default text size. Larger text gets more lines, so that the same message fits. */
const MAX_LINE_COUNT = 4;

export function ToastHost(): ReactElement | null {
  // The change that a toast confirms is painted first.
  const { toast, toastCount } = useDeferredValue(useToastStore());
  useAnnouncement(toast?.message);
  return toast && <ToastBar key={toastCount} toast={toast} />;
}

const ToastBar = memo(function ToastBar({ toast }: { toast: Toast }): ReactElement {
  const defaultBottom = useBottomClearance();
  const bottom = useBottomBarStore(({ bar }) => (bar ? bar.height + spacing.sm : defaultBottom));
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { top } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const hasOpenSheet = useSheetStore((state) => state.openCount > 0);
  useAccessibleTimeout(hideToast, DURATION_MS);

  return (
    <Snackbar
      visible
      role="status"
      duration={Infinity}
      action={toast.action}
      onDismiss={hideToast}
      wrapperStyle={[
        styles.wrapper,
        hasOpenSheet || isKeyboardVisible ? { top: top + spacing.sm, bottom: "auto" } : { bottom },
      ]}
      style={styles.toast}
    >
      <Text color="inverseOnSurface" numberOfLines={Math.ceil(MAX_LINE_COUNT * fontScale)}>
        {toast.message}
      </Text>
    </Snackbar>
  );
});

const styles = StyleSheet.create({
  wrapper: { maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", paddingBottom: 0 },
  toast: { marginHorizontal: spacing.lg, marginVertical: 0, borderRadius: radius.control },
});
