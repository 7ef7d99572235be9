import { act, screen } from "@testing-library/react-native";

import { BROKEN_FILE, buildFiles } from "~/tests/capture/setUpCapture";

import { ShareReceiverScreen } from "~/app/authenticated/ShareReceiverScreen";
import { importDraftPhotos } from "~/hooks/draftPhotos";
import { findDraft, getInboxKey } from "~/hooks/useDraftStore";
import type { SharedFile } from "~/services/types";
import { buildProduction, buildWarehouse, USER_ID } from "~/tests/factories";
import { createFakeServices } from "~/tests/fakeServices";
import { chooseOption, pressButton } from "~/tests/formSteps";
import { openTestProduction } from "~/tests/openTestProduction";
import { renderScreen } from "~/tests/renderScreen";
import { FEED_ROUTE, replyWithError, replyWithJson } from "~/tests/sync/StubApi";

const inboxKey = getInboxKey(USER_ID);
const warehouse = buildWarehouse({ name: "Stage B" });

async function renderShare(files: SharedFile[], productions = [buildProduction()]) {
  const services = createFakeServices();
  const { api, engine, closeProduction } = await openTestProduction(services, {
    warehouses: [warehouse],
  });
  closeProduction();
  api.respond(/^GET \/productions$/, replyWithJson(productions));
  if (productions.length === 0) api.respond(FEED_ROUTE, replyWithError(403, "not_member"));
  await engine.refreshProductions();
  await importDraftPhotos(services, inboxKey, files);
  const rendered = await renderScreen(ShareReceiverScreen, { services });
  return { ...rendered, services, getChanges: () => engine.store.getState().waitingChanges };
}

async function saveToWarehouse() {
  await chooseOption("Stage B");
  await pressButton(/^Save \d+ props? to Stage B$/);
  await screen.findByText("Saved!", {}, { timeout: 10_000 });
}

it("preselects the only production", async () => {
  await renderShare(buildFiles(1));

  expect(await screen.findByRole("radio", { name: /Night Shift/ })).toBeChecked();
});

it("saves to the production that the user chooses", async () => {
  const productions = [buildProduction({ id: "other", name: "Pilot" }), buildProduction()];
  const { getChanges } = await renderShare(buildFiles(1), productions);

  await chooseOption(/Night Shift/);
  await saveToWarehouse();

  expect(getChanges()).toMatchObject([{ kind: "capture", productionId: productions[1]!.id }]);
});

it("says that an unreadable file was left out", async () => {
  await renderShare([BROKEN_FILE, ...buildFiles(2)]);

  expect(await screen.findByText(/^1 file could not be added/)).toBeOnTheScreen();
});

it("says that more than 30 photos take two batches", async () => {
  await renderShare(buildFiles(32));

  expect(await screen.findByText(/A batch holds 30 photos.*other 2/)).toBeOnTheScreen();
});

it("continues with the photos past the first batch", async () => {
  await renderShare(buildFiles(32));
  await saveToWarehouse();

  await pressButton("Continue with 2 more photos");

  expect(screen.getByRole("button", { name: "Save 2 props to Stage B" })).toBeEnabled();
});

it("replaces the Saved card with the next share", async () => {
  const { services } = await renderShare(buildFiles(1));
  await saveToWarehouse();

  await act(() => importDraftPhotos(services, inboxKey, buildFiles(2)));

  expect(screen.getByText("Pull 2 props")).toBeOnTheScreen();
});

it("keeps the photos while a user without a production leaves to get one", async () => {
  const { hasGoneBack } = await renderShare(buildFiles(2), []);

  await pressButton("Create or join a production");

  expect(hasGoneBack()).toBe(true);
  expect(findDraft(inboxKey)?.photos).toHaveLength(2);
});
