import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useId, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { fixedColors, spacing } from "~/constants/theme";

/** The app bar of a screen that starts with a photo: buttons that float below a shaded status bar. */
export function MediaBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const gradientId = useId();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <Svg aria-hidden width="100%" height={insets.top * 2} style={styles.statusBarShade}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={fixedColors.media} stopOpacity={0.6} />
            <Stop offset="1" stopColor={fixedColors.media} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: "box-none" },
  statusBarShade: { position: "absolute", top: 0, pointerEvents: "none" },
  buttons: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    pointerEvents: "box-none",
  },
});
