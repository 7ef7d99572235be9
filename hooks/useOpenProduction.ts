import { useLayoutEffect, useMemo } from "react";

import { useSessionStore } from "~/hooks/useSessionStore";
import { useSyncEngine, useSyncState } from "~/hooks/useSyncState";
import { ZERO_COUNTS } from "~/sync/view/counts";
import { EMPTY_VIEW } from "~/sync/view/productionView";
import type {
  Actor,
  Decor,
  Member,
  Production,
  Prop,
  StatusCounts,
  Warehouse,
} from "~/types/entities";
import type { ProductionLoadState, ProductionView } from "~/types/sync";
import type { Membership } from "~/utils/permissions";

/** Keeps the production open while the component is mounted. The hooks below read it. */
export function useOpenProduction(productionId: string): void {
  const engine = useSyncEngine();
  useLayoutEffect(() => engine?.openProduction(productionId), [engine, productionId]);
}

function useProductionView<Value>(selector: (view: ProductionView) => Value): Value {
  return useSyncState((state) => selector(state.openProduction ?? EMPTY_VIEW));
}

export function useProductionLoadState(): ProductionLoadState {
  return useProductionView((view) => view.loadState);
}

export function useProduction(): Production | null {
  return useProductionView((view) => view.production);
}

/** Returns the least privileged role until the production is known. */
export function useMembership(): Membership {
  const userId = useSessionStore((session) => session.user?.id ?? "");
  const role = useProductionView((view) => view.production?.role ?? "member");
  return useMemo(() => ({ userId, role }), [userId, role]);
}

/** True while the production has neither a warehouse nor a prop. */
export function useIsProductionEmpty(): boolean {
  return useProductionView((view) => view.warehouses.length === 0 && view.props.length === 0);
}

export function useMembers(): Member[] {
  return useProductionView((view) => view.members);
}

export function useWarehouses(): Warehouse[] {
  return useProductionView((view) => view.warehouses);
}

export function useActors(): Actor[] {
  return useProductionView((view) => view.actors);
}

export function useDecors(): Decor[] {
  return useProductionView((view) => view.decors);
}

export function useWarehouse(warehouseId: string | null): Warehouse | undefined {
  return useProductionView((view) => view.warehouses.find(({ id }) => id === warehouseId));
}

export function useActor(actorId: string | null): Actor | undefined {
  return useProductionView((view) => view.actors.find(({ id }) => id === actorId));
}

export function useDecor(decorId: string | null): Decor | undefined {
  return useProductionView((view) => view.decors.find(({ id }) => id === decorId));
}

/** Returns the props newest first. */
export function useProps(): Prop[] {
  return useProductionView((view) => view.props);
}

export function useProp(propId: string): Prop | undefined {
  return useProductionView((view) => view.propsById.get(propId));
}

export function useStatusCounts(): StatusCounts {
  return useProductionView((view) => view.statusCounts);
}

/** A `warehouseId` of null counts the unassigned props. */
export function useWarehouseCounts(warehouseId: string | null): StatusCounts {
  return useProductionView((view) => view.warehouseCounts.get(warehouseId) ?? ZERO_COUNTS);
}
