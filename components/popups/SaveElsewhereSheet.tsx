import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "~/components/common/ListRow";
import { Text } from "~/components/common/Text";
import { WarehouseIcon } from "~/components/common/WarehouseIcon";
import { ActionSheet } from "~/components/popups/ActionSheet";
import { Sheet } from "~/components/popups/Sheet";
import { useProductions } from "~/hooks/useProductions";
import { useProductionSnapshot } from "~/hooks/useProductionSnapshot";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { showErrorToast, showToast } from "~/hooks/useToastStore";
import type { Warehouse } from "~/types/entities";
import type { WaitingChange } from "~/types/sync";

interface SaveElsewhereSheetProps {
  /** Rejected photos. */
  changes: WaitingChange[];
  onClose: () => void;
}

/** Asks for a production, then a warehouse, and saves each photo there as a new prop. */
export function SaveElsewhereSheet({ changes, onClose }: SaveElsewhereSheetProps): ReactElement {
  const { t } = useTranslation();
  const productions = useProductions() ?? [];
  const [chosenId, setChosenId] = useState<string | null>(null);
  // The production that rejected the photos can leave the list while this sheet is open.
  const productionId = productions.find(
    ({ id }) => id === chosenId || productions.length === 1,
  )?.id;
  const production = useProductionSnapshot(productionId ?? null);

  async function savePhotos(
    targetProductionId: string,
    warehouse: Warehouse | null,
  ): Promise<void> {
    for (const { id, subject } of changes) {
      await getSyncEngine().saveRejectedPhoto(id, targetProductionId, {
        name: subject.name,
        warehouseId: warehouse?.id ?? null,
        decorId: null,
        actorId: null,
      });
    }
    const values = { count: changes.length, warehouse: warehouse?.name ?? t("common.unassigned") };
    showToast({ message: t("capture.saved.message", values) });
  }

  if (productionId === undefined) {
    return (
      <Sheet
        hasRows={productions.length > 0}
        title={t("capture.share.chooseProduction")}
        onClose={onClose}
      >
        {productions.length === 0 && (
          <Text color="onSurfaceVariant">{t("outbox.saveElsewhere.noProduction")}</Text>
        )}
        {productions.map(({ id, name }) => (
          <ListRow
            key={id}
            hasChevron
            icon="movie-open-outline"
            title={name}
            onPress={() => setChosenId(id)}
          />
        ))}
      </Sheet>
    );
  }

  const warehouses = production ? [...production.warehouses, null] : [];
  return (
    <ActionSheet
      title={t("outbox.saveElsewhere.title", {
        production: productions.find(({ id }) => id === productionId)?.name,
      })}
      actions={warehouses.map((warehouse) => ({
        title: warehouse?.name ?? t("capture.decideLater"),
        leading: <WarehouseIcon warehouse={warehouse} size={32} />,
        onPress: () => savePhotos(productionId, warehouse).catch(showErrorToast),
      }))}
      onClose={onClose}
    />
  );
}
