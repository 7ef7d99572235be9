import { act, renderHook } from "@testing-library/react-native";

import { saveProductionSummary, useProductionSummary } from "~/hooks/useProductionSummaryStore";
import { useSessionStore } from "~/hooks/useSessionStore";
import { buildPhoto, buildProp } from "~/tests/factories";
import { createFakeServices } from "~/tests/fakeServices";
import { openTestProduction } from "~/tests/openTestProduction";

const uploadedPhoto = buildPhoto();

async function renderSavedSummary() {
  const { engine, productionId } = await openTestProduction(createFakeServices());
  const props = [{ ...buildPhoto(), localFileName: "waiting.jpg" }, uploadedPhoto].map((photo) => ({
    ...buildProp(),
    photos: [photo],
  }));
  saveProductionSummary({ ...engine.store.getState().openProduction!, props });
  return renderHook(() => useProductionSummary(productionId));
}

it("keeps only uploaded photos", async () => {
  const { result } = await renderSavedSummary();

  expect(result.current?.photos).toEqual([uploadedPhoto]);
});

it("deletes the summary on sign-out", async () => {
  const { result } = await renderSavedSummary();

  await act(() => useSessionStore.getState().signOut());

  expect(result.current).toBeUndefined();
});
