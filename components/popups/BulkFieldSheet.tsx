import type { ReactElement } from "react";

import { DueDateSheet } from "~/components/popups/DueDateSheet";
import { LocationSheet } from "~/components/popups/LocationSheet";
import type { SelectionProps } from "~/components/popups/OptionSheet";
import { TagSheet } from "~/components/popups/TagSheet";
import { WarehouseSheet } from "~/components/popups/WarehouseSheet";
import { useWarehouses } from "~/hooks/useOpenProduction";
import type { Prop, PropChanges } from "~/types/entities";
import { getEffectiveDueDate } from "~/utils/dueDates";

export type BulkField = "currentLocation" | "warehouseId" | "decorId" | "actorId" | "dueDate";

interface BulkFieldSheetProps {
  field: BulkField;
  props: readonly Prop[];
  onEdit: (changes: PropChanges) => void;
  onClose: () => void;
}

function findCommonValue<Value>(values: readonly Value[]): Value | undefined {
  return values.every((value) => value === values[0]) ? values[0] : undefined;
}

/** Picks one value of `field` for all `props`, marking the current one if they share it. */
export function BulkFieldSheet({
  field,
  props,
  onEdit,
  onClose,
}: BulkFieldSheetProps): ReactElement {
  const warehouses = useWarehouses();

  function getDueDate(prop: Prop): string | null {
    return getEffectiveDueDate(
      prop,
      warehouses.find(({ id }) => id === prop.warehouseId),
    );
  }

  function bindField<Field extends BulkField>(name: Field): SelectionProps<Prop[Field]> {
    return {
      selectedValue: findCommonValue(props.map((prop) => prop[name])),
      onSelect: (value) => onEdit({ [name]: value }),
      onClose,
    };
  }

  switch (field) {
    case "currentLocation":
      return <LocationSheet {...bindField(field)} />;
    case "warehouseId":
      return <WarehouseSheet {...bindField(field)} />;
    case "decorId":
      return <TagSheet kind="decor" {...bindField(field)} />;
    case "actorId":
      return <TagSheet kind="actor" {...bindField(field)} />;
    case "dueDate":
      return (
        <DueDateSheet
          {...bindField(field)}
          effectiveDate={findCommonValue(props.map(getDueDate))}
        />
      );
  }
}
