import { screen, waitFor } from "@testing-library/react-native";

import { BROKEN_FILE, buildFiles, pickPhotos } from "~/tests/capture/setUpCapture";

import { AddPhotos } from "~/components/capture/AddPhotos";
import { buildProp } from "~/tests/factories";
import { createFakeServices } from "~/tests/fakeServices";
import { pressButton } from "~/tests/formSteps";
import { openTestProduction } from "~/tests/openTestProduction";
import { renderComponent } from "~/tests/renderScreen";

async function renderAddPhotos() {
  const services = createFakeServices();
  const prop = buildProp();
  const onClose = jest.fn();
  const { engine, productionId } = await openTestProduction(services, { props: [prop] });
  await renderComponent(<AddPhotos propId={prop.id} onClose={onClose} />, {
    services,
    productionId,
  });
  const getPhotos = () => engine.store.getState().openProduction!.propsById.get(prop.id)!.photos;
  return { onClose, getPhotos };
}

it("adds library photos to the prop at once", async () => {
  const { onClose, getPhotos } = await renderAddPhotos();

  await pickPhotos(buildFiles(2));

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(getPhotos()).toHaveLength(3);
});

it("adds camera shots to the prop", async () => {
  const { onClose, getPhotos } = await renderAddPhotos();

  await pressButton("Camera");
  await pressButton("Take photo");
  await pressButton("Add 1 photo");

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(getPhotos()).toHaveLength(2);
});

it("stays open to say that a file was left out", async () => {
  const { onClose } = await renderAddPhotos();

  await pickPhotos([BROKEN_FILE, ...buildFiles(1)]);

  expect(await screen.findByText(/^1 file could not be added/)).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it("asks before discarding a shot", async () => {
  await renderAddPhotos();
  await pressButton("Camera");
  await pressButton("Take photo");
  await pressButton("Review");

  await pressButton("Close");

  expect(await screen.findByText("Discard 1 photo?")).toBeOnTheScreen();
});
