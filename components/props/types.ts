import type { PropSummary } from "~/hooks/usePropSummaries";
import type { Prop, PropStatus } from "~/types/entities";

/** Keeps its identity, so that an item renders again only when its own data changes. */
export interface PropItemActions {
  openProp: (propId: string) => void;
  toggleSelection: (propId: string) => void;
  changeStatus: (propId: string, status: PropStatus) => void;
  setSwipedPropId: (propId: string | null) => void;
}

/** The props of a list row and of a grid tile. */
export interface PropItemProps {
  prop: Prop;
  /** Whether the list holds one warehouse's props of one status, or any of the production's. */
  scope: "warehouse" | "production";
  /** Undefined outside select mode. */
  isSelected: boolean | undefined;
  actions: PropItemActions;
  getSummary: (prop: Prop) => PropSummary;
}
