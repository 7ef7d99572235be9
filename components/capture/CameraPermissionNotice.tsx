import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { CameraNotice } from "~/components/capture/CameraNotice";
import { Button } from "~/components/common/Button";

interface CameraPermissionNoticeProps {
  onClose: () => void;
  /** Secondary buttons for what still works without the camera. */
  children?: ReactNode;
}

export function CameraPermissionNotice({
  onClose,
  children,
}: CameraPermissionNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CameraNotice
      icon="camera-off-outline"
      title={t("capture.permission.title")}
      message={t("capture.permission.message")}
      onClose={onClose}
    >
      <Button label={t("common.openSettings")} onPress={() => void Linking.openSettings()} />
      {children}
    </CameraNotice>
  );
}
