import { screen } from "@testing-library/react-native";

import { LanguageScreen } from "~/app/authenticated/LanguageScreen";
import { setPreferences, usePreferencesStore } from "~/hooks/usePreferencesStore";
import { chooseOption } from "~/tests/formSteps";
import { renderScreen } from "~/tests/renderScreen";

beforeEach(() => setPreferences(usePreferencesStore.getInitialState()));

it("follows the phone by default", async () => {
  await renderScreen(LanguageScreen);

  expect(screen.getByRole("radio", { name: /^Same as phone/ })).toBeChecked();
});

it("stores the chosen language", async () => {
  await renderScreen(LanguageScreen);

  await chooseOption("Français");

  expect(usePreferencesStore.getState().language).toBe("fr");
});
