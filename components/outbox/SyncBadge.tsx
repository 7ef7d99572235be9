import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { Pill } from "~/components/common/Pill";
import { spacing } from "~/constants/theme";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { showErrorToast } from "~/hooks/useToastStore";
import type { Prop } from "~/types/entities";

interface SyncBadgeProps {
  prop: Pick<Prop, "id" | "photos" | "syncState">;
  /** Shows the retry badge without making it a button, for use inside another button. */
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

  const label = t(hasUpload ? "outbox.badge.retryUpload" : "outbox.badge.retry");
  const pill = (
    <Pill tone={prop.syncState === "failed" ? "missing" : "warning"} icon="refresh" label={label} />
  );
  if (isReadOnly) return pill;
  return (
    <Pressable
      role="button"
      aria-label={label}
      hitSlop={spacing.md}
      onPress={() => getSyncEngine().retryProp(prop.id).catch(showErrorToast)}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      {pill}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, maxWidth: "100%" },
  pressed: { opacity: 0.6 },
});
