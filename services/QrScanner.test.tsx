import { render } from "@testing-library/react-native";
import { CameraView, type CameraViewProps } from "expo-camera";

import { QrScanner } from "~/services/QrScanner";

jest.mock("expo-camera", () => ({ CameraView: jest.fn(() => null) }));

function getCameraProps(): CameraViewProps {
  return jest.mocked(CameraView).mock.lastCall![0];
}

it("looks for QR codes only", async () => {
  await render(<QrScanner isTorchOn={false} onScan={jest.fn()} />);

  expect(getCameraProps().barcodeScannerSettings).toEqual({ barcodeTypes: ["qr"] });
});

it("reports the content of a code", async () => {
  const onScan = jest.fn();
  await render(<QrScanner isTorchOn={false} onScan={onScan} />);

  getCameraProps().onBarcodeScanned!({ data: "pullsheet://props/1" } as never);

  expect(onScan).toHaveBeenCalledWith("pullsheet://props/1");
});

it("turns the torch on", async () => {
  await render(<QrScanner isTorchOn onScan={jest.fn()} />);

  expect(getCameraProps().enableTorch).toBe(true);
});
