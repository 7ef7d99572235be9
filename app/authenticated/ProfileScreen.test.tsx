import { screen, waitFor } from "@testing-library/react-native";

import { ProfileScreen } from "~/app/authenticated/ProfileScreen";
import { usePreferencesStore } from "~/hooks/usePreferencesStore";
import { useSessionStore } from "~/hooks/useSessionStore";
import { buildUser } from "~/tests/factories";
import { createFakeServices } from "~/tests/fakeServices";
import { chooseOption, fillField, pressButton, pressSheetButton } from "~/tests/formSteps";
import { openTestProduction } from "~/tests/openTestProduction";
import { renderScreen } from "~/tests/renderScreen";
import { replyWithJson } from "~/tests/sync/StubApi";

async function renderProfile({ waitingDecorNames = [] as string[] } = {}) {
  const services = createFakeServices();
  const { api, engine, productionId } = await openTestProduction(services);
  for (const name of waitingDecorNames) await engine.createDecor(productionId, name);
  await renderScreen(ProfileScreen, { services });
  return api;
}

it("shows the user's name and email", async () => {
  await renderProfile();

  expect(screen.getByText("Prop Master")).toBeOnTheScreen();
  expect(screen.getByText("prop.master@example.com")).toBeOnTheScreen();
});

it("shows a changed name", async () => {
  const api = await renderProfile();
  api.respond(/^PATCH \/me$/, ({ body }) => replyWithJson(buildUser(body)));

  await pressButton("Change name");
  await fillField("Your name", " Set Decorator ");
  await pressButton("Save");

  expect(await screen.findByText("Set Decorator")).toBeOnTheScreen();
});

it("overrides the phone's theme", async () => {
  await renderProfile();

  await pressButton(/^Theme/);
  await chooseOption("Light");

  expect(usePreferencesStore.getState().theme).toBe("light");
});

it("signs out after a confirmation", async () => {
  await renderProfile();

  await pressButton("Sign out");
  await pressSheetButton("Sign out");

  await waitFor(() => expect(useSessionStore.getState().status).toBe("signedOut"));
});

it("warns of waiting changes before signing out", async () => {
  await renderProfile({ waitingDecorNames: ["Diner", "Newsroom"] });

  await pressButton("Sign out");

  expect(await screen.findByText(/^2 changes have not been sent/)).toBeOnTheScreen();
});
