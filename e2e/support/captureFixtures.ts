import { test as base, type Phone } from "~/e2e/support/fixtures";
import { openWarehouse } from "~/e2e/support/productionSteps";
import type { Warehouse } from "~/types/entities";

interface CaptureFixtures {
  /** "Stage B", which every test has in its production. */
  warehouse: Warehouse;
  /** The Member's phone, showing `warehouse`. */
  phone: Phone;
}

export const test = base.extend<CaptureFixtures>({
  warehouse: [
    async ({ crew, production }, provide) =>
      provide(await crew.admin.createWarehouse(production.id, { name: "Stage B" })),
    { auto: true },
  ],
  phone: async ({ crew, warehouse, openPhone }, provide) => {
    const phone = await openPhone({ account: crew.member });
    await openWarehouse(phone.page, warehouse.name);
    await provide(phone);
  },
});
