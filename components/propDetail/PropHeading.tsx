import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "~/components/common/IconButton";
import { Text } from "~/components/common/Text";
import { SyncBadge } from "~/components/outbox/SyncBadge";
import { spacing } from "~/constants/theme";
import { useMembers, useMembership } from "~/hooks/useOpenProduction";
import type { Prop } from "~/types/entities";
import { formatDay } from "~/utils/dateFormat";
import { getPropTitle } from "~/utils/propTitle";

export function PropHeading({
  prop,
  onRename,
}: {
  prop: Prop;
  onRename: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { userId } = useMembership();
  const author = useMembers().find((member) => member.userId === prop.createdBy);
  const authorKind = prop.createdBy === userId ? "byYou" : author ? "byMember" : "byUnknown";

  const details = [
    prop.serialNumber !== null && t("common.propNumber", { serialNumber: prop.serialNumber }),
    t(`propDetail.pulled.${authorKind}`, {
      name: author?.displayName,
      day: formatDay(new Date(prop.createdAt)),
    }),
    prop.returnedAt && t("propDetail.returnedOn", { day: formatDay(new Date(prop.returnedAt)) }),
  ];

  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <Text role="heading" variant="headlineSmall" style={styles.text}>
          {getPropTitle(prop)}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.text}>
          {details.filter(Boolean).join(" · ")}
        </Text>
        <SyncBadge prop={prop} />
      </View>
      <IconButton icon="pencil-outline" label={t("propDetail.rename")} onPress={onRename} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", marginRight: -spacing.sm },
  texts: { flex: 1, alignItems: "flex-start", gap: spacing.xs, paddingTop: spacing.xs },
  text: { alignSelf: "stretch" },
});
