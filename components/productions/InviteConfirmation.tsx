import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "~/components/common/Button";
import { ErrorText } from "~/components/common/ErrorText";
import { IconAvatar } from "~/components/common/IconAvatar";
import { Text } from "~/components/common/Text";
import { spacing } from "~/constants/theme";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { getSyncEngine } from "~/hooks/useSessionStore";
import type { Invite } from "~/types/entities";
import { formatInviteCode } from "~/utils/links";

interface InviteConfirmationProps {
  code: string;
  invite: Invite;
  onJoined: (productionId: string) => void;
  onCancel: () => void;
}

export function InviteConfirmation({
  code,
  invite,
  onJoined,
  onCancel,
}: InviteConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const joining = useAsyncAction(async () => {
    const production = await getSyncEngine().joinProduction(code);
    onJoined(production.id);
  });

  return (
    <>
      <View style={styles.summary}>
        <IconAvatar isSquare id={invite.productionId} icon="movie-open" size={72} />
        <Text variant="headlineSmall" style={[styles.centered, styles.name]}>
          {invite.name}
        </Text>
        <Text color="onSurfaceVariant" style={styles.centered}>
          {t("productions.join.confirmMessage", { code: formatInviteCode(code) })}
        </Text>
      </View>
      <ErrorText message={joining.errorMessage} />
      <Button
        label={t("productions.join.submit")}
        isLoading={joining.isPending}
        onPress={joining.run}
      />
      <Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.md },
  name: { marginTop: spacing.sm },
  centered: { maxWidth: "100%", textAlign: "center" },
});
