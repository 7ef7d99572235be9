import { act, screen, waitFor } from "@testing-library/react-native";

import { ProfileScreen } from "~/app/authenticated/ProfileScreen";
import { usePreferencesStore } from "~/hooks/usePreferencesStore";
import { useSessionStore } from "~/hooks/useSessionStore";
import { buildUser } from "~/tests/factories";
import { chooseOption, fillField, pressButton, pressSheetButton } from "~/tests/formSteps";
import { renderProductionScreen } from "~/tests/renderProductionScreen";
import { replyWithJson } from "~/tests/sync/StubApi";

it("shows the user's name and email", async () => {
  await renderProductionScreen(ProfileScreen);

  expect(screen.getByText("Prop Master")).toBeOnTheScreen();
  expect(screen.getByText("prop.master@example.com")).toBeOnTheScreen();
});

it("shows a changed name", async () => {
  const { api } = await renderProductionScreen(ProfileScreen);
  api.respond(/^PATCH \/me$/, ({ body }) => replyWithJson(buildUser(body)));

  await pressButton("Change name");
  await fillField("Your name", " Set Decorator ");
  await pressButton("Save");

  expect(await screen.findByText("Set Decorator")).toBeOnTheScreen();
});

it("overrides the phone's theme", async () => {
  await renderProductionScreen(ProfileScreen);

  await pressButton(/^Theme/);
  await chooseOption("Light");

  expect(usePreferencesStore.getState().theme).toBe("light");
});

it("signs out after a confirmation", async () => {
  await renderProductionScreen(ProfileScreen);

  await pressButton("Sign out");
  await pressSheetButton("Sign out");

  await waitFor(() => expect(useSessionStore.getState().status).toBe("signedOut"));
});

it("warns of waiting changes before signing out", async () => {
  const { engine, productionId } = await renderProductionScreen(ProfileScreen);
  await act(() => engine.createDecor(productionId, "Diner"));
  await act(() => engine.createDecor(productionId, "Newsroom"));

  await pressButton("Sign out");

  expect(await screen.findByText(/^2 changes have not been sent/)).toBeOnTheScreen();
});
