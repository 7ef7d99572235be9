import type { ChangeQueue } from "~/sync/actions/ChangeQueue";
import {
  createCaptureDraft,
  createDeletionDrafts,
  createEditDrafts,
  getPreviousValues,
  planEdit,
  type PlannedEdit,
} from "~/sync/actions/propDrafts";
import type { SyncContext } from "~/sync/context";
import { isPhotoEntry } from "~/sync/outbox/entries";
import type { PropActions } from "~/sync/types";
import { describeProps } from "~/sync/view/subjects";
import type { PropChanges } from "~/types/entities";
import type { EditResult, LocalPhoto, ProductionView } from "~/types/sync";

export function createPropActions(
  { outbox, replicas }: SyncContext,
  queue: ChangeQueue,
): PropActions {
  function isQueued({ fileName }: LocalPhoto): boolean {
    return outbox.entries.some((entry) => isPhotoEntry(entry) && entry.photo.fileName === fileName);
  }

  function isKnownProp(view: ProductionView, propId: string): boolean {
    return view.propsById.has(propId) || Boolean(replicas.get(view.id)?.deletedIds.has(propId));
  }

  async function undoEdits(productionId: string, edits: PlannedEdit[]): Promise<void> {
    // A returned prop cannot go missing, so it is pulled first.
    const missingProps = edits.filter(
      ({ prop, changes }) => changes.status && prop.status === "missing",
    );
    await queue.add(productionId, (view) => {
      const returnedProps = missingProps
        .map(({ prop }) => view.propsById.get(prop.id))
        .filter((prop) => prop?.status === "returned");
      return createEditDrafts(
        view,
        returnedProps.flatMap((prop) => planEdit(prop, { status: "pulled" })),
      );
    });
    await queue.add(productionId, (view) =>
      createEditDrafts(
        view,
        edits.flatMap((edit) =>
          planEdit(view.propsById.get(edit.prop.id), getPreviousValues(edit)),
        ),
      ),
    );
  }

  async function editProps(
    productionId: string,
    propIds: string[],
    changes: PropChanges,
  ): Promise<EditResult> {
    let edits: PlannedEdit[] = [];
    await queue.add(productionId, (view) => {
      edits = [...new Set(propIds)].flatMap((id) => planEdit(view.propsById.get(id), changes));
      return createEditDrafts(view, edits);
    });
    return { editedCount: edits.length, undo: () => undoEdits(productionId, edits) };
  }

  return {
    createCaptures: (productionId, captures, details) =>
      queue.add(productionId, (view) =>
        captures
          .filter(({ propId, photo }) => !isQueued(photo) && !isKnownProp(view, propId))
          .map((capture) => createCaptureDraft(capture, details)),
      ),

    addPhotos: (productionId, propId, photos) =>
      queue.add(productionId, ({ propsById }) => {
        const existingIds = new Set(propsById.get(propId)?.photos.map(({ id }) => id));
        return photos
          .filter((photo) => !isQueued(photo) && !existingIds.has(photo.id))
          .map((photo) => ({
            change: { kind: "addPhoto", propId, photo },
            subject: describeProps(propsById, [propId]),
          }));
      }),

    editProp: (productionId, propId, changes) => editProps(productionId, [propId], changes),
    editProps,

    deleteProps: (productionId, propIds) =>
      queue.add(productionId, (view) =>
        createDeletionDrafts(
          view,
          propIds.filter((id) => view.propsById.has(id)),
        ),
      ),
  };
}
