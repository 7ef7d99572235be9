import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { fixedColors, spacing } from "~/constants/theme";

/** The app bar of a screen that starts with a photo: buttons that float below a shaded status bar. */
export function MediaBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={styles.bar}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.statusBarShade, { height: insets.top }]} />
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: "box-none" },
  statusBarShade: { backgroundColor: fixedColors.mediaScrim },
  buttons: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    pointerEvents: "box-none",
  },
});
