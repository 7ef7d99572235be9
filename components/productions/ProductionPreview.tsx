import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "~/components/common/ProgressBar";
import { PropPhoto } from "~/components/common/PropPhoto";
import { Text } from "~/components/common/Text";
import { radius, spacing } from "~/constants/theme";
import { useAppTheme } from "~/hooks/useAppTheme";
import { SUMMARY_PHOTO_COUNT, type ProductionSummary } from "~/hooks/useProductionSummaryStore";
import { formatDay } from "~/utils/dateFormat";
import { getTotalCount } from "~/utils/propCounts";

/** Returns the progress and its date as text, or nothing for a production without props. */
export function describeSummary(
  { statusCounts, savedAt }: ProductionSummary,
  t: TFunction,
): string[] {
  const totalCount = getTotalCount(statusCounts);
  if (totalCount === 0) return [];
  return [
    t("common.returnedOfTotal", { returnedCount: statusCounts.returned, totalCount }),
    t("productions.summaryDate", { day: formatDay(new Date(savedAt)) }),
  ];
}

/** The newest props and the return progress on a production's card. */
export function ProductionPreview({
  summary,
}: {
  summary: ProductionSummary;
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { statusCounts, photos } = summary;
  const [progressText, dateText] = describeSummary(summary, t);
  if (progressText === undefined) return null;

  return (
    <View style={styles.preview}>
      <View style={styles.photos}>
        {Array.from({ length: SUMMARY_PHOTO_COUNT }, (_, index) => (
          <PropPhoto key={index} photo={photos[index]} style={styles.photo} />
        ))}
      </View>
      <View style={styles.texts}>
        <Text variant="labelMedium">{progressText}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {dateText}
        </Text>
      </View>
      <ProgressBar
        progress={statusCounts.returned / getTotalCount(statusCounts)}
        color={colors.returned}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  photos: { flexDirection: "row", gap: spacing.sm, marginBottom: spacing.xs },
  photo: { flex: 1, aspectRatio: 1, borderRadius: radius.control },
  texts: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
