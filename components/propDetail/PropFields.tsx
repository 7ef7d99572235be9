import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "~/components/common/Card";
import { DuePill } from "~/components/common/DuePill";
import { BulkFieldSheet, type BulkField } from "~/components/popups/BulkFieldSheet";
import { FieldRow } from "~/components/propDetail/FieldRow";
import { useActor, useDecor, useWarehouse } from "~/hooks/useOpenProduction";
import type { Prop, PropChanges } from "~/types/entities";
import { toLocalDate } from "~/utils/calendarDate";
import { formatDay } from "~/utils/dateFormat";
import { getEffectiveDueDate } from "~/utils/dueDates";

interface PropFieldsProps {
  prop: Prop;
  onEdit: (changes: PropChanges) => void;
}

export function PropFields({ prop, onEdit }: PropFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [openField, setOpenField] = useState<BulkField | null>(null);
  const warehouse = useWarehouse(prop.warehouseId);
  const decor = useDecor(prop.decorId);
  const actor = useActor(prop.actorId);
  const dueDate = getEffectiveDueDate(prop, warehouse);

  return (
    <>
      <Card>
        <FieldRow
          icon="warehouse"
          label={t("propFields.warehouse.label")}
          value={warehouse?.name ?? t("common.unassigned")}
          onPress={() => setOpenField("warehouseId")}
        />
        <FieldRow
          icon="map-marker-outline"
          label={t("propFields.location.label")}
          value={prop.currentLocation}
          onPress={() => setOpenField("currentLocation")}
        />
        <FieldRow
          icon="sofa-outline"
          label={t("propFields.decor.label")}
          value={decor?.name}
          onPress={() => setOpenField("decorId")}
        />
        <FieldRow
          icon="drama-masks"
          label={t("propFields.actor.label")}
          value={actor?.name}
          onPress={() => setOpenField("actorId")}
        />
        <FieldRow
          icon="calendar-clock-outline"
          label={t("propFields.due.label")}
          value={dueDate && formatDay(toLocalDate(dueDate))}
          badge={prop.status !== "returned" && <DuePill dueDate={dueDate} />}
          onPress={() => setOpenField("dueDate")}
        />
      </Card>
      {openField && (
        <BulkFieldSheet
          field={openField}
          props={[prop]}
          onEdit={onEdit}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}
