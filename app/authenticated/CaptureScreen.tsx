import { useEffectEvent, useLayoutEffect, type ReactElement } from "react";

import { CaptureFlow } from "~/components/capture/CaptureFlow";
import { useCaptureDraft } from "~/hooks/useCaptureDraft";
import { countDraftPhotos } from "~/hooks/useDraftStore";
import { useProductionId } from "~/hooks/useProductionId";
import { useSyncState } from "~/hooks/useSyncState";
import type { ScreenProps } from "~/types/navigation";

export function CaptureScreen({ navigation, route }: ScreenProps<"Capture">): ReactElement {
  const productionId = useProductionId();
  const production = useSyncState((state) => state.openProduction);
  const [draft, actions] = useCaptureDraft(productionId, null);
  const isEmpty = countDraftPhotos(draft) === 0;

  const startNewDraft = useEffectEvent(() => {
    if (!isEmpty) return;
    void actions.discard();
    actions.setDetails({ warehouseId: route.params?.warehouseId });
  });
  useLayoutEffect(() => startNewDraft(), []);

  return (
    <CaptureFlow
      draft={draft}
      actions={actions}
      productionId={productionId}
      production={production}
      startsWithCamera={isEmpty}
      onExit={() => navigation.goBack()}
    />
  );
}
