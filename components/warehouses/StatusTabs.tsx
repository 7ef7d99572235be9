import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";

import { Text } from "~/components/common/Text";
import { spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useIsLargeText } from "~/hooks/useIsLargeText";
import type { PropStatus, StatusCounts } from "~/types/entities";

interface StatusTabsProps {
  counts: StatusCounts;
  selectedStatus: PropStatus;
  onSelect: (status: PropStatus) => void;
}

interface StatusTabProps extends Pick<StatusTabsProps, "onSelect"> {
  status: PropStatus;
  count: number;
  isSelected: boolean;
}

const STATUSES = ["pulled", "missing", "returned"] as const;

export const StatusTabs = memo(function StatusTabs({
  counts,
  selectedStatus,
  onSelect,
}: StatusTabsProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  const tabs = (
    <View role="tablist" style={styles.tabs}>
      {STATUSES.map((status) => (
        <StatusTab
          key={status}
          status={status}
          count={counts[status]}
          isSelected={status === selectedStatus}
          onSelect={onSelect}
        />
      ))}
    </View>
  );

  if (!isLargeText) return tabs;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {tabs}
    </ScrollView>
  );
});

const StatusTab = memo(function StatusTab({
  status,
  count,
  isSelected,
  onSelect,
}: StatusTabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(status === "returned" ? "props.archive" : `common.status.${status}`);

  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={() => !isSelected && onSelect(status)}
      style={({ pressed }) => [
        styles.tab,
        isSelected && styles.selectedTab,
        pressed && styles.pressedTab,
      ]}
    >
      <Text
        variant="labelLarge"
        color={isSelected ? "onSurface" : "onSurfaceVariant"}
        style={styles.label}
      >
        {`${name} ${t("props.count", { value: count })}`}
      </Text>
    </Pressable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  scrollContent: { minWidth: "100%", flexDirection: "column" },
  tabs: { flexDirection: "row", borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 48,
    justifyContent: "center",
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 3,
    borderBottomColor: "transparent",
  },
  selectedTab: { borderBottomColor: colors.link },
  pressedTab: { backgroundColor: colors.surfaceVariant },
  label: { textAlign: "center" },
}));
