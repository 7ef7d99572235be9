import { act, renderHook } from "@testing-library/react-native";

import { useProp, useStatusCounts, useWarehouses } from "~/hooks/useOpenProduction";
import { useSessionStore } from "~/hooks/useSessionStore";
import { buildWarehouse } from "~/tests/factories";
import { createEngineFixture } from "~/tests/sync/engineFixture";

/** Renders each hook in a component of its own. The result lists those that rendered again. */
async function watchRenders(hooks: Record<string, () => unknown>) {
  const renderedNames = new Set<string>();
  for (const [name, useValue] of Object.entries(hooks)) {
    await renderHook(() => {
      renderedNames.add(name);
      return useValue();
    });
  }
  renderedNames.clear();
  return () => [...renderedNames].sort();
}

async function renderProduction() {
  const fixture = await createEngineFixture({ warehouses: [buildWarehouse()] });
  const pendingCapture = await fixture.captureProp();
  const listRenders = await watchRenders({
    lamp: function useLamp() {
      return useProp(fixture.lamp.id);
    },
    clock: function useClock() {
      return useProp(fixture.clock.id);
    },
    capture: function useCapture() {
      return useProp(pendingCapture.propId);
    },
    counters: useStatusCounts,
    warehouses: useWarehouses,
  });
  return { ...fixture, listRenders };
}

it("renders one row and the counters for a local change", async () => {
  const { lamp, editProp, listRenders } = await renderProduction();

  await act(() => editProp(lamp.id, { status: "returned" }));

  expect(listRenders()).toEqual(["counters", "lamp"]);
});

it("renders one row for a colleague's note", async () => {
  const { api, lamp, collections, pollProduction, listRenders } = await renderProduction();
  api.addPage({ ...collections, props: [{ ...lamp, note: "Chipped" }] });

  await act(pollProduction);

  expect(listRenders()).toEqual(["lamp"]);
});

it("returns empty values after signing out", async () => {
  await createEngineFixture({ warehouses: [buildWarehouse()] });
  const { result } = await renderHook(useWarehouses);

  await act(() => useSessionStore.getState().signOut());

  expect(result.current).toEqual([]);
});
