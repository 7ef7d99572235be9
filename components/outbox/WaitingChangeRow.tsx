import { setStringAsync } from "expo-clipboard";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/common/Button";
import { Icon } from "~/components/common/Icon";
import { IconButton } from "~/components/common/IconButton";
import { Pill, type PillTone } from "~/components/common/Pill";
import { ProgressBar } from "~/components/common/ProgressBar";
import { PropPhoto } from "~/components/common/PropPhoto";
import { Text } from "~/components/common/Text";
import { TAG_ICONS } from "~/constants/tags";
import { radius, spacing } from "~/constants/theme";
import { createThemedStyles } from "~/hooks/createThemedStyles";
import { useAppTheme } from "~/hooks/useAppTheme";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { showErrorToast, showToast } from "~/hooks/useToastStore";
import { useChangeTitle, useUploadProgress } from "~/hooks/useWaitingChanges";
import type { IconName } from "~/types/icons";
import type { ChangeKind, WaitingChange } from "~/types/sync";
import { getChangeSummary, getFailureReason } from "~/utils/changeText";
import { formatDayAndTime } from "~/utils/dateFormat";
import { canSaveElsewhere } from "~/utils/rejectedPhotos";

interface WaitingChangeRowProps {
  change: WaitingChange;
  /** Given when the list spans several productions. */
  productionName?: string;
  onDiscard: (change: WaitingChange) => void;
  onSaveElsewhere: (changes: WaitingChange[]) => void;
}

const THUMBNAIL_SIZE = 72;

const KIND_ICONS: Record<ChangeKind, IconName> = {
  capture: "camera-outline",
  addPhoto: "camera-plus-outline",
  editProps: "pencil-outline",
  deleteProps: "delete-outline",
  createWarehouse: "warehouse",
  editWarehouse: "warehouse",
  createActor: TAG_ICONS.actor,
  createDecor: TAG_ICONS.decor,
};

const STATE_TONES = {
  queued: "neutral",
  retrying: "warning",
  uploading: "pulled",
  failed: "missing",
  rejected: "missing",
} satisfies Record<string, PillTone>;

export const WaitingChangeRow = memo(function WaitingChangeRow({
  change,
  productionName,
  onDiscard,
  onSaveElsewhere,
}: WaitingChangeRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const progress = useUploadProgress(change.id);

  const title = useChangeTitle(change);
  const state = change.state === "queued" && change.attemptCount > 0 ? "retrying" : change.state;
  const hasFile = change.errorCode !== "file_missing";
  const canRetry = hasFile && (state === "retrying" || state === "failed");
  const showsReason = state !== "queued" && state !== "uploading";
  const rejectedNote = state === "rejected" ? change.changes?.note : undefined;

  async function copyNote(note: string): Promise<void> {
    await setStringAsync(note);
    showToast({ message: t("propDetail.note.copied") });
  }

  return (
    <View style={styles.row}>
      {change.photo ? (
        <PropPhoto photo={change.photo} style={styles.thumbnail} />
      ) : (
        <View style={[styles.thumbnail, styles.iconTile]}>
          <Icon name={KIND_ICONS[change.kind]} size={28} color={colors.onSurfaceVariant} />
        </View>
      )}
      <View style={styles.body}>
        <View style={styles.header}>
          <View style={styles.texts}>
            <Text variant="titleMedium" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={2}>
              {[getChangeSummary(change), productionName].filter(Boolean).join(" · ")}
            </Text>
            <View style={styles.status}>
              <Pill tone={STATE_TONES[state]} label={t(`outbox.state.${state}`)} />
              {state === "uploading" && change.photo ? (
                <View style={styles.progress}>
                  <ProgressBar label={title} progress={progress ?? 0} color={colors.pulled} />
                </View>
              ) : (
                <Text variant="bodySmall" color="onSurfaceVariant">
                  {formatDayAndTime(new Date(change.createdAt))}
                </Text>
              )}
            </View>
          </View>
          <IconButton
            icon="delete-outline"
            label={t("outbox.discardNamed", { title })}
            onPress={() => onDiscard(change)}
          />
        </View>
        {showsReason && change.errorCode !== null && (
          <Text variant="bodySmall" color="error" style={styles.detail}>
            {getFailureReason(change.errorCode)}
          </Text>
        )}
        {rejectedNote && (
          <>
            <Text selectable style={styles.detail}>
              {rejectedNote}
            </Text>
            <Button
              variant="text"
              icon="content-copy"
              label={t("propDetail.note.copy")}
              onPress={() => copyNote(rejectedNote)}
              style={styles.action}
            />
          </>
        )}
        {canRetry && (
          <Button
            variant="text"
            icon="refresh"
            label={t("outbox.retry")}
            accessibilityLabel={t("outbox.retryNamed", { title })}
            onPress={() => getSyncEngine().retryChange(change.id).catch(showErrorToast)}
            style={styles.action}
          />
        )}
        {canSaveElsewhere(change) && (
          <Button
            variant="text"
            icon="folder-move-outline"
            label={t("outbox.saveElsewhere.action")}
            accessibilityLabel={t("outbox.saveElsewhere.actionNamed", { title })}
            onPress={() => onSaveElsewhere([change])}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.control },
  iconTile: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.surfaceVariant,
  },
  body: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center" },
  texts: { flex: 1, gap: 2 },
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
  progress: { flexGrow: 1, minWidth: 48 },
  detail: { marginTop: spacing.sm, paddingRight: spacing.md },
  // Aligns the label with the text above while keeping the full touch area.
  action: { alignSelf: "flex-start", marginLeft: -spacing.md, marginBottom: -spacing.sm },
}));
