import { useCallback } from "react";

import { useProductionId } from "~/hooks/useProductionId";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { showErrorToast, showToast } from "~/hooks/useToastStore";
import type { PropChanges } from "~/types/entities";
import { playHaptic } from "~/utils/haptics";
import { i18n } from "~/utils/i18n";
import { getPropTitle } from "~/utils/propTitle";
import { truncateName } from "~/utils/truncateName";

export type EditProps = (propIds: string[], changes: PropChanges) => Promise<void>;

function getEditMessage(propIds: string[], changes: PropChanges, editedCount: number): string {
  const editKind = changes.status ?? (changes.currentLocation ? "moved" : "updated");
  const values = { location: changes.currentLocation };
  const [firstPropId = ""] = propIds;
  const prop = getSyncEngine().store.getState().openProduction?.propsById.get(firstPropId);

  return prop && propIds.length === 1
    ? i18n.t(`propFields.editedProp.${editKind}`, {
        ...values,
        title: truncateName(getPropTitle(prop)),
      })
    : i18n.t(`propFields.editedProps.${editKind}`, { ...values, count: editedCount });
}

/** Returns a function that queues an edit and confirms it with Undo. It never rejects. */
export function usePropEditor(): EditProps {
  const productionId = useProductionId();

  return useCallback(
    async (propIds, changes) => {
      try {
        const { editedCount, undo } = await getSyncEngine().editProps(
          productionId,
          propIds,
          changes,
        );
        if (editedCount === 0) {
          if (propIds.length > 1) showToast({ message: i18n.t("propFields.nothingEdited") });
          return;
        }
        playHaptic(changes.status === "missing" ? "warning" : "success");
        showToast({
          message: getEditMessage(propIds, changes, editedCount),
          action: {
            label: i18n.t("common.undo"),
            onPress: () => void undo().catch(showErrorToast),
          },
        });
      } catch (error) {
        showErrorToast(error);
      }
    },
    [productionId],
  );
}
