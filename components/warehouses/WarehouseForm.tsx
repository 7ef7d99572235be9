import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "~/components/common/Card";
import { FormField } from "~/components/common/FormField";
import { ListRow } from "~/components/common/ListRow";
import { ScrollBody } from "~/components/common/ScrollBody";
import { SubmitButton } from "~/components/common/SubmitButton";
import { DeleteWarehouseSheet } from "~/components/popups/DeleteWarehouseSheet";
import { DiscardGuard } from "~/components/popups/DiscardGuard";
import { AppearanceFields } from "~/components/warehouses/AppearanceFields";
import { ReturnFields } from "~/components/warehouses/ReturnFields";
import { WarehousePreview } from "~/components/warehouses/WarehousePreview";
import { MAX_WAREHOUSE_NAME_LENGTH } from "~/constants/limits";
import { useFormSubmission } from "~/hooks/useFormSubmission";
import { useWarehouses } from "~/hooks/useOpenProduction";
import { useProductionId } from "~/hooks/useProductionId";
import { getSyncEngine } from "~/hooks/useSessionStore";
import type { Warehouse, WarehouseFields } from "~/types/entities";
import { getChangedFields } from "~/utils/changedFields";
import { validateText } from "~/utils/textValidation";
import { createDefaultFields, toSavedFields } from "~/utils/warehouseFields";

/** Edits `warehouse`, or creates one if it is undefined. */
export function WarehouseForm({ warehouse }: { warehouse: Warehouse | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const productionId = useProductionId();
  const warehouses = useWarehouses();
  const [initialFields] = useState(() =>
    warehouse ? toSavedFields(warehouse) : createDefaultFields(warehouses),
  );
  const form = useForm<WarehouseFields>({ defaultValues: initialFields });
  const [isSaved, setIsSaved] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  async function saveWarehouse(values: WarehouseFields): Promise<void> {
    const fields = toSavedFields(values);
    // Untouched fields are left out, so that a colleague's edit to them survives.
    const changes = getChangedFields(initialFields, fields);
    if (!warehouse) {
      await getSyncEngine().createWarehouse(productionId, fields);
    } else if (Object.keys(changes).length > 0) {
      await getSyncEngine().editWarehouse(productionId, warehouse.id, changes);
    }
    setIsSaved(true);
  }

  const submission = useFormSubmission(form, saveWarehouse);

  // Leaves one render after saving, when DiscardGuard no longer blocks it.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const footer = (
    <SubmitButton
      label={t("common.save")}
      submission={{ ...submission, isPending: submission.isPending || isSaved }}
    />
  );

  return (
    <ScrollBody footer={footer}>
      <WarehousePreview control={form.control} warehouseId={warehouse?.id} />
      <FormField
        control={form.control}
        name="name"
        rules={{
          validate: (name) =>
            validateText(String(name), { maxLength: MAX_WAREHOUSE_NAME_LENGTH, isRequired: true }),
        }}
        label={t("warehouses.form.name")}
        placeholder={t("warehouses.form.namePlaceholder")}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <AppearanceFields control={form.control} />
      <ReturnFields form={form} />
      {warehouse && (
        <Card>
          <ListRow
            isDestructive
            icon="delete-outline"
            title={t("warehouses.delete.action")}
            onPress={() => setIsDeleting(true)}
          />
        </Card>
      )}
      {warehouse && isDeleting && (
        <DeleteWarehouseSheet warehouse={warehouse} onClose={() => setIsDeleting(false)} />
      )}
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !isSaved && !isDeleting} />
    </ScrollBody>
  );
}
