import { CameraView, type BarcodeSettings } from "expo-camera";
import type { ReactElement } from "react";

import type { QrScannerProps } from "~/services/types";

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };

export function QrScanner({
  isTorchOn,
  onScan,
  onMountError,
  style,
}: QrScannerProps): ReactElement {
  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onMountError}
    />
  );
}
