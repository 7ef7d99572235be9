import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SegmentedControl } from "~/components/common/SegmentedControl";
import { ReturnPanel } from "~/components/scanner/ReturnPanel";
import { ScanFeedback } from "~/components/scanner/ScanFeedback";
import { ScannerLayout } from "~/components/scanner/ScannerLayout";
import { useScanner, type ScanMode } from "~/hooks/useScanner";
import type { ScreenProps } from "~/types/navigation";

const SCAN_MODES: readonly ScanMode[] = ["lookUp", "return"];

/** Starts in Return mode when the route names a warehouse. */
export function ScannerScreen({ route }: ScreenProps<"Scanner">): ReactElement {
  const { t } = useTranslation();
  const [warehouseId, setWarehouseId] = useState(route.params?.warehouseId);
  const scanner = useScanner(warehouseId === undefined ? "lookUp" : "return", warehouseId);

  const feedback = (
    <View role="status" aria-live="polite" collapsable={false}>
      <ScanFeedback mode={scanner.mode} result={scanner.result} onReturn={scanner.returnProp} />
    </View>
  );

  return (
    <ScannerLayout
      onScan={scanner.handleScan}
      header={
        <SegmentedControl
          label={t("scanner.mode")}
          segments={SCAN_MODES.map((value) => ({ value, label: t(`scanner.modes.${value}`) }))}
          value={scanner.mode}
          onChange={scanner.changeMode}
        />
      }
    >
      {scanner.mode === "return" ? (
        <ReturnPanel warehouseId={warehouseId} onChangeWarehouse={setWarehouseId}>
          {feedback}
        </ReturnPanel>
      ) : (
        feedback
      )}
    </ScannerLayout>
  );
}
