import { randomUUID } from "node:crypto";

import { NO_CAPTURE_DETAILS } from "~/tests/factories";
import type { UserAction } from "~/tests/sync/faultSteps";
import type { Model } from "~/tests/sync/Model";
import type { Phone } from "~/tests/sync/Phone";
import type { Capture } from "~/types/sync";
import { canDeleteProp, canManageProduction } from "~/utils/permissions";

const WAREHOUSE_FIELDS = {
  name: "Stage B",
  colorIndex: 3,
  iconIndex: 7,
  dueDate: null,
  contactPhone: "",
  address: "",
};

/** Returns the item at `index` modulo the length, as a list that is empty if `items` is. */
function selectItem<Item>(items: Item[], index: number): Item[] {
  return items.slice(index % items.length).slice(0, 1);
}

/** Acts on what the phone shows, as a user would, and records it in `model`. */
export async function runUserAction(
  model: Model,
  phone: Phone,
  action: UserAction,
  jpeg: Buffer,
): Promise<void> {
  const { engine } = phone;
  const { openProduction: view, waitingChanges } = phone.state;
  if (!view?.production || view.loadState === "removed") {
    return;
  }
  const membership = { userId: phone.session.user!.id, role: view.production.role };
  const index = "index" in action ? action.index : 0;
  const props = ("indexes" in action ? action.indexes : [index]).flatMap((item) =>
    selectItem(view.props, item),
  );
  const propIds = props.map(({ id }) => id);
  const [propId] = propIds;
  const warehouseId = selectItem(view.warehouses, index)[0]?.id ?? null;
  const details = { ...NO_CAPTURE_DETAILS, warehouseId, actorId: view.actors[0]?.id ?? null };

  async function savePhotos(captures: Capture[], queuePhotos: () => Promise<void>): Promise<void> {
    captures.forEach(({ photo }) => model.attemptedPhotoIds.add(photo.id));
    await queuePhotos();
    captures.forEach((capture) => model.photos.set(capture.photo.fileName, { ...capture, phone }));
  }

  switch (action.type) {
    case "capture": {
      const captures = Array.from({ length: action.count }, () => phone.takePhoto(jpeg));
      return savePhotos(captures, () => engine.createCaptures(view.id, captures, details));
    }
    case "addPhoto":
      if (propId) {
        const { photo } = phone.takePhoto(jpeg);
        await savePhotos([{ propId, photo }], () => engine.addPhotos(view.id, propId, [photo]));
      }
      return;
    case "writeNote": {
      const text = randomUUID();
      if (propId && (await engine.editProp(view.id, propId, { note: text })).editedCount > 0) {
        model.notes.push({ propId, text, phone });
      }
      return;
    }
    case "setStatus": {
      const { undo } = await engine.editProps(view.id, propIds, { status: action.status });
      return action.isUndone ? undo() : undefined;
    }
    case "changeWarehouse":
      return void (await engine.editProps(view.id, propIds, { warehouseId }));
    case "deleteProps": {
      const ownIds = props.filter((prop) => canDeleteProp(membership, prop)).map(({ id }) => id);
      ownIds.forEach((id) => model.abandonedPropIds.add(id));
      return engine.deleteProps(view.id, ownIds);
    }
    case "discardPhoto":
      for (const change of selectItem(
        waitingChanges.filter(({ photo }) => photo),
        index,
      )) {
        model.removePhoto(change);
        await engine.discardChange(change.id);
      }
      return;
    case "saveRejectedPhoto":
      for (const change of waitingChanges.filter(
        ({ state, photo }) => photo && state === "rejected",
      )) {
        model.removePhoto(change);
        await engine.saveRejectedPhoto(change.id, view.id, details);
        const { id, propId, localFileName, width, height } = phone.state.waitingChanges.find(
          (other) => other.id === change.id,
        )!.photo!;
        const photo = { id, fileName: localFileName!, width, height };
        await savePhotos([{ propId, photo }], async () => undefined);
      }
      return;
  }

  if (!canManageProduction(membership)) {
    return;
  }
  if (action.type === "createWarehouse") {
    await engine.createWarehouse(view.id, WAREHOUSE_FIELDS);
  } else if (action.type === "createActor") {
    await engine.createActor(view.id, randomUUID());
  } else if (warehouseId && action.type === "renameWarehouse") {
    await engine.editWarehouse(view.id, warehouseId, { name: randomUUID() });
  } else if (warehouseId) {
    const propCount = view.props.filter((prop) => prop.warehouseId === warehouseId).length;
    await engine.deleteWarehouse(view.id, warehouseId, propCount);
  }
}
