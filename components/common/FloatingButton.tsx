import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "~/components/common/Button";
import { radius, spacing } from "~/constants/theme";
import type { IconName } from "~/types/icons";

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A screen's main action. Content below it needs `useBottomClearance` as bottom padding. */
export const FloatingButton = memo(function FloatingButton(
  buttonProps: FloatingButtonProps,
): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { bottom: insets.bottom + spacing.lg }]}>
      <Button {...buttonProps} style={styles.button} />
    </View>
  );
});

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    right: spacing.lg,
    maxWidth: "90%",
    borderRadius: radius.card,
    boxShadow: "0 6px 16px rgba(0, 0, 0, 0.28)",
  },
  button: { minHeight: 56, paddingHorizontal: spacing.xl },
});
