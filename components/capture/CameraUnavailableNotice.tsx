import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CameraNotice } from "~/components/capture/CameraNotice";
import { Button } from "~/components/common/Button";

interface CameraUnavailableNoticeProps {
  onRetry: () => void;
  onClose: () => void;
  /** Buttons after Retry. */
  children?: ReactNode;
}

/** Replaces a camera preview that failed to start. */
export function CameraUnavailableNotice({
  onRetry,
  onClose,
  children,
}: CameraUnavailableNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CameraNotice
      icon="camera-off-outline"
      title={t("capture.unavailable.title")}
      message={t("capture.unavailable.message")}
      onClose={onClose}
    >
      <Button label={t("common.retry")} onPress={onRetry} />
      {children}
    </CameraNotice>
  );
}
