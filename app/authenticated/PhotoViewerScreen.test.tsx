import { fireEvent, screen } from "@testing-library/react-native";

import { PhotoViewerScreen } from "~/app/authenticated/PhotoViewerScreen";
import { buildPhoto, buildProp } from "~/tests/factories";
import { createFakeServices } from "~/tests/fakeServices";
import { openTestProduction } from "~/tests/openTestProduction";
import { renderScreen } from "~/tests/renderScreen";

const OTHER_USER_ID = "another-user";

async function renderPhotoViewer(role, prop) {
  const services = createFakeServices();
  const { productionId } = await openTestProduction(services, { role, props: [prop] });
  await renderScreen(PhotoViewerScreen, {
    services,
    productionId,
    params: { propId: prop.id, photoIndex: 0 },
  });
}

it("R4 offers a Member no deletion of another user's photo", async () => {
  await renderPhotoViewer(
    "member",
    buildProp({ photos: [buildPhoto({ uploadedBy: OTHER_USER_ID })] }),
  );

  expect(screen.queryByRole("button", { name: "Delete photo" })).toBeNull();
});

it("R4 offers a Manager the deletion of another user's photo", async () => {
  await renderPhotoViewer(
    "manager",
    buildProp({ photos: [buildPhoto({ uploadedBy: OTHER_USER_ID })] }),
  );

  expect(screen.getByRole("button", { name: "Delete photo" })).toBeOnTheScreen();
});

it("R4 offers to delete the prop instead of its last photo", async () => {
  await renderPhotoViewer("member", buildProp());

  await fireEvent.press(screen.getByRole("button", { name: "Delete photo" }));

  expect(await screen.findByRole("button", { name: "Delete prop instead" })).toBeOnTheScreen();
});

it("R4 does not offer to delete a prop that belongs to another user", async () => {
  await renderPhotoViewer("member", buildProp({ createdBy: OTHER_USER_ID }));

  await fireEvent.press(screen.getByRole("button", { name: "Delete photo" }));
  await screen.findByText("This is the only photo");

  expect(screen.queryByRole("button", { name: "Delete prop instead" })).toBeNull();
});
