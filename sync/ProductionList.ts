import type { KeyValueStore } from "~/services/types";
import { reuseEqualItems } from "~/sync/identity";
import { getProductionListKey } from "~/sync/storageKeys";
import { readStoredJson, tryWriteJson } from "~/sync/storedJson";
import type { Production } from "~/types/entities";

/** The account's productions, stored for a cold start without a connection. */
export class ProductionList {
  /** Null until the list has been fetched once. */
  items: Production[] | null = null;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly userId: string,
    private readonly signal: AbortSignal,
    private readonly onChange: () => void,
  ) {}

  async load(): Promise<void> {
    this.items = await readStoredJson(this.keyValueStore, getProductionListKey(this.userId));
  }

  find(productionId: string): Production | undefined {
    return this.items?.find(({ id }) => id === productionId);
  }

  async replace(productions: Production[]): Promise<void> {
    const items = reuseEqualItems(this.items ?? [], productions);
    if (items === this.items || this.signal.aborted) {
      return;
    }
    this.items = items;
    this.onChange();
    await tryWriteJson(this.keyValueStore, getProductionListKey(this.userId), items);
  }

  upsert(production: Production): Promise<void> {
    const items = this.items ?? [];
    return this.replace(
      this.find(production.id)
        ? items.map((item) => (item.id === production.id ? production : item))
        : [production, ...items],
    );
  }

  remove(productionId: string): Promise<void> {
    return this.replace((this.items ?? []).filter(({ id }) => id !== productionId));
  }
}
