import * as Clipboard from "expo-clipboard";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "~/components/common/Button";
import { Card } from "~/components/common/Card";
import { ListRow } from "~/components/common/ListRow";
import { Section } from "~/components/common/Section";
import { Text } from "~/components/common/Text";
import { InviteQrSheet } from "~/components/popups/InviteQrSheet";
import { RegenerateCodeSheet } from "~/components/popups/RegenerateCodeSheet";
import { InviteCode } from "~/components/settings/InviteCode";
import { spacing } from "~/constants/theme";
import { useMembership } from "~/hooks/useOpenProduction";
import { useServices } from "~/hooks/useServices";
import { showErrorToast, showToast } from "~/hooks/useToastStore";
import type { Production } from "~/types/entities";
import { formatInviteCode } from "~/utils/links";
import { canAdministerProduction } from "~/utils/permissions";

export function InviteSection({ production }: { production: Production }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const canRegenerate = canAdministerProduction(useMembership());
  const [openSheet, setOpenSheet] = useState<"qrCode" | "regenerate" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { id, name, inviteCode, inviteUrl } = production;

  function copyCode(): void {
    Clipboard.setStringAsync(inviteCode).then(
      () => showToast({ message: t("settings.invite.copied") }),
      showErrorToast,
    );
  }

  function shareLink(): void {
    const values = { name, url: inviteUrl, code: formatInviteCode(inviteCode) };
    sharing.shareText(t("settings.invite.message", values)).catch(showErrorToast);
  }

  return (
    <Section title={t("settings.invite.title")}>
      <Card>
        <View style={styles.invite}>
          <View style={styles.code}>
            <InviteCode code={inviteCode} />
            <Text variant="bodySmall" color="onSurfaceVariant" style={styles.help}>
              {t("settings.invite.help")}
            </Text>
          </View>
          <Button icon="share-variant" label={t("settings.invite.share")} onPress={shareLink} />
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              icon="content-copy"
              label={t("settings.invite.copy")}
              onPress={copyCode}
              style={styles.button}
            />
            <Button
              variant="secondary"
              icon="qrcode"
              label={t("settings.invite.qrCode")}
              onPress={() => setOpenSheet("qrCode")}
              style={styles.button}
            />
          </View>
        </View>
        {canRegenerate && (
          <ListRow
            icon="refresh"
            title={t("settings.regenerate.action")}
            onPress={() => setOpenSheet("regenerate")}
          />
        )}
      </Card>
      {openSheet === "qrCode" && <InviteQrSheet production={production} onClose={closeSheet} />}
      {openSheet === "regenerate" && <RegenerateCodeSheet productionId={id} onClose={closeSheet} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  invite: { padding: spacing.lg, gap: spacing.md },
  code: { gap: spacing.xs, paddingVertical: spacing.sm },
  help: { textAlign: "center" },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  button: { flexGrow: 1, maxWidth: "100%" },
});
