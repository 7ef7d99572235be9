import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TagChips } from "~/components/capture/TagChips";
import { WarehouseCards } from "~/components/capture/WarehouseCards";
import { Section } from "~/components/common/Section";
import { Skeleton } from "~/components/common/Skeleton";
import { Text } from "~/components/common/Text";
import { TextField } from "~/components/common/TextField";
import type { DraftDetails } from "~/types/capture";
import type { ProductionView } from "~/types/sync";

interface DetailFieldsProps {
  /** Null while it is being read. */
  production: ProductionView | null;
  details: DraftDetails;
  isBatch: boolean;
  nameError: string | undefined;
  onChange: (changes: Partial<DraftDetails>) => void;
}

const SKELETON_ROWS = [
  { height: 60, columnCount: 2 },
  { height: 60, columnCount: 2 },
];

export function DetailFields({
  production,
  details,
  isBatch,
  nameError,
  onChange,
}: DetailFieldsProps): ReactElement {
  const { t } = useTranslation();
  if (!production || production.loadState === "loading") return <Skeleton rows={SKELETON_ROWS} />;

  return (
    <>
      <Section title={t("propFields.warehouse.label")}>
        {production.loadState === "unavailable" && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {t("capture.warehousesUnavailable")}
          </Text>
        )}
        <WarehouseCards
          warehouses={production.warehouses}
          selectedId={details.warehouseId}
          onSelect={(warehouseId) => onChange({ warehouseId })}
        />
      </Section>
      <TextField
        isLabelHidden
        label={t("capture.name")}
        value={details.name}
        onChangeText={(name) => onChange({ name })}
        returnKeyType="done"
        autoComplete="off"
        errorMessage={nameError}
        helpText={isBatch && details.name !== "" ? t("capture.nameHelp") : undefined}
      />
      <TagChips
        kind="decor"
        production={production}
        selectedId={details.decorId}
        onSelect={(decorId) => onChange({ decorId })}
      />
      <TagChips
        kind="actor"
        production={production}
        selectedId={details.actorId}
        onSelect={(actorId) => onChange({ actorId })}
      />
    </>
  );
}
