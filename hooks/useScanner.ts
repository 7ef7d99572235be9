import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";

import { showInvite } from "~/hooks/useInviteStore";
import { useProductionId } from "~/hooks/useProductionId";
import { getSyncEngine } from "~/hooks/useSessionStore";
import { useSheetStore } from "~/hooks/useSheetStore";
import { showErrorToast } from "~/hooks/useToastStore";
import type { Prop } from "~/types/entities";
import type { Undo } from "~/types/sync";
import { playHaptic } from "~/utils/haptics";
import { parseInviteCode, parsePropLink } from "~/utils/links";
import { ScanFilter } from "~/utils/scanFilter";

export type ScanMode = "lookUp" | "return";

export type PropScanResult =
  | { type: "returned" | "alreadyBack"; propId: string; undo: Undo | undefined }
  | { type: "otherWarehouse" | "undone"; propId: string };

export type ScanResult =
  | PropScanResult
  | { type: "otherProduction"; propId: string; productionId: string }
  | { type: "unknownLabel" | "unknownCode" };

interface Scanner {
  mode: ScanMode;
  result: ScanResult | null;
  changeMode: (mode: ScanMode) => void;
  handleScan: (code: string) => void;
  returnProp: (propId: string) => void;
}

/**
 * Acts on scanned codes, from the replica alone. In Return mode, only props of `warehouseId` are
 * checked in: null is the Unassigned section, and undefined is every warehouse.
 */
export function useScanner(initialMode: ScanMode, warehouseId: string | null | undefined): Scanner {
  const navigation = useNavigation();
  const productionId = useProductionId();
  const [mode, setMode] = useState(initialMode);
  const [result, setResult] = useState<ScanResult | null>(null);
  const [filter] = useState(() => new ScanFilter());
  const [undoByPropId] = useState(() => new Map<string, Undo>());
  const openedCodeRef = useRef<string | null>(null);

  // Back from a prop, its label is usually still in view and must not reopen it.
  useFocusEffect(
    useCallback(() => {
      if (openedCodeRef.current !== null) filter.accept(openedCodeRef.current);
    }, [filter]),
  );

  function showWarning(warning: ScanResult): void {
    playHaptic("warning");
    setResult(warning);
  }

  async function queueReturn(propId: string): Promise<void> {
    const edit = await getSyncEngine().editProp(productionId, propId, { status: "returned" });
    async function undo(): Promise<void> {
      // A second tap arrives before the button is gone.
      if (!undoByPropId.delete(propId)) return;
      await edit.undo();
      setResult({ type: "undone", propId });
    }
    undoByPropId.set(propId, undo);
    playHaptic("success");
    setResult({ type: "returned", propId, undo });
  }

  async function checkIn({ id: propId, ...prop }: Prop): Promise<void> {
    if (prop.status === "returned") {
      showWarning({ type: "alreadyBack", propId, undo: undoByPropId.get(propId) });
    } else if (warehouseId !== undefined && prop.warehouseId !== warehouseId) {
      showWarning({ type: "otherWarehouse", propId });
    } else {
      await queueReturn(propId);
    }
  }

  async function handleLabel(propId: string, code: string): Promise<void> {
    const engine = getSyncEngine();
    const prop = engine.store.getState().openProduction?.propsById.get(propId);
    if (!prop) {
      const otherId = await engine.findProductionOfProp(propId);
      const isElsewhere = otherId !== null && otherId !== productionId;
      showWarning(
        isElsewhere
          ? { type: "otherProduction", propId, productionId: otherId }
          : { type: "unknownLabel" },
      );
    } else if (mode === "return") {
      await checkIn(prop);
    } else {
      playHaptic("success");
      setResult(null);
      openedCodeRef.current = code;
      navigation.navigate("PropDetail", { propId });
    }
  }

  function handleScan(code: string): void {
    const isCovered = !navigation.isFocused() || useSheetStore.getState().openCount > 0;
    if (!filter.accept(code) || isCovered) return;

    const propId = parsePropLink(code);
    const inviteCode = parseInviteCode(code);
    if (propId !== null) {
      handleLabel(propId, code).catch(reportFailure);
    } else if (inviteCode !== null) {
      playHaptic("success");
      showInvite(inviteCode);
    } else {
      showWarning({ type: "unknownCode" });
    }
  }

  function reportFailure(error: unknown): void {
    playHaptic("warning");
    setResult(null);
    showErrorToast(error);
  }

  return {
    mode,
    result,
    handleScan,
    returnProp: (propId) => void queueReturn(propId).catch(reportFailure),
    changeMode: (nextMode) => {
      filter.clear();
      setResult(null);
      setMode(nextMode);
    },
  };
}
