import { useNavigation } from "@react-navigation/native";
import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import {
  memo,
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { DeferredItem } from "~/components/props/DeferredItem";
import { PropRow } from "~/components/props/PropRow";
import { PropTile } from "~/components/props/PropTile";
import { QueryKeyContext, SlidingCell } from "~/components/props/SlidingCell";
import type { PropItemActions, PropItemProps } from "~/components/props/types";
import { ProductionRefreshControl } from "~/components/warehouses/ProductionRefreshControl";
import { useBottomClearance } from "~/hooks/useBottomClearance";
import { usePropEditor } from "~/hooks/usePropEditor";
import type { PropSelection } from "~/hooks/usePropSelection";
import { usePropSummaries } from "~/hooks/usePropSummaries";
import type { Prop } from "~/types/entities";
import { getTileColumnCount } from "~/utils/tileColumns";

export interface PropListProps extends Pick<PropItemProps, "scope"> {
  props: readonly Prop[];
  /** Identifies the tab or query that produced `props`. A new key scrolls to the top. */
  queryKey: string;
  selection: PropSelection;
  emptyState: ReactElement;
  isGrid: boolean;
}

const MIN_ROW_HEIGHT = 100;
const DRAW_DISTANCE = 150;
// Anchoring the first visible row would hide a prop that a capture or Undo adds at the top.
const NO_SCROLL_ANCHOR = { disabled: true };
// By default the first screenful renders two rows at a time, with a layout pass after each pair.
const FIRST_RENDER_PROPS = { initialDrawBatchSize: 12 };

function getPropId(prop: Prop): string {
  return prop.id;
}

/** A recycling list or photo grid. */
export const PropList = memo(function PropList({
  props,
  scope,
  queryKey,
  selection: { selectedIds, toggleProp },
  emptyState,
  isGrid,
}: PropListProps): ReactElement {
  const navigation = useNavigation();
  const editProps = usePropEditor();
  const getSummary = usePropSummaries(scope === "production");
  const bottomClearance = useBottomClearance();
  const { width, height, fontScale } = useWindowDimensions();
  const listRef = useRef<FlashListRef<Prop>>(null);
  const [swipedPropId, setSwipedPropId] = useState<string | null>(null);
  const [listHeight, setListHeight] = useState(height);

  const columnCount = isGrid ? getTileColumnCount(width, fontScale) : 1;
  const itemHeight = isGrid ? width / columnCount : MIN_ROW_HEIGHT;
  // After a tab switch or a typed character, the items past the screen follow the visible ones.
  const isNewQuery = useDeferredValue(queryKey) !== queryKey;
  const urgentItemCount = isNewQuery ? Math.ceil(listHeight / itemHeight) * columnCount : Infinity;

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    return () => setSwipedPropId(null);
  }, [queryKey, isGrid]);

  const actions = useMemo(
    (): PropItemActions => ({
      openProp: (propId) => {
        setSwipedPropId(null);
        navigation.navigate("PropDetail", { propId });
      },
      toggleSelection: (propId) => {
        setSwipedPropId(null);
        toggleProp(propId);
      },
      changeStatus: (propId, status) => {
        setSwipedPropId(null);
        void editProps([propId], { status });
      },
      setSwipedPropId,
    }),
    [editProps, navigation, toggleProp],
  );

  const renderItem = useCallback<ListRenderItem<Prop>>(
    ({ item: prop, index }) => {
      const itemProps = { prop, scope, actions, getSummary, isSelected: selectedIds?.has(prop.id) };
      return (
        <DeferredItem isDeferred={index >= urgentItemCount}>
          {isGrid ? (
            <PropTile {...itemProps} />
          ) : (
            <PropRow {...itemProps} isSwiped={prop.id === swipedPropId} />
          )}
        </DeferredItem>
      );
    },
    [actions, getSummary, isGrid, scope, selectedIds, swipedPropId, urgentItemCount],
  );

  return (
    <QueryKeyContext value={queryKey}>
      <FlashList
        key={isGrid ? "grid" : "list"}
        ref={listRef}
        data={props}
        keyExtractor={getPropId}
        renderItem={renderItem}
        drawDistance={DRAW_DISTANCE}
        overrideProps={FIRST_RENDER_PROPS}
        numColumns={columnCount}
        CellRendererComponent={isGrid ? undefined : SlidingCell}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        ListEmptyComponent={emptyState}
        refreshControl={<ProductionRefreshControl />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
        onScroll={() => setSwipedPropId(null)}
        contentContainerStyle={[
          props.length === 0 && styles.emptyContent,
          { paddingBottom: bottomClearance },
        ]}
      />
    </QueryKeyContext>
  );
});

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
});
