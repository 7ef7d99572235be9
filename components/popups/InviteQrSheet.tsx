import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { Text } from "~/components/common/Text";
import { Sheet } from "~/components/popups/Sheet";
import { InviteCode } from "~/components/settings/InviteCode";
import { fixedColors, radius, spacing } from "~/constants/theme";
import type { Production } from "~/types/entities";

const QR_CODE_SIZE = 208;

interface InviteQrSheetProps {
  production: Production;
  onClose: () => void;
}

export function InviteQrSheet({ production, onClose }: InviteQrSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t("settings.invite.qrTitle")} onClose={onClose}>
      <View accessible role="img" aria-label={t("settings.invite.qrCode")} style={styles.quietZone}>
        <QRCode value={production.inviteUrl} size={QR_CODE_SIZE} />
      </View>
      <InviteCode code={production.inviteCode} />
      <Text color="onSurfaceVariant" style={styles.help}>
        {t("settings.invite.qrHelp")}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Scanners need a light margin around the code, in the dark theme too.
  quietZone: {
    alignSelf: "center",
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: fixedColors.onMedia,
  },
  help: { textAlign: "center" },
});
