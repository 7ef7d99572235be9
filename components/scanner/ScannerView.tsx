import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "~/components/common/IconButton";
import { SegmentedControl } from "~/components/common/SegmentedControl";
import { ReturnPanel } from "~/components/scanner/ReturnPanel";
import { ScanFeedback } from "~/components/scanner/ScanFeedback";
import { MAX_CONTENT_WIDTH, radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useScanner, type ScanMode } from "~/hooks/useScanner";
import { useServices } from "~/hooks/useServices";

const SCAN_MODES: readonly ScanMode[] = ["lookUp", "return"];

/** The camera with its controls. It starts in Return mode when it is given a warehouse. */
export function ScannerView({
  initialWarehouseId,
}: {
  initialWarehouseId: string | null | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { QrScanner } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [warehouseId, setWarehouseId] = useState(initialWarehouseId);
  const scanner = useScanner(initialWarehouseId === undefined ? "lookUp" : "return", warehouseId);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const feedback = (
    <View role="status" aria-live="polite">
      <ScanFeedback mode={scanner.mode} result={scanner.result} onReturn={scanner.returnProp} />
    </View>
  );

  return (
    <View style={styles.screen}>
      {isFocused && (
        <QrScanner
          isTorchOn={isTorchOn}
          onScan={scanner.handleScan}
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
        <View style={styles.modes}>
          <SegmentedControl
            label={t("scanner.mode")}
            segments={SCAN_MODES.map((value) => ({ value, label: t(`scanner.modes.${value}`) }))}
            value={scanner.mode}
            onChange={scanner.changeMode}
          />
        </View>
        <IconButton
          background="media"
          icon={isTorchOn ? "flashlight" : "flashlight-off"}
          label={t(isTorchOn ? "scanner.torchOff" : "scanner.torchOn")}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <View style={styles.viewfinder}>
        <View style={styles.frame} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.panel}
        contentContainerStyle={[styles.panelContent, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {scanner.mode === "return" ? (
          <ReturnPanel warehouseId={warehouseId} onChangeWarehouse={setWarehouseId}>
            {feedback}
          </ReturnPanel>
        ) : (
          feedback
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    padding: spacing.md,
  },
  modes: { flex: 1, maxWidth: 240 },
  viewfinder: { flex: 1, alignItems: "center", justifyContent: "center", padding: spacing.lg },
  frame: {
    height: "100%",
    maxHeight: 220,
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radius.sheet,
  },
  panel: {
    flexGrow: 0,
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: "60%",
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  panelContent: { gap: spacing.lg, padding: spacing.lg },
}));
