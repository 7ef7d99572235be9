import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/common/Button";
import { EmptyState } from "~/components/common/EmptyState";
import { Section } from "~/components/common/Section";
import { WarehouseGrid } from "~/components/warehouses/WarehouseGrid";
import { useIsProductionEmpty, useMembership } from "~/hooks/useOpenProduction";
import { canManageProduction } from "~/utils/permissions";

/** Home's grid of warehouses, or the empty state for the user's role. */
export function WarehouseSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = canManageProduction(useMembership());
  const isEmpty = useIsProductionEmpty();

  function showForm(): void {
    navigation.navigate("WarehouseForm");
  }

  if (isEmpty) {
    const textKey = canManage ? "emptyForManager" : "emptyForMember";
    return (
      <EmptyState
        icon="warehouse"
        title={t(`warehouses.${textKey}.title`)}
        message={t(`warehouses.${textKey}.message`)}
      >
        {canManage && (
          <Button variant="secondary" icon="plus" label={t("warehouses.add")} onPress={showForm} />
        )}
      </EmptyState>
    );
  }

  return (
    <Section
      title={t("warehouses.title")}
      action={
        canManage && (
          <Button
            variant="text"
            icon="plus"
            label={t("common.add")}
            accessibilityLabel={t("warehouses.add")}
            onPress={showForm}
          />
        )
      }
    >
      <WarehouseGrid />
    </Section>
  );
}
