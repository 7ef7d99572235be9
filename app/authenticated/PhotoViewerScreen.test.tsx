import { screen } from "@testing-library/react-native";

import { PhotoViewerScreen } from "~/app/authenticated/PhotoViewerScreen";
import { buildPhoto, buildProp } from "~/tests/factories";
import { pressButton } from "~/tests/formSteps";
import { renderProductionScreen } from "~/tests/renderProductionScreen";
import type { Role, ServerProp } from "~/types/entities";

const OTHER_USER_ID = "another-user";

function renderPhotoViewer(role: Role, prop: ServerProp) {
  const params = { propId: prop.id, photoIndex: 0 };
  return renderProductionScreen(PhotoViewerScreen, { role, props: [prop], params });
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

  await pressButton("Delete photo");

  expect(await screen.findByRole("button", { name: "Delete prop instead" })).toBeOnTheScreen();
});

it("R4 does not offer to delete a prop that belongs to another user", async () => {
  await renderPhotoViewer("member", buildProp({ createdBy: OTHER_USER_ID }));

  await pressButton("Delete photo");
  await screen.findByText("This is the only photo");

  expect(screen.queryByRole("button", { name: "Delete prop instead" })).toBeNull();
});
