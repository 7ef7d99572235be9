import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "~/components/common/IconButton";
import { setPreferences, usePreferencesStore } from "~/hooks/usePreferencesStore";

/** The app bar's layout toggle and menu button. */
export function PropListActions({ onOpenMenu }: { onOpenMenu: () => void }): ReactElement {
  const { t } = useTranslation();
  const isGrid = usePreferencesStore((state) => state.propLayout === "grid");

  return (
    <>
      <IconButton
        background="accent"
        icon={isGrid ? "view-list-outline" : "view-grid-outline"}
        label={t(isGrid ? "props.showList" : "props.showGrid")}
        onPress={() => setPreferences({ propLayout: isGrid ? "list" : "grid" })}
      />
      <IconButton
        background="accent"
        icon="dots-vertical"
        label={t("common.moreOptions")}
        onPress={onOpenMenu}
      />
    </>
  );
}
