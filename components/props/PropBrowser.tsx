import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/common/Screen";
import { SyncBanner } from "~/components/outbox/SyncBanner";
import { ActionSheet, type SheetAction } from "~/components/popups/ActionSheet";
import { PropList, type PropListProps } from "~/components/props/PropList";
import { PropListActions } from "~/components/props/PropListActions";
import { SelectAllButton } from "~/components/props/SelectAllButton";
import { SelectionActions } from "~/components/props/SelectionActions";
import { ProductionContent } from "~/components/warehouses/ProductionContent";
import { usePreferencesStore, type PropLayout } from "~/hooks/usePreferencesStore";

interface PropBrowserProps extends Omit<PropListProps, "isGrid"> {
  title: string;
  subtitle: string | undefined;
  /** Listed after "Select props". */
  menuActions: readonly (SheetAction | false)[];
  mainButton?: ReactNode;
  /** The tabs or search controls above the list. */
  children: ReactNode;
}

const SKELETON_ROWS = [{ height: 44 }, ...Array.from({ length: 5 }, () => ({ height: 88 }))];

/** The frame of the Warehouse and Search screens: a list of props with its select mode. */
export function PropBrowser({
  title,
  subtitle,
  menuActions,
  mainButton,
  children,
  ...listProps
}: PropBrowserProps): ReactElement {
  const { t } = useTranslation();
  const preferredLayout = usePreferencesStore((state) => state.propLayout);
  // Mounting a screenful of items would delay the screen's transition and the layout button.
  const layout = useDeferredValue<PropLayout | null>(preferredLayout, null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const listActions = useMemo(() => <PropListActions onOpenMenu={() => setIsMenuOpen(true)} />, []);
  const { props, selection } = listProps;
  const isSelecting = selection.selectedIds !== null;

  const appBarProps = isSelecting
    ? {
        title: t("props.selection.count", { count: selection.selectedProps.length }),
        leading: "close" as const,
        onLeadingPress: selection.exitSelectMode,
        actions: <SelectAllButton props={props} selection={selection} />,
      }
    : { title, subtitle, actions: listActions };

  return (
    <Screen {...appBarProps}>
      <SyncBanner />
      <ProductionContent isFullWidth skeletonRows={SKELETON_ROWS}>
        {children}
        {layout && <PropList {...listProps} isGrid={layout === "grid"} />}
        {isSelecting ? <SelectionActions selection={selection} /> : mainButton}
      </ProductionContent>
      {isMenuOpen && (
        <ActionSheet
          title={title}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            props.length > 0 && {
              icon: "checkbox-multiple-marked-outline",
              title: t("props.selection.start"),
              onPress: selection.clearSelection,
            },
            ...menuActions,
          ]}
        />
      )}
    </Screen>
  );
}
