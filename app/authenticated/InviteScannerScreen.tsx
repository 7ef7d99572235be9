import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/common/Button";
import { ScannerLayout } from "~/components/scanner/ScannerLayout";
import { ScanNotice } from "~/components/scanner/ScanNotice";
import { showInvite } from "~/hooks/useInviteStore";
import type { ScreenProps } from "~/types/navigation";
import { playHaptic } from "~/utils/haptics";
import { parseInviteCode } from "~/utils/links";
import { ScanFilter } from "~/utils/scanFilter";

/** Reads an invite's QR code and hands it to the join sheet. It needs no open production. */
export function InviteScannerScreen({ navigation }: ScreenProps<"InviteScanner">): ReactElement {
  const { t } = useTranslation();
  const [filter] = useState(() => new ScanFilter());
  const [hasUnknownCode, setHasUnknownCode] = useState(false);
  const notice = hasUnknownCode ? "unknownCode" : "hint";

  function returnToJoinSheet(inviteCode: string): void {
    navigation.goBack();
    showInvite(inviteCode);
  }

  function handleScan(code: string): void {
    if (!filter.accept(code) || !navigation.isFocused()) return;
    const inviteCode = parseInviteCode(code);
    playHaptic(inviteCode === null ? "warning" : "success");
    if (inviteCode === null) setHasUnknownCode(true);
    else returnToJoinSheet(inviteCode);
  }

  return (
    <ScannerLayout onScan={handleScan}>
      <View role="status" aria-live="polite" collapsable={false}>
        <ScanNotice
          isWarning={hasUnknownCode}
          icon={hasUnknownCode ? "qrcode-remove" : "qrcode-scan"}
          title={t(`productions.scan.${notice}.title`)}
          message={t(`productions.scan.${notice}.message`)}
        />
      </View>
      <Button
        variant="secondary"
        label={t("productions.scan.typeCode")}
        onPress={() => returnToJoinSheet("")}
      />
    </ScannerLayout>
  );
}
