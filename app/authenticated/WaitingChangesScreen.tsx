import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BottomBar } from "~/components/common/BottomBar";
import { Button } from "~/components/common/Button";
import { EmptyState } from "~/components/common/EmptyState";
import { Notice } from "~/components/common/Notice";
import { Screen } from "~/components/common/Screen";
import { ScrollBody } from "~/components/common/ScrollBody";
import { KeepAwake } from "~/components/outbox/KeepAwake";
import { WaitingChangeRow } from "~/components/outbox/WaitingChangeRow";
import { DiscardChangeSheet } from "~/components/popups/DiscardChangeSheet";
import { SaveElsewhereSheet } from "~/components/popups/SaveElsewhereSheet";
import { MAX_CONTENT_WIDTH, spacing } from "~/constants/theme";
import { useProductions } from "~/hooks/useProductions";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { showErrorToast } from "~/hooks/useToastStore";
import { useIsOnline, useWaitingChanges } from "~/hooks/useWaitingChanges";
import type { WaitingChange } from "~/types/sync";
import { canSaveElsewhere } from "~/utils/rejectedPhotos";

const HELP_ICONS = {
  failed: "cellphone-check",
  uploading: "cloud-upload-outline",
  offline: "cloud-off-outline",
} as const;

function needsDecision({ state }: WaitingChange): boolean {
  return state === "failed" || state === "rejected";
}

export function WaitingChangesScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const changes = useWaitingChanges();
  const productions = useProductions();
  const isOnline = useIsOnline();
  const [changeToDiscard, setChangeToDiscard] = useState<WaitingChange | null>(null);
  const [changesToSave, setChangesToSave] = useState<WaitingChange[] | null>(null);

  if (changes.length === 0) {
    return (
      <Screen title={t("outbox.title")}>
        <ScrollBody>
          <EmptyState
            icon="cloud-check-outline"
            title={t("outbox.empty.title")}
            message={t("outbox.empty.message")}
          />
        </ScrollBody>
      </Screen>
    );
  }

  const activeChanges = changes.filter((change) => !needsDecision(change));
  const isUploading = isOnline && activeChanges.length > 0;
  const canRetry = changes.some(({ state }) => state !== "rejected");
  const savablePhotos = changes.filter(canSaveElsewhere);
  const hasFooter = canRetry || savablePhotos.length > 1;
  const spansProductions = new Set(changes.map((change) => change.productionId)).size > 1;
  const help = activeChanges.length === 0 ? "failed" : isOnline ? "uploading" : "offline";

  return (
    <Screen title={t("outbox.title")} subtitle={t("outbox.changeCount", { count: changes.length })}>
      {isUploading && <KeepAwake />}
      <FlashList
        style={styles.list}
        data={[...changes.filter(needsDecision), ...activeChanges]}
        keyExtractor={(change) => change.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: hasFooter ? 0 : insets.bottom }}
        ListHeaderComponent={
          <View style={styles.help}>
            <Notice icon={HELP_ICONS[help]} message={t(`outbox.${help}Help`)} />
          </View>
        }
        renderItem={({ item: change }) => (
          <WaitingChangeRow
            change={change}
            productionName={
              productions?.find(({ id }) => spansProductions && id === change.productionId)?.name
            }
            onDiscard={setChangeToDiscard}
            onSaveElsewhere={setChangesToSave}
          />
        )}
      />
      {hasFooter && (
        <BottomBar>
          {canRetry && (
            <Button
              icon="refresh"
              label={t("outbox.retryAll")}
              onPress={() => getSyncEngine().retryAllChanges().catch(showErrorToast)}
            />
          )}
          {savablePhotos.length > 1 && (
            <Button
              variant={canRetry ? "secondary" : "primary"}
              label={t("outbox.saveElsewhere.all", { total: savablePhotos.length })}
              onPress={() => setChangesToSave(savablePhotos)}
            />
          )}
        </BottomBar>
      )}
      {changeToDiscard && changes.some(({ id }) => id === changeToDiscard.id) && (
        <DiscardChangeSheet change={changeToDiscard} onClose={() => setChangeToDiscard(null)} />
      )}
      {changesToSave && (
        <SaveElsewhereSheet changes={changesToSave} onClose={() => setChangesToSave(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  help: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
