import { act, screen, waitFor } from "@testing-library/react-native";

import { SignInScreen } from "~/app/SignInScreen";
import { hideInvite, showInvite } from "~/hooks/useInviteStore";
import { useSessionStore } from "~/hooks/useSessionStore";
import { buildUser } from "~/tests/factories";
import { createFakeServices } from "~/tests/fakeServices";
import { fillField, pressButton } from "~/tests/formSteps";
import { restoreTestSession } from "~/tests/openTestProduction";
import { renderScreen } from "~/tests/renderScreen";
import { replyWithError, replyWithJson } from "~/tests/sync/StubApi";

const LOGIN_ROUTE = /^POST \/auth\/login$/;

async function renderSignIn() {
  const services = createFakeServices();
  const api = await restoreTestSession(services);
  return { api, ...(await renderScreen(SignInScreen, { services })) };
}

async function submitCredentials(email = "props@example.com") {
  await fillField("Email", email);
  await fillField("Password", " a password ");
  await pressButton("Sign in");
}

beforeEach(hideInvite);

it("signs in with a trimmed email and an untrimmed password", async () => {
  const { api } = await renderSignIn();
  api.respond(LOGIN_ROUTE, replyWithJson({ token: "token", user: buildUser() }));

  await submitCredentials(" props@example.com ");

  await waitFor(() => expect(useSessionStore.getState().status).toBe("signedIn"));
  expect(api.findRequests(LOGIN_ROUTE)[0]?.body).toEqual({
    email: "props@example.com",
    password: " a password ",
  });
});

it("marks its fields for the password manager", async () => {
  await renderSignIn();

  expect(screen.getByLabelText("Email")).toHaveProp("textContentType", "username");
  expect(screen.getByLabelText("Password")).toHaveProp("autoComplete", "current-password");
});

it("sends nothing for an invalid email", async () => {
  const { api } = await renderSignIn();

  await submitCredentials("props");

  expect(await screen.findByText("Enter a valid email address")).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

it.each([
  ["Wrong email or password", replyWithError(401, "invalid_credentials")],
  ["Enter a valid email address", replyWithError(422, "invalid_input")],
  ["Too many attempts. Wait a few minutes and try again.", replyWithError(429, "rate_limited")],
  ["Can't reach server", new Error("Network request failed")],
])("shows %j inline", async (expectedMessage, reply) => {
  const { api } = await renderSignIn();
  api.respond(LOGIN_ROUTE, reply);

  await submitCredentials();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it("shows progress while the server is slow", async () => {
  await renderSignIn();

  await submitCredentials();

  expect(screen.getByRole("button", { name: "Sign in" })).toBeBusy();
});

it("passes the typed email to the password reset", async () => {
  const { onNavigate } = await renderSignIn();

  await fillField("Email", "props@example.com");
  await pressButton("Forgot password?");

  expect(onNavigate).toHaveBeenCalledWith("ForgotPassword", { email: "props@example.com" });
});

it("says that an invite is waiting", async () => {
  await renderSignIn();

  await act(() => showInvite("ABCD2345"));

  expect(screen.getByText(/You have an invite/)).toBeOnTheScreen();
});

it("explains an expired session", async () => {
  await renderSignIn();

  await act(() => useSessionStore.setState({ isExpired: true }));

  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
});
