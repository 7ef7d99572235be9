import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { CameraPermissionNotice } from "~/components/capture/CameraPermissionNotice";
import { ScannerView } from "~/components/scanner/ScannerView";
import { darkTheme, fixedColors } from "~/constants/theme";
import { useCameraAccess } from "~/hooks/useCameraAccess";
import type { ScreenProps } from "~/types/navigation";

export function ScannerScreen({ navigation, route }: ScreenProps<"Scanner">): ReactElement {
  const access = useCameraAccess();
  const isFocused = useIsFocused();

  if (access === "denied") return <CameraPermissionNotice onClose={navigation.goBack} />;
  return (
    <ThemeProvider theme={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.screen}>
        {access === "granted" && <ScannerView initialWarehouseId={route.params?.warehouseId} />}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.media },
});
