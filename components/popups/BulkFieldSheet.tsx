import type { ReactElement } from "react";

import { DueDateSheet } from "~/components/popups/DueDateSheet";
import { LocationSheet } from "~/components/popups/LocationSheet";
import type { SelectionProps } from "~/components/popups/OptionSheet";
import { TagSheet } from "~/components/popups/TagSheet";
import { WarehouseSheet } from "~/components/popups/WarehouseSheet";
import type { Prop, PropChanges } from "~/types/entities";

export type BulkField = "currentLocation" | "warehouseId" | "decorId" | "actorId" | "dueDate";

interface BulkFieldSheetProps {
  field: BulkField;
  props: readonly Prop[];
  onEdit: (changes: PropChanges) => void;
  onClose: () => void;
}

/** Picks one value of `field` for all `props`, marking the current one if they share it. */
export function BulkFieldSheet({
  field,
  props,
  onEdit,
  onClose,
}: BulkFieldSheetProps): ReactElement {
  function bindField<Field extends BulkField>(name: Field): SelectionProps<Prop[Field]> {
    const firstValue = props[0]?.[name];
    return {
      selectedValue: props.every((prop) => prop[name] === firstValue) ? firstValue : undefined,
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
      return <DueDateSheet {...bindField(field)} />;
  }
}
