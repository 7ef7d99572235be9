import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CaptureFlow } from "~/components/capture/CaptureFlow";
import { DraftScreen } from "~/components/capture/DraftScreen";
import { PhotoStrip } from "~/components/capture/PhotoStrip";
import { ProductionField } from "~/components/capture/ProductionField";
import { Button } from "~/components/common/Button";
import { EmptyState } from "~/components/common/EmptyState";
import { ScrollBody } from "~/components/common/ScrollBody";
import { Skeleton } from "~/components/common/Skeleton";
import { MAX_BATCH_PHOTO_COUNT } from "~/constants/limits";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { useCaptureDraft } from "~/hooks/useCaptureDraft";
import { useProductions } from "~/hooks/useProductions";
import { useProductionSnapshot } from "~/hooks/useProductionSnapshot";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { useSyncState } from "~/hooks/useSyncState";
import type { ScreenProps } from "~/types/navigation";
import { showProduction } from "~/utils/navigation";

const SKELETON_ROWS = [{ height: 52 }, { height: 52 }];

export function ShareReceiverScreen({ navigation }: ScreenProps<"ShareReceiver">): ReactElement {
  const { t } = useTranslation();
  const [draft, actions] = useCaptureDraft(null, null);
  const productions = useProductions();
  const openProductionId = useSyncState((state) => state.openProduction?.id ?? null);
  const [chosenId, setChosenId] = useState(openProductionId);
  const productionId =
    productions?.find(({ id }) => id === chosenId || productions.length === 1)?.id ?? null;
  const production = useProductionSnapshot(productionId);

  const refresh = useAsyncAction(() => getSyncEngine().refreshProductions());
  const refreshProductions = useEffectEvent(refresh.run);
  useEffect(() => void refreshProductions(), []);

  function exitScreen(reason: "done" | "discarded"): void {
    const showsResult = reason === "done" && productionId !== null && openProductionId === null;
    if (showsResult) showProduction(productionId);
    else navigation.goBack();
  }

  if (productions?.length) {
    return (
      <CaptureFlow
        draft={draft}
        actions={actions}
        productionId={productionId}
        production={production}
        productionField={
          <ProductionField
            productions={productions}
            selectedId={productionId}
            onSelect={setChosenId}
          />
        }
        startsWithCamera={false}
        onExit={exitScreen}
      />
    );
  }

  const isUnavailable = productions === null && refresh.errorMessage !== null;
  const footer = productions ? (
    <Button label={t("capture.share.createOrJoin")} onPress={navigation.goBack} />
  ) : (
    isUnavailable && <Button label={t("common.retry")} onPress={refresh.run} />
  );

  return (
    <DraftScreen
      title={t("capture.share.title")}
      draft={draft}
      onDiscard={() => {
        void actions.discard();
        navigation.goBack();
      }}
    >
      <ScrollBody footer={footer}>
        <PhotoStrip
          photos={draft.photos.slice(0, MAX_BATCH_PHOTO_COUNT)}
          importingCount={draft.importingCount}
          onRemove={actions.removePhoto}
        />
        {productions && (
          <EmptyState
            icon="movie-open-outline"
            title={t("capture.share.noProductionTitle")}
            message={t("capture.share.noProductionMessage")}
          />
        )}
        {isUnavailable && (
          <EmptyState
            icon="cloud-off-outline"
            title={t("capture.share.unavailableTitle")}
            message={t("capture.share.unavailableMessage")}
          />
        )}
        {!productions && !isUnavailable && <Skeleton rows={SKELETON_ROWS} />}
      </ScrollBody>
    </DraftScreen>
  );
}
