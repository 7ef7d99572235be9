import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "~/components/common/Card";
import { DuePill } from "~/components/common/DuePill";
import { DueDateSheet } from "~/components/popups/DueDateSheet";
import { LocationSheet } from "~/components/popups/LocationSheet";
import { TagSheet } from "~/components/popups/TagSheet";
import { WarehouseSheet } from "~/components/popups/WarehouseSheet";
import { FieldRow } from "~/components/propDetail/FieldRow";
import { useActor, useDecor, useWarehouse } from "~/hooks/useOpenProduction";
import type { Prop, PropChanges } from "~/types/entities";
import { toLocalDate } from "~/utils/calendarDate";
import { formatDay } from "~/utils/dateFormat";
import { getEffectiveDueDate } from "~/utils/dueDates";

type Field = "warehouse" | "location" | "decor" | "actor" | "dueDate";

interface PropFieldsProps {
  prop: Prop;
  onEdit: (changes: PropChanges) => void;
}

export function PropFields({ prop, onEdit }: PropFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [openField, setOpenField] = useState<Field | null>(null);
  const warehouse = useWarehouse(prop.warehouseId);
  const decor = useDecor(prop.decorId);
  const actor = useActor(prop.actorId);
  const dueDate = getEffectiveDueDate(prop, warehouse);
  const closeSheet = (): void => setOpenField(null);

  return (
    <>
      <Card>
        <FieldRow
          icon="warehouse"
          label={t("propFields.warehouse.label")}
          value={warehouse?.name ?? t("common.unassigned")}
          onPress={() => setOpenField("warehouse")}
        />
        <FieldRow
          icon="map-marker-outline"
          label={t("propFields.location.label")}
          value={prop.currentLocation}
          onPress={() => setOpenField("location")}
        />
        <FieldRow
          icon="sofa-outline"
          label={t("propFields.decor.label")}
          value={decor?.name}
          onPress={() => setOpenField("decor")}
        />
        <FieldRow
          icon="drama-masks"
          label={t("propFields.actor.label")}
          value={actor?.name}
          onPress={() => setOpenField("actor")}
        />
        <FieldRow
          icon="calendar-clock-outline"
          label={t("propFields.due.label")}
          value={dueDate && formatDay(toLocalDate(dueDate))}
          badge={prop.status !== "returned" && <DuePill dueDate={dueDate} />}
          onPress={() => setOpenField("dueDate")}
        />
      </Card>
      {openField === "warehouse" && (
        <WarehouseSheet
          selectedValue={prop.warehouseId}
          onSelect={(warehouseId) => onEdit({ warehouseId })}
          onClose={closeSheet}
        />
      )}
      {openField === "location" && (
        <LocationSheet
          selectedValue={prop.currentLocation}
          onSelect={(currentLocation) => onEdit({ currentLocation })}
          onClose={closeSheet}
        />
      )}
      {openField === "decor" && (
        <TagSheet
          kind="decor"
          selectedValue={prop.decorId}
          onSelect={(decorId) => onEdit({ decorId })}
          onClose={closeSheet}
        />
      )}
      {openField === "actor" && (
        <TagSheet
          kind="actor"
          selectedValue={prop.actorId}
          onSelect={(actorId) => onEdit({ actorId })}
          onClose={closeSheet}
        />
      )}
      {openField === "dueDate" && (
        <DueDateSheet
          selectedValue={prop.dueDate}
          onSelect={(newDueDate) => onEdit({ dueDate: newDueDate })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
