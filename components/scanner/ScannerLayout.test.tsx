import { act, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";

import { InviteScannerScreen } from "~/app/authenticated/InviteScannerScreen";
import { QrScanner } from "~/services/QrScanner";
import { createFakeServices } from "~/tests/fakeServices";
import { pressButton } from "~/tests/formSteps";
import { renderScreen } from "~/tests/renderScreen";

jest.mock("expo-camera", () => ({
  CameraView: jest.fn(() => null),
  useCameraPermissions: () => [{ granted: true }],
}));

async function renderFailedScanner() {
  await renderScreen(InviteScannerScreen, { services: { ...createFakeServices(), QrScanner } });
  const [cameraProps] = jest.mocked(CameraView).mock.lastCall!;
  await act(async () => cameraProps.onMountError!({ message: "Camera in use" }));
  jest.mocked(CameraView).mockClear();
}

it("offers a retry when the camera fails to start", async () => {
  await renderFailedScanner();

  expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

it("starts the camera again on a retry", async () => {
  await renderFailedScanner();

  await pressButton("Try again");

  expect(CameraView).toHaveBeenCalled();
});
