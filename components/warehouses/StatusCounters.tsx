import { memo, useDeferredValue, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Text } from "~/components/common/Text";
import { radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useStatusCounts } from "~/hooks/useOpenProduction";
import type { PropStatus } from "~/types/entities";

const STATUSES = ["pulled", "returned", "missing"] as const;

interface StatusCountersProps {
  onPress: (status: PropStatus) => void;
}

export function StatusCounters({ onPress }: StatusCountersProps): ReactElement {
  const styles = useStyles();
  // Home stays mounted below a list, which shows a change first.
  const counts = useDeferredValue(useStatusCounts());

  return (
    <View style={styles.counters}>
      {STATUSES.map((status) => (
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
  const styles = useStyles();

  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={() => onPress(status)}
      style={styles.counter}
    >
      <View>
        <Text variant="headlineSmall" color={status} numberOfLines={1} adjustsFontSizeToFit>
          {t("props.count", { value: count })}
        </Text>
        <Text
          variant="bodySmall"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.6}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {t(`common.status.${status}`)}
        </Text>
      </View>
    </TouchableRipple>
  );
});

const useStyles = createThemedStyles((colors) => ({
  counters: { flexDirection: "row", gap: spacing.sm },
  counter: {
    flex: 1,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
