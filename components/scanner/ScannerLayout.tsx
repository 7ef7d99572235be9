import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View, useWindowDimensions } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CameraPermissionNotice } from "~/components/capture/CameraPermissionNotice";
import { CameraUnavailableNotice } from "~/components/capture/CameraUnavailableNotice";
import { IconButton } from "~/components/common/IconButton";
import { MAX_CONTENT_WIDTH, darkTheme, fixedColors, radius, spacing } from "~/constants/theme";
import { useCameraAccess } from "~/hooks/useCameraAccess";
import { useIsShortWindow } from "~/hooks/useIsShortWindow";
import { useServices } from "~/hooks/useServices";

interface ScannerLayoutProps {
  /** Called for every camera frame that contains a QR code. */
  onScan: (code: string) => void;
  /** A control between the close and torch buttons. */
  header?: ReactNode;
  /** The content of the panel below the viewfinder. */
  children: ReactNode;
}

/** Of the controls, frame and panel. It is fixed, so that the frame stays still between scans. */
const TYPICAL_CONTENT_HEIGHT = 620;

/** A full-screen QR scanner, or a notice if the camera is denied or fails to start. */
export function ScannerLayout({ onScan, header, children }: ScannerLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { QrScanner } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isCompact = useIsShortWindow();
  const frameOffset = isCompact ? spacing.lg : (height - TYPICAL_CONTENT_HEIGHT) / 2;
  const access = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  if (access === "denied") return <CameraPermissionNotice onClose={navigation.goBack} />;
  if (hasFailed) {
    return (
      <CameraUnavailableNotice onRetry={() => setHasFailed(false)} onClose={navigation.goBack} />
    );
  }
  return (
    <ThemeProvider theme={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.screen}>
        {isFocused && access === "granted" && (
          <QrScanner
            isTorchOn={isTorchOn}
            onScan={onScan}
            onMountError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={[styles.controls, { marginTop: insets.top }]}>
          <IconButton
            background="media"
            icon="close"
            label={t("common.close")}
            onPress={navigation.goBack}
          />
          <View style={styles.header}>{header}</View>
          <IconButton
            background="media"
            icon={isTorchOn ? "flashlight" : "flashlight-off"}
            label={t(isTorchOn ? "scanner.torchOff" : "scanner.torchOn")}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
        <View style={styles.viewfinder}>
          <View style={[styles.frameOffset, { height: frameOffset }]} />
          <View style={[styles.frame, isCompact && styles.compactFrame]} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.panel}
          contentContainerStyle={[
            styles.panelContent,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          {children}
        </ScrollView>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.media },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    padding: spacing.md,
  },
  header: { flex: 1, maxWidth: 240 },
  viewfinder: { flex: 1, alignItems: "center", paddingBottom: spacing.lg },
  // Gives way before the frame does when the panel needs the room.
  frameOffset: { flexShrink: 1000 },
  frame: {
    flexShrink: 1,
    height: 220,
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: fixedColors.accent,
    borderRadius: radius.sheet,
  },
  compactFrame: { height: 176 },
  panel: {
    flexGrow: 0,
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: "60%",
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: darkTheme.colors.surface,
  },
  panelContent: { gap: spacing.lg, padding: spacing.lg },
});
