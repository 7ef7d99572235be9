import { useEffect, useImperativeHandle, useState, type Ref } from "react";
import { View } from "react-native";

/** Replaces expo-camera. */
export const fakeCamera = {
  isGranted: true,
  canMount: true,
  takePictureAsync: jest.fn(),
};

beforeEach(() => {
  fakeCamera.isGranted = true;
  fakeCamera.canMount = true;
  fakeCamera.takePictureAsync.mockReset().mockResolvedValue({ uri: "file:///cache/shot.jpg" });
});

export function useCameraPermissions() {
  const [granted, setGranted] = useState(fakeCamera.isGranted);
  const refreshPermission = async () => setGranted(fakeCamera.isGranted);
  return [{ granted }, refreshPermission, refreshPermission];
}

interface CameraViewProps {
  ref: Ref<unknown>;
  onCameraReady: () => void;
  onMountError: () => void;
}

export function CameraView({ ref, onCameraReady, onMountError, ...viewProps }: CameraViewProps) {
  useImperativeHandle(ref, () => fakeCamera);
  useEffect(() => (fakeCamera.canMount ? onCameraReady() : onMountError()));
  return <View testID="camera" {...viewProps} />;
}
