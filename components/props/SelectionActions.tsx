import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "~/components/popups/ActionSheet";
import { BulkFieldSheet, type BulkField } from "~/components/popups/BulkFieldSheet";
import { DeletePropsSheet } from "~/components/popups/DeletePropsSheet";
import { SelectionBar, type SelectionBarButton } from "~/components/props/SelectionBar";
import { usePropEditor } from "~/hooks/usePropEditor";
import type { PropSelection } from "~/hooks/usePropSelection";
import { useScreenBackHandler } from "~/hooks/useScreenBackHandler";
import type { Prop, PropChanges, PropStatus } from "~/types/entities";
import { canChangeStatus } from "~/utils/statusTransitions";

/** Everything that can be done with the selected props. */
export function SelectionActions({
  selection: { selectedProps, exitSelectMode },
}: {
  selection: PropSelection;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editProps = usePropEditor();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [editedField, setEditedField] = useState<BulkField | null>(null);
  // A snapshot, so that the deletion covers exactly the props that the confirmation names.
  const [propsToDelete, setPropsToDelete] = useState<Prop[] | null>(null);
  const propIds = selectedProps.map((prop) => prop.id);
  useScreenBackHandler(exitSelectMode);

  function editSelection(changes: PropChanges): void {
    void editProps(propIds, changes);
    exitSelectMode();
  }

  function canSetStatus(status: PropStatus): boolean {
    return selectedProps.some((prop) => canChangeStatus(prop.status, status));
  }

  const areAllReturned = selectedProps.length > 0 && !canSetStatus("returned");
  const statusButton: SelectionBarButton = areAllReturned
    ? {
        icon: "restore",
        label: t("props.selection.pullAgain"),
        onPress: () => editSelection({ status: "pulled" }),
      }
    : {
        icon: "check-circle-outline",
        label: t("props.selection.return"),
        accessibilityLabel: t("props.selection.returnSelected"),
        onPress: () => editSelection({ status: "returned" }),
      };

  return (
    <>
      <SelectionBar
        isDisabled={selectedProps.length === 0}
        buttons={[
          statusButton,
          {
            icon: "map-marker-outline",
            label: t("props.selection.move"),
            accessibilityLabel: t("props.selection.moveSelected"),
            onPress: () => setEditedField("currentLocation"),
          },
          {
            icon: "delete-outline",
            label: t("common.delete"),
            accessibilityLabel: t("props.selection.deleteSelected"),
            isDestructive: true,
            onPress: () => setPropsToDelete(selectedProps),
          },
          {
            icon: "dots-horizontal",
            label: t("props.selection.more"),
            accessibilityLabel: t("props.selection.moreActions"),
            onPress: () => setIsMenuOpen(true),
          },
        ]}
      />
      {isMenuOpen && (
        <ActionSheet
          title={t("common.propCount", { count: selectedProps.length })}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            canSetStatus("missing") && {
              icon: "help-circle-outline",
              title: t("props.markMissing"),
              onPress: () => editSelection({ status: "missing" }),
            },
            canSetStatus("pulled") &&
              !areAllReturned && {
                icon: "restore",
                title: t("props.selection.pullAgain"),
                onPress: () => editSelection({ status: "pulled" }),
              },
            {
              icon: "warehouse",
              title: t("propFields.warehouse.title"),
              onPress: () => setEditedField("warehouseId"),
            },
            {
              icon: "sofa-outline",
              title: t("props.selection.setDecor"),
              onPress: () => setEditedField("decorId"),
            },
            {
              icon: "drama-masks",
              title: t("props.selection.setActor"),
              onPress: () => setEditedField("actorId"),
            },
            {
              icon: "calendar-clock-outline",
              title: t("props.selection.setDueDate"),
              onPress: () => setEditedField("dueDate"),
            },
            {
              icon: "file-document-outline",
              title: t("props.selection.createDocument"),
              onPress: () => navigation.navigate("NewDocument", { propIds }),
            },
          ]}
        />
      )}
      {editedField && (
        <BulkFieldSheet
          field={editedField}
          props={selectedProps}
          onEdit={editSelection}
          onClose={() => setEditedField(null)}
        />
      )}
      {propsToDelete && (
        <DeletePropsSheet
          props={propsToDelete}
          onDeleted={exitSelectMode}
          onClose={() => setPropsToDelete(null)}
        />
      )}
    </>
  );
}
