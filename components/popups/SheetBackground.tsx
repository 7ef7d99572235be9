import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useSheetStore } from "~/hooks/useSheetStore";

/** Hides `children` from screen readers while a sheet is open, without rendering them again. */
export function SheetBackground({ children }: { children: ReactNode }): ReactElement {
  const hasOpenSheet = useSheetStore((state) => state.openCount > 0);
  return (
    <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.background}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
