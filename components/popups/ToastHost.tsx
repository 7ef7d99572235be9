import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "~/components/common/Text";
import { MAX_CONTENT_WIDTH, radius, spacing } from "~/constants/theme";
import { useAnnouncement } from "~/hooks/useAnnouncement";
import { useBottomClearance } from "~/hooks/useBottomClearance";
import { useSheetStore } from "~/hooks/useSheetStore";
import { hideToast, useToastStore } from "~/hooks/useToastStore";

const DURATION_MS = 6000;

export function ToastHost(): ReactElement | null {
  const { toast, toastCount } = useToastStore();
  const bottom = useBottomClearance();
  const { top } = useSafeAreaInsets();
  const hasOpenSheet = useSheetStore((state) => state.openCount > 0);
  useAnnouncement(toast?.message);

  if (!toast) return null;
  return (
    <Snackbar
      key={toastCount}
      visible
      role="status"
      duration={DURATION_MS}
      action={toast.action}
      onDismiss={hideToast}
      wrapperStyle={[
        styles.wrapper,
        hasOpenSheet ? { top: top + spacing.sm, bottom: "auto" } : { bottom },
      ]}
      style={styles.toast}
    >
      <Text color="inverseOnSurface" numberOfLines={4}>
        {toast.message}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", paddingBottom: 0 },
  toast: { marginHorizontal: spacing.lg, marginVertical: 0, borderRadius: radius.control },
});
