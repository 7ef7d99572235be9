import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BottomBar } from "~/components/common/BottomBar";
import { Button } from "~/components/common/Button";
import { IconButton } from "~/components/common/IconButton";
import { Screen } from "~/components/common/Screen";
import { SyncBanner } from "~/components/outbox/SyncBanner";
import { CreateProductionSheet } from "~/components/popups/CreateProductionSheet";
import { ProductionList } from "~/components/productions/ProductionList";
import { showInvite } from "~/hooks/useInviteStore";
import { useLastOpenedProductionId } from "~/hooks/useProductionSummaryStore";
import { useSyncEngine } from "~/hooks/useSyncState";
import type { ScreenProps } from "~/types/navigation";

export function ProductionsScreen({ navigation }: ScreenProps<"Productions">): ReactElement {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const engine = useSyncEngine();
  const lastOpenedId = useLastOpenedProductionId();

  useEffect(() => {
    if (lastOpenedId) void engine?.preloadProduction(lastOpenedId);
  }, [engine, lastOpenedId]);

  function openProduction(productionId: string): void {
    navigation.navigate("Production", { productionId });
  }

  return (
    <Screen
      title={t("productions.title")}
      leading="none"
      actions={
        <IconButton
          background="accent"
          icon="account-circle-outline"
          label={t("account.profile.title")}
          onPress={() => navigation.navigate("Profile")}
        />
      }
    >
      <SyncBanner />
      <ProductionList onProductionPress={openProduction} />
      <BottomBar>
        <Button label={t("productions.create.title")} onPress={() => setIsCreating(true)} />
        <Button
          variant="secondary"
          label={t("productions.join.title")}
          onPress={() => showInvite("")}
        />
      </BottomBar>
      {isCreating && (
        <CreateProductionSheet onCreated={openProduction} onClose={() => setIsCreating(false)} />
      )}
    </Screen>
  );
}
