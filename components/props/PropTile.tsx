import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DuePill } from "~/components/common/DuePill";
import { Pill } from "~/components/common/Pill";
import { PropPhoto } from "~/components/common/PropPhoto";
import { StatusPill } from "~/components/common/StatusPill";
import { CheckMark } from "~/components/props/CheckMark";
import { PropPressable } from "~/components/props/PropPressable";
import { RetryButton } from "~/components/props/RetryButton";
import { ReturnCheckbox } from "~/components/props/ReturnCheckbox";
import type { PropItemProps } from "~/components/props/types";
import { MIN_TOUCH_SIZE, fixedColors, spacing } from "~/constants/theme";
import { usePropSummary } from "~/hooks/usePropSummary";

export const PropTile = memo(function PropTile({
  prop,
  scope,
  isSelected,
  actions,
}: PropItemProps): ReactElement {
  const { t } = useTranslation();
  const { title, numberLabel, dueDate, spokenDetails, canRetry } = usePropSummary(
    prop,
    scope === "production",
  );
  const isSelecting = isSelected !== undefined;

  return (
    <View style={styles.tile}>
      <PropPressable
        prop={prop}
        isSelected={isSelected}
        actions={actions}
        title={title}
        spokenDetails={spokenDetails}
        style={styles.content}
      >
        <PropPhoto photo={prop.photos[0]} style={StyleSheet.absoluteFill} />
        {isSelected && <View style={styles.selectionFrame} />}
        {prop.isDamaged && <Pill tone="warning" label={t("props.damaged")} />}
        {prop.status === "pulled" && dueDate && <DuePill dueDate={dueDate} />}
        {prop.status !== "pulled" && scope === "production" && <StatusPill status={prop.status} />}
        <Pill
          tone="media"
          icon={prop.syncState && "cloud-upload-outline"}
          label={numberLabel ?? title}
        />
        {isSelecting && (
          <View style={styles.check}>
            <CheckMark isOverPhoto purpose="select" isChecked={isSelected} />
          </View>
        )}
      </PropPressable>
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
          title={title}
          style={styles.check}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, padding: 1 },
  content: {
    flex: 1,
    alignItems: "flex-start",
    justifyContent: "flex-end",
    gap: 2,
    overflow: "hidden",
    padding: spacing.xs,
  },
  selectionFrame: { ...StyleSheet.absoluteFill, borderWidth: 3, borderColor: fixedColors.accent },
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
