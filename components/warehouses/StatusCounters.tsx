import { memo, useDeferredValue, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, useWindowDimensions } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Text } from "~/components/common/Text";
import { PROP_STATUSES } from "~/constants/statuses";
import { radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useStatusCounts } from "~/hooks/useOpenProduction";
import type { PropStatus } from "~/types/entities";

export const MIN_COUNTER_WIDTH = 84;

interface StatusCountersProps {
  onPress: (status: PropStatus) => void;
}

export function StatusCounters({ onPress }: StatusCountersProps): ReactElement {
  const styles = useStyles();
  // Home stays mounted below a list, which shows a change first.
  const counts = useDeferredValue(useStatusCounts());

  return (
    <View style={styles.counters}>
      {PROP_STATUSES.map((status) => (
        <StatusCounter key={status} status={status} count={counts[status]} onPress={onPress} />
      ))}
    </View>
  );
}

const StatusCounter = memo(function StatusCounter({
  status,
  count,
  onPress,
}: StatusCountersProps & { status: PropStatus; count: number }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();

  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={() => onPress(status)}
      style={[styles.counter, { flexBasis: MIN_COUNTER_WIDTH * fontScale }]}
    >
      <View>
        <Text variant="headlineSmall" color={status} numberOfLines={1} adjustsFontSizeToFit>
          {t("props.count", { value: count })}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1} adjustsFontSizeToFit>
          {t(`common.status.${status}`)}
        </Text>
      </View>
    </TouchableRipple>
  );
});

const useStyles = createThemedStyles((colors) => ({
  counters: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  counter: {
    flexGrow: 1,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
