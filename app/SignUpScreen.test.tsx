import { screen, waitFor } from "@testing-library/react-native";

import { SignUpScreen } from "~/app/SignUpScreen";
import { useSessionStore } from "~/hooks/useSessionStore";
import { buildUser } from "~/tests/factories";
import { createFakeServices } from "~/tests/fakeServices";
import { fillField, pressButton } from "~/tests/formSteps";
import { restoreTestSession } from "~/tests/openTestProduction";
import { renderScreen } from "~/tests/renderScreen";
import { replyWithError, replyWithJson, type StubReply } from "~/tests/sync/StubApi";

async function renderSignUp(
  reply: StubReply = replyWithJson({ token: "token", user: buildUser() }),
) {
  const services = createFakeServices();
  const api = await restoreTestSession(services);
  api.respond(/^POST \/auth\/signup$/, reply);
  await renderScreen(SignUpScreen, { services });
}

async function submitForm() {
  await fillField("Your name", "Prop Master");
  await fillField("Email", "props@example.com");
  await fillField("Password", "a long password");
  await pressButton("Create account");
}

it("signs the new account in", async () => {
  await renderSignUp();

  await submitForm();

  await waitFor(() => expect(useSessionStore.getState().status).toBe("signedIn"));
});

it("shows the error of each empty field", async () => {
  await renderSignUp();

  await pressButton("Create account");

  expect(await screen.findByText("Fill this in")).toBeOnTheScreen();
  expect(screen.getByText("Enter a valid email address")).toBeOnTheScreen();
  expect(screen.getByText("Use at least 8 characters")).toBeOnTheScreen();
});

it("keeps the typed text when the email is taken", async () => {
  await renderSignUp(replyWithError(409, "email_taken"));

  await submitForm();

  expect(await screen.findByText("An account with this email already exists")).toBeOnTheScreen();
  expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Prop Master");
});

it("asks the password manager for a new password", async () => {
  await renderSignUp();

  expect(screen.getByLabelText("Password")).toHaveProp("autoComplete", "new-password");
});
