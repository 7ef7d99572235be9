import { act, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { useKeepAwake } from "expo-keep-awake";

import { WaitingChangesScreen } from "~/app/authenticated/WaitingChangesScreen";
import { openOutbox } from "~/tests/capture/openOutbox";
import { buildProp } from "~/tests/factories";
import { pressButton } from "~/tests/formSteps";
import { renderScreen } from "~/tests/renderScreen";
import { replyWithError, UPLOAD_ROUTE } from "~/tests/sync/StubApi";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

let outbox: Awaited<ReturnType<typeof openOutbox>>;

beforeEach(async () => {
  jest.mocked(useKeepAwake).mockClear();
  outbox = await openOutbox();
});

const renderWaitingChanges = () =>
  renderScreen(WaitingChangesScreen, { services: outbox.services });

it("says when everything is sent", async () => {
  await renderWaitingChanges();

  expect(screen.getByText("Everything is sent")).toBeOnTheScreen();
});

it("shows the progress of an upload", async () => {
  await outbox.queuePhoto();
  await renderWaitingChanges();

  await act(async () => outbox.api.findRequests(UPLOAD_ROUTE)[0]!.onProgress!(0.4));

  expect(screen.getByRole("progressbar", { name: "Clock" })).toHaveAccessibilityValue({ now: 40 });
});

it("names an unnamed capture by the number that its prop has received", async () => {
  const { propId } = await outbox.queueFailedPhoto("");
  outbox.api.addPage({ props: [buildProp({ id: propId, name: "", serialNumber: 7, photos: [] })] });
  await outbox.engine.pollProduction(outbox.productionId);

  await renderWaitingChanges();

  expect(screen.getByText("Prop 7")).toBeOnTheScreen();
});

it("keeps the screen awake while uploading", async () => {
  await outbox.queuePhoto();

  await renderWaitingChanges();

  expect(useKeepAwake).toHaveBeenCalled();
});

it("lets the screen sleep when only failed changes are left", async () => {
  await outbox.queueFailedPhoto();

  await renderWaitingChanges();

  expect(useKeepAwake).not.toHaveBeenCalled();
});

it("R12 gives the reason for a failed upload", async () => {
  await outbox.queueFailedPhoto();

  await renderWaitingChanges();

  expect(screen.getByText(/The server is having trouble/)).toBeOnTheScreen();
});

it("R12 retries one failed upload", async () => {
  await outbox.queueFailedPhoto("Clock");
  await outbox.queueFailedPhoto("Chair");
  await renderWaitingChanges();

  await pressButton("Retry Clock");

  expect(await screen.findAllByText("Uploading")).toHaveLength(1);
});

it("R12 retries every failed upload", async () => {
  await outbox.queueFailedPhoto("Clock");
  await outbox.queueFailedPhoto("Chair");
  await renderWaitingChanges();

  await pressButton("Retry all");

  await waitFor(() => expect(screen.getAllByText("Uploading")).toHaveLength(2));
});

it("keeps a photo until its discard is confirmed", async () => {
  const { photo } = await outbox.queueFailedPhoto();
  await renderWaitingChanges();

  await pressButton("Discard Clock");

  expect(await screen.findByText("Discard this photo?")).toBeOnTheScreen();
  expect(await outbox.services.files.exists(photo.fileName)).toBe(true);
});

it("says when a change was sent before its discard was confirmed", async () => {
  await outbox.queuePhoto();
  await renderWaitingChanges();
  await pressButton("Discard Clock");
  jest.spyOn(outbox.engine, "discardChange").mockResolvedValue(false);

  await pressButton("Discard");

  expect(await screen.findByText("Already sent, so it was not discarded")).toBeOnTheScreen();
});

it("discards a photo", async () => {
  await outbox.queueFailedPhoto();
  await renderWaitingChanges();

  await pressButton("Discard Clock");
  await pressButton("Discard");

  expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
});

it("saves rejected photos to another warehouse", async () => {
  await outbox.queueRejectedPhoto("Clock", replyWithError(404, "deleted"));
  await outbox.queueRejectedPhoto("Chair", replyWithError(404, "deleted"));
  await renderWaitingChanges();

  await pressButton("Save 2 photos elsewhere");
  await pressButton(/Stage B/);

  await screen.findByText("2 props added to Stage B.");
  const { warehouseCounts } = outbox.engine.store.getState().openProduction!;
  expect(warehouseCounts.get(outbox.warehouse.id)?.pulled).toBe(2);
});

it("copies the text of a rejected note", async () => {
  await outbox.queueRejectedNote("Shade is torn");
  await renderWaitingChanges();

  await pressButton("Copy text");

  expect(setStringAsync).toHaveBeenCalledWith("Shade is torn");
});

it("does not offer to save rejected notes as props", async () => {
  await outbox.queueRejectedNote("Shade is torn");
  await outbox.queueRejectedNote("Bulb is missing");

  await renderWaitingChanges();

  expect(screen.queryByRole("button", { name: /elsewhere/ })).toBeNull();
});
