import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Pill, type PillTone } from "~/components/common/Pill";
import { PropPhoto } from "~/components/common/PropPhoto";
import { getFailureTone } from "~/components/outbox/failureTone";
import { CheckMark } from "~/components/props/CheckMark";
import { PropPressable } from "~/components/props/PropPressable";
import { RetryButton } from "~/components/props/RetryButton";
import { ReturnCheckbox } from "~/components/props/ReturnCheckbox";
import type { PropItemProps } from "~/components/props/types";
import { MIN_TOUCH_SIZE, fixedColors, spacing } from "~/constants/theme";
import { useToday } from "~/hooks/useToday";
import { getDueState } from "~/utils/dueDates";

export const PropTile = memo(function PropTile({
  prop,
  scope,
  isSelected,
  actions,
  getSummary,
}: PropItemProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { title, numberLabel, dueDate, canRetry, returnLabel, gestureActions } = getSummary(prop);
  const isSelecting = isSelected !== undefined;

  /** Returns the one most important fact, since more pills would hide the photo. */
  function getNotice(): { tone: PillTone; label: string } | null {
    if (canRetry) {
      return { tone: getFailureTone(prop.syncState), label: t("outbox.badge.notSent") };
    }
    if (scope === "production" && prop.status !== "pulled") {
      return { tone: prop.status, label: t(`common.status.${prop.status}`) };
    }
    if (prop.isDamaged) return { tone: "warning", label: t("props.damaged") };
    const isOverdue = dueDate !== null && getDueState(dueDate, today) === "overdue";
    return isOverdue ? { tone: "missing", label: t("propFields.due.overdue") } : null;
  }

  const notice = getNotice();

  return (
    <View style={styles.tile}>
      <PropPressable
        prop={prop}
        isSelected={isSelected}
        actions={actions}
        gestureActions={gestureActions}
        label={[title, numberLabel, notice?.label].filter(Boolean).join(", ")}
        style={styles.content}
      >
        <PropPhoto photo={prop.photos[0]} style={styles.content} />
        {isSelected && <View style={styles.selectionFrame} />}
        {isSelecting && (
          <View style={styles.check}>
            <CheckMark isOverPhoto purpose="select" isChecked={isSelected} />
          </View>
        )}
      </PropPressable>
      <View aria-hidden style={styles.pills}>
        <Pill
          tone="media"
          icon={prop.syncState && "cloud-upload-outline"}
          label={numberLabel ?? title}
        />
        {notice && <Pill {...notice} />}
      </View>
      {canRetry && !isSelecting && (
        <View style={styles.retry}>
          <RetryButton background="media" propId={prop.id} title={title} />
        </View>
      )}
      {scope === "warehouse" && !isSelecting && (
        <ReturnCheckbox
          isOverPhoto
          prop={prop}
          actions={actions}
          label={returnLabel}
          style={styles.check}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, padding: 1 },
  content: { flex: 1 },
  selectionFrame: { ...StyleSheet.absoluteFill, borderWidth: 3, borderColor: fixedColors.accent },
  pills: {
    position: "absolute",
    right: 6,
    bottom: 6,
    left: 6,
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    gap: 2,
    pointerEvents: "none",
  },
  check: {
    position: "absolute",
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  retry: { position: "absolute", top: spacing.xs, left: spacing.xs },
});
