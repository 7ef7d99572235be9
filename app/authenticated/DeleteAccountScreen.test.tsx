import { act, screen, waitFor } from "@testing-library/react-native";

import { DeleteAccountScreen } from "~/app/authenticated/DeleteAccountScreen";
import { useSessionStore } from "~/hooks/useSessionStore";
import { fillField, pressButton } from "~/tests/formSteps";
import { renderProductionScreen } from "~/tests/renderProductionScreen";
import { replyWithError, replyWithJson, type StubReply } from "~/tests/sync/StubApi";

async function submitDeletion(reply: StubReply) {
  const { api } = await renderProductionScreen(DeleteAccountScreen);
  api.respond(/^POST \/me\/delete$/, reply);
  await fillField("Current password", "a long password");
  await pressButton("Delete my account");
}

it("signs out once the account is deleted", async () => {
  await submitDeletion(replyWithJson());

  await waitFor(() => expect(useSessionStore.getState().status).toBe("signedOut"));
});

it("shows a wrong password inline", async () => {
  await submitDeletion(replyWithError(403, "wrong_password"));

  expect(await screen.findByText("That is not your current password")).toBeOnTheScreen();
});

it("names the productions of which the user is the sole Admin", async () => {
  await submitDeletion(replyWithError(409, "sole_admin", { productionNames: ["Night Shift"] }));

  expect(await screen.findByRole("button", { name: "Night Shift" })).toBeOnTheScreen();
});

it("warns that waiting changes will be lost", async () => {
  const { engine, productionId } = await renderProductionScreen(DeleteAccountScreen);

  await act(() => engine.createDecor(productionId, "Diner"));

  expect(await screen.findByText(/^1 change .* will be lost/)).toBeOnTheScreen();
});
