import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Text } from "~/components/common/Text";
import { spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import type { PropStatus, StatusCounts } from "~/types/entities";

interface StatusTabsProps {
  counts: StatusCounts;
  selectedStatus: PropStatus;
  onSelect: (status: PropStatus) => void;
}

const TABS = [
  { status: "pulled", labelKey: "common.status.pulled" },
  { status: "missing", labelKey: "common.status.missing" },
  { status: "returned", labelKey: "props.archive" },
] as const;
// The tabs do not scroll away, so their text scales less than the list's.
const MAX_FONT_SCALE = 1.4;

export function StatusTabs({ counts, selectedStatus, onSelect }: StatusTabsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map(({ status, labelKey }) => {
        const isSelected = status === selectedStatus;
        return (
          <Pressable
            key={status}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(status)}
            style={({ pressed }) => [
              styles.tab,
              isSelected && styles.selectedTab,
              pressed && styles.pressedTab,
            ]}
          >
            <Text
              variant="labelLarge"
              color={isSelected ? "onSurface" : "onSurfaceVariant"}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.label}
            >
              {t(labelKey)} {t("props.count", { value: counts[status] })}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: { flexDirection: "row", borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 48,
    justifyContent: "center",
    padding: spacing.xs,
    borderBottomWidth: 3,
    borderBottomColor: "transparent",
  },
  selectedTab: { borderBottomColor: colors.link },
  pressedTab: { backgroundColor: colors.surfaceVariant },
  label: { textAlign: "center" },
}));
