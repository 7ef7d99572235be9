import type { Account, PropChanges } from "~/dev/seed/Account";
import { renderPicture } from "~/dev/seed/pictures";

/** Creates a prop with `photoCount` photos, all authored by `account`. */
export async function createProp(
  account: Account,
  productionId: string,
  { photoCount = 1, ...fields }: PropChanges & { photoCount?: number } = {},
) {
  const { name, warehouseId, decorId, actorId, ...changes } = fields;
  const { id } = await account.createProp(productionId, { name, warehouseId, decorId, actorId });
  for (let index = 0; index < photoCount; index++) {
    await account.uploadPhoto(id, await renderPicture("mantelpiece-clock", index));
  }
  if (Object.keys(changes).length > 0) {
    await account.editProp(id, changes);
  }
  return account.getProp(id);
}
