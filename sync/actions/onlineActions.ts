import { isRefusal } from "~/api/errors";
import { deletePhoto } from "~/api/photos";
import * as productionsApi from "~/api/productions";
import { deleteTag, type TagCollection } from "~/api/tags";
import { deleteWarehouse } from "~/api/warehouses";
import type { SyncContext } from "~/sync/context";
import { isPhotoEntry, isWaiting } from "~/sync/outbox/entries";
import type { Sender } from "~/sync/outbox/Sender";
import type { ProductionRemover } from "~/sync/ProductionRemover";
import type { OnlineActions } from "~/sync/types";
import type { ViewPublisher } from "~/sync/view/ViewPublisher";
import type { Production } from "~/types/entities";

interface OnlineActionOptions {
  context: SyncContext;
  sender: Sender;
  views: ViewPublisher;
  remover: ProductionRemover;
  pollProduction(productionId: string): Promise<boolean>;
  discardChange(changeId: string): Promise<boolean>;
}

export function createOnlineActions(options: OnlineActionOptions): OnlineActions {
  const { context, sender, views, remover, pollProduction } = options;
  const { client, outbox, productions, userId } = context;

  /** Also polls after a refusal, which means that the screen was out of date. */
  async function pollAfter(productionId: string, request: Promise<void>): Promise<void> {
    try {
      await request;
    } catch (error) {
      if (isRefusal(error, 403, 404, 409)) {
        await pollProduction(productionId);
      }
      throw error;
    }
    await pollProduction(productionId);
  }

  async function addProduction(production: Production): Promise<Production> {
    views.clearRemoval(production.id);
    await productions.upsert(production);
    return production;
  }

  async function removeTag(
    productionId: string,
    collection: TagCollection,
    id: string,
  ): Promise<void> {
    if (outbox.entries.some((entry) => "entityId" in entry && entry.entityId === id)) {
      await sender.drain(productionId);
    }
    await pollAfter(productionId, deleteTag(client, collection, id));
  }

  return {
    async refreshProductions() {
      const listed = await productionsApi.listProductions(client);
      context.setOnline(true);
      // The response may predate a join, so only a production's own feed can end its membership.
      const unlisted = (productions.items ?? []).filter(({ id }) =>
        listed.every((other) => other.id !== id),
      );
      await productions.replace([...unlisted, ...listed]);
      listed.forEach(({ id }) => views.clearRemoval(id));
      await Promise.all(unlisted.map(({ id }) => pollProduction(id)));
    },

    async createProduction(fields) {
      const production = await addProduction(await productionsApi.createProduction(client, fields));
      await pollProduction(production.id);
      return production;
    },

    joinProduction: async (code) =>
      addProduction(await productionsApi.joinProduction(client, code)),

    updateProduction: (productionId, changes) =>
      pollAfter(productionId, productionsApi.updateProduction(client, productionId, changes)),

    regenerateInviteCode: (productionId) =>
      pollAfter(productionId, productionsApi.regenerateInviteCode(client, productionId)),

    async leaveProduction(productionId) {
      await sender.drain(productionId);
      await remover.leave(productionId, () =>
        productionsApi.removeMember(client, productionId, userId),
      );
    },

    deleteProduction: (productionId) =>
      remover.leave(productionId, () => productionsApi.deleteProduction(client, productionId)),

    changeMemberRole: (productionId, memberId, role) =>
      pollAfter(
        productionId,
        productionsApi.changeMemberRole(client, productionId, memberId, role),
      ),

    removeMember: (productionId, memberId) =>
      pollAfter(productionId, productionsApi.removeMember(client, productionId, memberId)),

    async deleteWarehouse(productionId, id, expectedPropCount) {
      await sender.drain(productionId);
      await pollAfter(productionId, deleteWarehouse(client, id, expectedPropCount));
    },

    deleteActor: (productionId, id) => removeTag(productionId, "actors", id),
    deleteDecor: (productionId, id) => removeTag(productionId, "decors", id),

    async deletePhoto(productionId, id) {
      const entries = outbox.entries.filter(
        (entry) => isPhotoEntry(entry) && entry.photo.id === id,
      );
      const waitingEntry = entries.find(isWaiting);
      if (waitingEntry) {
        await options.discardChange(waitingEntry.id);
        return;
      }
      await pollAfter(productionId, deletePhoto(client, id));
      await outbox.remove(entries);
      views.publish();
    },
  };
}
