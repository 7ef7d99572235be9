import { MAX_BULK_PROP_COUNT } from "~/constants/limits";
import type { ChangeDraft } from "~/sync/actions/ChangeQueue";
import type { PropEdit } from "~/sync/outbox/entries";
import { describeEntity, describeProps } from "~/sync/view/subjects";
import type { CaptureDetails, Prop, PropChanges } from "~/types/entities";
import type { Capture, ProductionView } from "~/types/sync";
import { getChangedFields } from "~/utils/changedFields";
import { canChangeStatus } from "~/utils/statusTransitions";

export interface PlannedEdit {
  prop: Prop;
  changes: PropChanges;
}

function splitIntoRequests<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / MAX_BULK_PROP_COUNT) }, (_, index) =>
    items.slice(index * MAX_BULK_PROP_COUNT, (index + 1) * MAX_BULK_PROP_COUNT),
  );
}

export function createCaptureDraft(
  { propId, photo }: Capture,
  details: CaptureDetails,
): ChangeDraft {
  const { name, warehouseId, decorId, actorId } = details;
  return {
    change: {
      kind: "capture",
      propId,
      photo,
      details: { name, warehouseId, decorId, actorId },
      isPropCreated: false,
    },
    subject: describeEntity(name),
  };
}

export function createDeletionDrafts(view: ProductionView, allPropIds: string[]): ChangeDraft[] {
  return splitIntoRequests(allPropIds).map((propIds) => ({
    change: { kind: "deleteProps", propIds },
    subject: describeProps(view.propsById, propIds),
  }));
}

/** Returns no edit if the prop is gone, has these values already or cannot take the status. */
export function planEdit(prop: Prop | undefined, requestedChanges: PropChanges): PlannedEdit[] {
  if (!prop) {
    return [];
  }
  const changes = getChangedFields(prop, requestedChanges);
  const isValid = !changes.status || canChangeStatus(prop.status, changes.status);
  return Object.keys(changes).length > 0 && isValid ? [{ prop, changes }] : [];
}

export function getPreviousValues({ prop, changes }: PlannedEdit): PropChanges {
  return Object.fromEntries(
    Object.keys(changes).map((field) => [field, prop[field as keyof PropChanges]]),
  );
}

function groupEqualEdits(plannedEdits: PlannedEdit[]): PropEdit[] {
  const groups = new Map<string, PropEdit>();
  for (const { prop, changes } of plannedEdits) {
    const previousStatus = changes.status && prop.status;
    const key = JSON.stringify([changes, previousStatus]);
    const group = groups.get(key) ?? { propIds: [], changes, previousStatus };
    group.propIds.push(prop.id);
    groups.set(key, group);
  }
  return [...groups.values()];
}

export function createEditDrafts(view: ProductionView, allEdits: PlannedEdit[]): ChangeDraft[] {
  return splitIntoRequests(allEdits).map((edits) => ({
    change: { kind: "editProps", edits: groupEqualEdits(edits) },
    subject: describeProps(
      view.propsById,
      edits.map(({ prop }) => prop.id),
    ),
    seenTimestamps: edits.map(({ prop }) => prop.updatedAt),
  }));
}
