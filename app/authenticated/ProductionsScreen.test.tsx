import { act, screen, waitFor } from "@testing-library/react-native";

import { ProductionsScreen } from "~/app/authenticated/ProductionsScreen";
import { saveProductionSummary } from "~/hooks/useProductionSummaryStore";
import { getSyncEngine, useSessionStore } from "~/hooks/useSessionStore";
import { EMPTY_VIEW } from "~/sync/view/productionView";
import { PRODUCTION_ID, buildProduction, buildUser } from "~/tests/factories";
import { createFakeServices } from "~/tests/fakeServices";
import { fillField, pressButton, pullToRefresh } from "~/tests/formSteps";
import { restoreTestSession } from "~/tests/openTestProduction";
import { renderScreen } from "~/tests/renderScreen";
import { replyWithError, replyWithJson, type StubReply } from "~/tests/sync/StubApi";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en", languageTag: "en-GB", currencyCode: "GBP" }],
}));

const LIST_ROUTE = /^GET \/productions$/;
const CREATE_ROUTE = /^POST \/productions$/;

/** Without `listReply`, the request for the list stays pending. */
async function renderProductions(listReply?: StubReply) {
  const services = createFakeServices();
  const api = await restoreTestSession(services);
  if (listReply) api.respond(LIST_ROUTE, listReply);
  await useSessionStore.getState().acceptAuthentication({ user: buildUser(), token: "token" });
  return { api, services, ...(await renderScreen(ProductionsScreen, { services })) };
}

async function submitName(name: string) {
  await pressButton("Create production");
  await fillField("Production name", name);
  await pressButton("Create");
}

it("shows a skeleton until the list has loaded", async () => {
  await renderProductions();

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

it("loads the list again on pull to refresh", async () => {
  const { api } = await renderProductions(replyWithJson([]));
  await screen.findByText("No productions yet");
  api.respond(LIST_ROUTE, replyWithJson([buildProduction({ name: "Day Shift" })]));

  await pullToRefresh();

  expect(await screen.findByText("Day Shift")).toBeOnTheScreen();
});

it("shows the empty state", async () => {
  await renderProductions(replyWithJson([]));

  expect(await screen.findByText("No productions yet")).toBeOnTheScreen();
});

it("opens a production from a card with its name and role", async () => {
  const { onNavigate } = await renderProductions(replyWithJson([buildProduction()]));

  await pressButton("Night Shift, Admin");

  expect(onNavigate).toHaveBeenCalledWith("Production", { productionId: PRODUCTION_ID });
});

it("preloads the production that was open last", async () => {
  await renderProductions(replyWithJson([buildProduction()]));
  const preloadProduction = jest.spyOn(getSyncEngine(), "preloadProduction");

  await act(() => saveProductionSummary({ ...EMPTY_VIEW, id: PRODUCTION_ID }));

  expect(preloadProduction).toHaveBeenCalledWith(PRODUCTION_ID);
});

it("retries a failed load", async () => {
  const { api } = await renderProductions(replyWithError(503, "service_unavailable"));
  await screen.findByText("Can't load your productions");
  api.respond(LIST_ROUTE, replyWithJson([buildProduction()]));

  await pressButton("Try again");

  expect(await screen.findByText("Night Shift")).toBeOnTheScreen();
});

it("loads the list on reconnecting", async () => {
  const { api, services } = await renderProductions(new Error("Network request failed"));
  await act(() => services.setOnline(false));
  await screen.findByText(/as soon as you're back online/);
  api.respond(LIST_ROUTE, replyWithJson([buildProduction()]));

  await act(() => services.setOnline(true));

  expect(await screen.findByText("Night Shift")).toBeOnTheScreen();
});

it("creates a production in the phone's currency", async () => {
  const { api } = await renderProductions(replyWithJson([]));
  api.respond(CREATE_ROUTE, replyWithJson(buildProduction()));

  await submitName(" Night Shift ");

  await waitFor(() =>
    expect(api.findRequests(CREATE_ROUTE)).toMatchObject([
      { body: { name: "Night Shift", currency: "GBP" } },
    ]),
  );
});

it.each([
  [" ", "Fill this in"],
  ["a".repeat(81), "Use at most 80 characters"],
])("refuses invalid production name %#", async (name, expectedMessage) => {
  await renderProductions(replyWithJson([]));

  await submitName(name);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
