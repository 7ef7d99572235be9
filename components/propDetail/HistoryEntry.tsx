import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "~/components/common/Icon";
import { Pill } from "~/components/common/Pill";
import { Text } from "~/components/common/Text";
import { radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";
import type { PropHistoryEvent } from "~/types/entities";
import { formatDayAndTime } from "~/utils/dateFormat";
import { describeEvent } from "~/utils/eventDescription";

export const HistoryEntry = memo(function HistoryEntry({
  event,
  isLast,
}: {
  event: PropHistoryEvent;
  isLast: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const { title, icon, color = "onSurfaceVariant" } = describeEvent(event);

  return (
    <View style={styles.entry}>
      <View style={styles.timeline}>
        <View style={styles.marker}>
          <Icon name={icon} size={16} color={colors[color]} />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.texts}>
        <Text selectable>{title}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {event.userDisplayName ?? t("common.formerMember")} ·{" "}
          {formatDayAndTime(new Date(event.at))}
        </Text>
        <View style={styles.pills}>
          {event.isPending && <Pill label={t("propDetail.history.pending")} />}
          {event.isSuperseded && <Pill tone="warning" label={t("propDetail.history.superseded")} />}
        </View>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  entry: { flexDirection: "row", gap: spacing.md },
  timeline: { alignItems: "center" },
  marker: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.surfaceVariant },
  texts: { flex: 1, paddingBottom: spacing.md },
  pills: { flexDirection: "row", paddingTop: spacing.xs },
}));
