import { screen, waitFor } from "@testing-library/react-native";

import { ChangePasswordScreen } from "~/app/authenticated/ChangePasswordScreen";
import { fillField, pressButton } from "~/tests/formSteps";
import { renderProductionScreen } from "~/tests/renderProductionScreen";
import { replyWithError, replyWithJson, type StubReply } from "~/tests/sync/StubApi";

async function submitPasswords(reply: StubReply) {
  const { api, hasGoneBack } = await renderProductionScreen(ChangePasswordScreen);
  api.respond(/^POST \/me\/password$/, reply);
  await fillField("Current password", "the old password");
  await fillField("New password", "the new password");
  await pressButton("Save new password");
  return { hasGoneBack };
}

it("goes back once the password is changed", async () => {
  const { hasGoneBack } = await submitPasswords(replyWithJson());

  await waitFor(() => expect(hasGoneBack()).toBe(true));
});

it("shows a wrong current password inline", async () => {
  await submitPasswords(replyWithError(403, "wrong_password"));

  expect(await screen.findByText("That is not your current password")).toBeOnTheScreen();
});
