import { useCallback, useMemo, useState } from "react";

import type { Prop } from "~/types/entities";
import { playHaptic } from "~/utils/haptics";

export interface PropSelection {
  /** Null outside select mode. */
  selectedIds: ReadonlySet<string> | null;
  selectedProps: Prop[];
  /** Enters select mode if necessary. */
  toggleProp: (propId: string) => void;
  selectProps: (props: readonly Prop[]) => void;
  /** Enters select mode, or stays in it, with nothing selected. */
  clearSelection: () => void;
  exitSelectMode: () => void;
}

/** Holds select mode. A prop that leaves `selectableProps` also leaves `selectedProps`. */
export function usePropSelection(selectableProps: readonly Prop[]): PropSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const selectedProps = useMemo(
    () => (selectedIds ? selectableProps.filter((prop) => selectedIds.has(prop.id)) : []),
    [selectableProps, selectedIds],
  );

  const toggleProp = useCallback((propId: string) => {
    playHaptic("selection");
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(propId)) ids.add(propId);
      return ids;
    });
  }, []);

  const exitSelectMode = useCallback(() => setSelectedIds(null), []);

  return {
    selectedIds,
    selectedProps,
    toggleProp,
    selectProps: (props) =>
      setSelectedIds(new Set([...selectedProps, ...props].map((prop) => prop.id))),
    clearSelection: () => setSelectedIds(new Set()),
    exitSelectMode,
  };
}
