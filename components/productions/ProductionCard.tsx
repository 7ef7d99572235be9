import { memo, useDeferredValue, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Icon } from "~/components/common/Icon";
import { IconAvatar } from "~/components/common/IconAvatar";
import { Pill } from "~/components/common/Pill";
import { Text } from "~/components/common/Text";
import { ProductionPreview, describeSummary } from "~/components/productions/ProductionPreview";
import { RolePill } from "~/components/productions/RolePill";
import { radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";
import { useProductionSummary } from "~/hooks/useProductionSummaryStore";
import { useWaitingCount } from "~/hooks/useWaitingChanges";
import type { Production } from "~/types/entities";

interface ProductionCardProps {
  production: Production;
  onPress: () => void;
}

export function ProductionCard(cardProps: ProductionCardProps): ReactElement {
  // The card stays mounted below the open production, which shows a change first.
  const waitingCount = useDeferredValue(useWaitingCount(cardProps.production.id));
  return <CardContent {...cardProps} waitingCount={waitingCount} />;
}

const CardContent = memo(function CardContent({
  production,
  waitingCount,
  onPress,
}: ProductionCardProps & { waitingCount: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const { id, name, role } = production;
  const summary = useProductionSummary(id);
  const waitingLabel = waitingCount > 0 && t("productions.waitingCount", { count: waitingCount });
  const summaryTexts = summary ? describeSummary(summary, t) : [];
  const labelParts = [name, t(`common.role.${role}`), waitingLabel, ...summaryTexts];

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.card}
    >
      <View>
        <View style={styles.row}>
          <IconAvatar isSquare id={id} icon="movie-open" size={56} />
          <View style={styles.texts}>
            <Text variant="titleMedium" numberOfLines={2}>
              {name}
            </Text>
            <View style={styles.pills}>
              <RolePill role={role} />
              {waitingLabel && <Pill icon="cloud-upload-outline" label={waitingLabel} />}
            </View>
          </View>
          <Icon name="chevron-right" size={22} color={colors.onSurfaceVariant} />
        </View>
        {summary && <ProductionPreview summary={summary} />}
      </View>
    </TouchableRipple>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.surface },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
}));
