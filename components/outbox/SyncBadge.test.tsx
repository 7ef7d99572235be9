import { screen } from "@testing-library/react-native";

import { SyncBadge } from "~/components/outbox/SyncBadge";
import { useProp } from "~/hooks/useOpenProduction";
import { openOutbox } from "~/tests/capture/openOutbox";
import { pressButton } from "~/tests/formSteps";
import { renderComponent } from "~/tests/renderScreen";

function PropBadge({ propId }: { propId: string }) {
  return <SyncBadge prop={useProp(propId)!} />;
}

it("marks a prop whose photo waits", async () => {
  const { services, queuePhoto } = await openOutbox();
  const { propId } = await queuePhoto();

  await renderComponent(<PropBadge propId={propId} />, { services });

  expect(screen.getByText("Waiting to upload")).toBeOnTheScreen();
});

it("R12 retries a failed upload on a tap", async () => {
  const { services, queueFailedPhoto } = await openOutbox();
  const { propId } = await queueFailedPhoto();
  await renderComponent(<PropBadge propId={propId} />, { services });

  await pressButton("Retry upload");

  expect(await screen.findByText("Waiting to upload")).toBeOnTheScreen();
});
