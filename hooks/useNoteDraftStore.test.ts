import { renderHook } from "@testing-library/react-native";

import { saveNoteDraft, useNoteDraft } from "~/hooks/useNoteDraftStore";
import { useSessionStore } from "~/hooks/useSessionStore";
import { buildUser } from "~/tests/factories";
import { createFakeServices } from "~/tests/fakeServices";
import { openTestProduction } from "~/tests/openTestProduction";
import type { User } from "~/types/entities";

async function readDraftAfterSignIn(user: User) {
  const { productionId } = await openTestProduction(createFakeServices());
  saveNoteDraft({ productionId, propId: "prop", text: "Mine", baseNote: "" });
  await useSessionStore.getState().signOut();
  await useSessionStore.getState().acceptAuthentication({ user, token: "token" });
  return (await renderHook(() => useNoteDraft("prop"))).result.current;
}

it("keeps a draft for its author across a sign-out", async () => {
  expect(await readDraftAfterSignIn(buildUser())).toMatchObject({ text: "Mine" });
});

it("hides a draft from another account", async () => {
  expect(await readDraftAfterSignIn(buildUser({ id: "another-user" }))).toBeUndefined();
});
