import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/common/Button";
import { EmptyState } from "~/components/common/EmptyState";
import { Screen } from "~/components/common/Screen";
import { ScrollBody } from "~/components/common/ScrollBody";
import { ProductionContent } from "~/components/warehouses/ProductionContent";

/** Replaces a screen whose warehouse is not in the production. */
export function DeletedWarehouseNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function showHome(): void {
    navigation.dispatch(StackActions.popTo("Home"));
  }

  return (
    <Screen title={t("propFields.warehouse.label")} onLeadingPress={showHome}>
      <ProductionContent skeletonRows={[{ height: 88 }, { height: 88 }]}>
        <ScrollBody footer={<Button label={t("warehouses.deleted.action")} onPress={showHome} />}>
          <EmptyState
            icon="delete-empty-outline"
            title={t("warehouses.deleted.title")}
            message={t("warehouses.deleted.message")}
          />
        </ScrollBody>
      </ProductionContent>
    </Screen>
  );
}
