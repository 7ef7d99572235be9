import { screen, waitFor } from "@testing-library/react-native";

import { ForgotPasswordScreen } from "~/app/ForgotPasswordScreen";
import { useSessionStore } from "~/hooks/useSessionStore";
import { buildUser } from "~/tests/factories";
import { createFakeServices } from "~/tests/fakeServices";
import { fillField, pressButton } from "~/tests/formSteps";
import { restoreTestSession } from "~/tests/openTestProduction";
import { renderScreen } from "~/tests/renderScreen";
import { replyWithError, replyWithJson } from "~/tests/sync/StubApi";

const REQUEST_ROUTE = /^POST \/auth\/password-reset$/;
const CONFIRM_ROUTE = /^POST \/auth\/password-reset\/confirm$/;
const EMAIL = "props@example.com";

async function requestCode() {
  const services = createFakeServices();
  const api = await restoreTestSession(services);
  api.respond(REQUEST_ROUTE, replyWithJson());
  await renderScreen(ForgotPasswordScreen, { services, params: { email: EMAIL } });
  await pressButton("Send code");
  await screen.findByText("Check your email");
  return api;
}

async function submitCode() {
  await fillField("8-digit code", "1234 5678");
  await fillField("New password", "a long password");
  await pressButton("Save and sign in");
}

it("requests the mail in the app's language", async () => {
  const api = await requestCode();

  expect(api.findRequests(REQUEST_ROUTE)).toMatchObject([
    { body: { email: EMAIL, language: "en" } },
  ]);
});

it("lets the keyboard suggest the mailed code", async () => {
  await requestCode();

  expect(await screen.findByLabelText("8-digit code")).toHaveProp("autoComplete", "one-time-code");
});

it("signs in with the right code", async () => {
  const api = await requestCode();
  api.respond(CONFIRM_ROUTE, replyWithJson({ token: "token", user: buildUser() }));

  await submitCode();

  await waitFor(() => expect(useSessionStore.getState().status).toBe("signedIn"));
});

it("shows a wrong code inline", async () => {
  const api = await requestCode();
  api.respond(CONFIRM_ROUTE, replyWithError(400, "invalid_reset_code"));

  await submitCode();

  expect(await screen.findByText("That code is wrong or has expired")).toBeOnTheScreen();
});

it("sends a new code on request", async () => {
  const api = await requestCode();

  await pressButton("Send a new code");

  await waitFor(() => expect(api.findRequests(REQUEST_ROUTE)).toHaveLength(2));
});

it("lets a mistyped email be corrected", async () => {
  await requestCode();

  await pressButton("Use another email");

  expect(screen.getByLabelText("Email")).toHaveDisplayValue(EMAIL);
});
