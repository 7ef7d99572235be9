import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "~/components/common/ListRow";
import { Text } from "~/components/common/Text";
import { Sheet } from "~/components/popups/Sheet";
import { SheetInset } from "~/components/popups/SheetInset";
import { useProductions } from "~/hooks/useProductions";
import { showProduction } from "~/utils/navigation";

interface SoleAdminSheetProps {
  productionNames: readonly string[];
  onClose: () => void;
}

/** Lists the productions that block an account deletion, each leading to its settings. */
export function SoleAdminSheet({ productionNames, onClose }: SoleAdminSheetProps): ReactElement {
  const { t } = useTranslation();
  const productions = useProductions();

  return (
    <Sheet hasRows title={t("account.deletion.soleAdminTitle")} onClose={onClose}>
      <SheetInset>
        <Text color="onSurfaceVariant">
          {t("account.deletion.soleAdminMessage", { count: productionNames.length })}
        </Text>
      </SheetInset>
      {productionNames.map((name, index) => {
        const production = productions?.find(
          (candidate) => candidate.name === name && candidate.role === "admin",
        );
        return (
          <ListRow
            key={index}
            icon="movie-open-outline"
            title={name}
            hasChevron={production !== undefined}
            onPress={
              production && (() => showProduction(production.id, { name: "ProductionSettings" }))
            }
          />
        );
      })}
    </Sheet>
  );
}
