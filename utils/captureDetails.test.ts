import { buildDecor, buildWarehouse } from "~/tests/factories";
import { listSuggestedTags, resolveDetails } from "~/utils/captureDetails";

const warehouse = buildWarehouse();
const decor = buildDecor();
const production = {
  loadState: "ready" as const,
  warehouses: [warehouse],
  decors: [decor],
  actors: [],
};
const details = { name: "Lamp", warehouseId: warehouse.id, decorId: decor.id, actorId: null };

describe("resolveDetails", () => {
  it("keeps the choices that the production has", () => {
    expect(resolveDetails(details, production)).toEqual(details);
  });

  it("leaves the warehouse unchosen after it was deleted", () => {
    const resolved = resolveDetails({ ...details, warehouseId: "deleted" }, production);

    expect(resolved.warehouseId).toBeUndefined();
  });

  it("clears a decor that was removed", () => {
    expect(resolveDetails(details, { ...production, decors: [] }).decorId).toBeNull();
  });

  it("chooses no warehouse in a production that has none", () => {
    expect(resolveDetails(details, { ...production, warehouses: [] }).warehouseId).toBeNull();
  });

  it("leaves the warehouse unchosen while the production loads", () => {
    const loadingProduction = { ...production, loadState: "loading" as const, warehouses: [] };

    expect(resolveDetails(details, loadingProduction).warehouseId).toBeUndefined();
  });
});

describe("listSuggestedTags", () => {
  const tags = [..."abcdefg"].map((id) => ({ id }));
  const listIds = (recentIds: (string | null)[], selectedId: string | null) =>
    listSuggestedTags(tags, recentIds, selectedId).map(({ id }) => id);

  it("prefers recently used tags and keeps the list's order", () => {
    expect(listIds(["g", null, "removed", "e", "g"], null)).toEqual(["a", "b", "e", "g"]);
  });

  it("includes the selected tag", () => {
    expect(listIds([], "g")).toEqual(["a", "b", "c", "d", "g"]);
  });
});
