import type { ChangeQueue } from "~/sync/actions/ChangeQueue";
import type { SyncContext } from "~/sync/context";
import type { CollectionActions } from "~/sync/types";
import { describeEntity } from "~/sync/view/subjects";
import { getChangedFields } from "~/utils/changedFields";

export function createCollectionActions(
  { services }: SyncContext,
  queue: ChangeQueue,
): CollectionActions {
  async function createTag(
    productionId: string,
    kind: "createActor" | "createDecor",
    name: string,
  ): Promise<string> {
    const entityId = services.generateId();
    await queue.add(productionId, () => [
      { change: { kind, entityId, name }, subject: describeEntity(name) },
    ]);
    return entityId;
  }

  return {
    async createWarehouse(productionId, fields) {
      const entityId = services.generateId();
      await queue.add(productionId, () => [
        {
          change: { kind: "createWarehouse", entityId, fields },
          subject: describeEntity(fields.name),
        },
      ]);
      return entityId;
    },

    // Sends the changed fields only, so that a form's other values overwrite no colleague's edit.
    editWarehouse: (productionId, entityId, changes) =>
      queue.add(productionId, ({ warehouses }) => {
        const warehouse = warehouses.find(({ id }) => id === entityId);
        const fields = warehouse ? getChangedFields(warehouse, changes) : {};
        if (!warehouse || Object.keys(fields).length === 0) {
          return [];
        }
        return [
          {
            change: { kind: "editWarehouse", entityId, fields },
            subject: describeEntity(warehouse.name),
          },
        ];
      }),

    createActor: (productionId, name) => createTag(productionId, "createActor", name),
    createDecor: (productionId, name) => createTag(productionId, "createDecor", name),
  };
}
