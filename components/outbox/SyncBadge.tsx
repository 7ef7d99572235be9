import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { Pill } from "~/components/common/Pill";
import { getFailureTone } from "~/components/outbox/failureTone";
import { spacing } from "~/constants/theme";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { showErrorToast } from "~/hooks/useToastStore";
import type { Prop } from "~/types/entities";

interface SyncBadgeProps {
  prop: Pick<Prop, "id" | "photos" | "syncState">;
  /** Shows a failure without the retry action, for a row that has a `RetryButton` beside it. */
  isReadOnly?: boolean;
}

/** Marks a prop whose changes are still on the phone. After a failure, a tap retries them. */
export function SyncBadge({ prop, isReadOnly = false }: SyncBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  if (!prop.syncState) return null;

  const hasUpload = prop.photos.some((photo) => photo.localFileName !== undefined);
  if (prop.syncState === "waiting") {
    return <Pill label={t(hasUpload ? "outbox.badge.waitingUpload" : "outbox.badge.waiting")} />;
  }

  const tone = getFailureTone(prop.syncState);
  if (isReadOnly) return <Pill tone={tone} label={t("outbox.badge.notSent")} />;

  const label = t(hasUpload ? "outbox.badge.retryUpload" : "outbox.badge.retry");
  return (
    <Pressable
      role="button"
      aria-label={label}
      hitSlop={spacing.md}
      onPress={() => getSyncEngine().retryProp(prop.id).catch(showErrorToast)}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Pill tone={tone} icon="refresh" label={label} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, maxWidth: "100%" },
  pressed: { opacity: 0.6 },
});
