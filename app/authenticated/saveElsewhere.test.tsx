import { screen } from "@testing-library/react-native";

import { WaitingChangesScreen } from "~/app/authenticated/WaitingChangesScreen";
import { openOutbox } from "~/tests/capture/openOutbox";
import { renderScreen } from "~/tests/renderScreen";
import { replyWithError } from "~/tests/sync/StubApi";

async function renderRejectedPhotos(status: number, errorCode: string) {
  const { services, queueRejectedPhoto } = await openOutbox();
  await queueRejectedPhoto("Clock", replyWithError(status, errorCode));
  await queueRejectedPhoto("Chair", replyWithError(status, errorCode));
  await renderScreen(WaitingChangesScreen, { services });
  await screen.findByRole("button", { name: "Discard Clock" });
}

it.each(["invalid_image", "heic_not_supported", "too_many_pixels"])(
  "does not offer to save photos elsewhere that are refused as %s",
  async (errorCode) => {
    await renderRejectedPhotos(422, errorCode);

    expect(screen.queryAllByRole("button", { name: /elsewhere/ })).toEqual([]);
  },
);

it("offers to save photos again that exceeded an upload limit", async () => {
  await renderRejectedPhotos(413, "too_large");

  expect(screen.getByRole("button", { name: "Save 2 photos elsewhere" })).toBeOnTheScreen();
});
