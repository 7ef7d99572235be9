import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useAppTheme } from "~/hooks/useAppTheme";
import { useProductionId } from "~/hooks/useProductionId";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { showToast } from "~/hooks/useToastStore";
import { getErrorCodeMessage } from "~/utils/errorMessages";

/** Polls the open production. On Android the scroll view supplies `children` and `style`. */
export function ProductionRefreshControl(
  scrollViewProps: Pick<RefreshControlProps, "children" | "style">,
): ReactElement {
  const { colors } = useAppTheme();
  const productionId = useProductionId();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshProduction(): Promise<void> {
    setIsRefreshing(true);
    const hasSucceeded = await getSyncEngine().pollProduction(productionId);
    setIsRefreshing(false);
    if (!hasSucceeded) showToast({ message: getErrorCodeMessage("unreachable") });
  }

  return (
    <RefreshControl
      {...scrollViewProps}
      refreshing={isRefreshing}
      onRefresh={refreshProduction}
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.surface}
    />
  );
}
