import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DuePill } from "~/components/common/DuePill";
import { Icon } from "~/components/common/Icon";
import { Pill } from "~/components/common/Pill";
import { PropPhoto } from "~/components/common/PropPhoto";
import { StatusPill } from "~/components/common/StatusPill";
import { Text } from "~/components/common/Text";
import { SyncBadge } from "~/components/outbox/SyncBadge";
import { CheckMark } from "~/components/props/CheckMark";
import { PropPressable } from "~/components/props/PropPressable";
import { RetryButton } from "~/components/props/RetryButton";
import { ReturnCheckbox } from "~/components/props/ReturnCheckbox";
import { SwipeToMarkMissing } from "~/components/props/SwipeToMarkMissing";
import type { PropItemProps } from "~/components/props/types";
import { radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";
import type { PropSummary } from "~/hooks/usePropSummaries";
import type { Prop } from "~/types/entities";

export const PropRow = memo(function PropRow({
  prop,
  isSelected,
  isSwiped,
  actions,
  getSummary,
}: PropItemProps & { isSwiped: boolean }): ReactElement {
  const styles = useStyles();
  const { title, details, dueDate, canRetry, returnLabel, gestureActions } = getSummary(prop);
  const isSelecting = isSelected !== undefined;
  const canSwipe = prop.status === "pulled" && !isSelecting;

  return (
    <SwipeToMarkMissing
      propId={prop.id}
      isEnabled={canSwipe}
      isSwiped={isSwiped && canSwipe}
      actions={actions}
      style={styles.row}
    >
      <PropPressable
        prop={prop}
        isSelected={isSelected}
        actions={actions}
        gestureActions={gestureActions}
        style={[styles.content, isSelected && styles.selectedContent]}
      >
        <RowContent prop={prop} title={title} details={details} dueDate={dueDate} />
        {isSelecting && (
          <View style={styles.check}>
            <CheckMark purpose="select" isChecked={isSelected} />
          </View>
        )}
      </PropPressable>
      {canRetry && !isSelecting && <RetryButton propId={prop.id} title={title} />}
      {!isSelecting && (
        <ReturnCheckbox prop={prop} actions={actions} label={returnLabel} style={styles.check} />
      )}
    </SwipeToMarkMissing>
  );
});

/** Selecting and swiping leave this part as it is. */
const RowContent = memo(function RowContent({
  prop,
  title,
  details,
  dueDate,
}: Pick<PropSummary, "title" | "details" | "dueDate"> & { prop: Prop }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();

  return (
    <>
      <PropPhoto photo={prop.photos[0]} style={styles.photo} />
      <View style={styles.texts}>
        <Text variant="titleMedium" numberOfLines={2}>
          {title}
        </Text>
        {details !== "" && (
          <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
            {details}
          </Text>
        )}
        {prop.currentLocation !== "" && prop.status !== "returned" && (
          <View style={styles.location}>
            <Icon name="map-marker" size={14} color={colors.onSurfaceVariant} />
            <Text variant="bodySmall" numberOfLines={1} style={styles.locationText}>
              {prop.currentLocation}
            </Text>
          </View>
        )}
        <View style={styles.pills}>
          <StatusPill status={prop.status} />
          {dueDate && <DuePill dueDate={dueDate} />}
          {prop.isDamaged && <Pill tone="warning" label={t("props.damaged")} />}
          {prop.photos.length === 0 && <Pill label={t("props.noPhoto")} />}
          {prop.syncState && <SyncBadge isReadOnly prop={prop} />}
        </View>
      </View>
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
  selectedContent: { backgroundColor: colors.surface },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
  },
  photo: { width: 84, height: 84, borderRadius: radius.control },
  texts: { flex: 1, paddingLeft: spacing.md },
  location: { flexDirection: "row", alignItems: "center", gap: 2, marginLeft: -2 },
  locationText: { flex: 1 },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, marginTop: spacing.xs },
  check: { width: 56, alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
}));
