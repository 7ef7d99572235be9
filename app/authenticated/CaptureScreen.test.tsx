import { act, fireEvent, screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";

import {
  buildFiles,
  fakeCamera,
  fakeManipulator,
  fakePicker,
  pickPhotos,
} from "~/tests/capture/setUpCapture";

import { CaptureScreen } from "~/app/authenticated/CaptureScreen";
import { showToast } from "~/hooks/useToastStore";
import { mockBackButton } from "~/tests/backButton";
import { buildActor, buildDecor, buildWarehouse } from "~/tests/factories";
import { chooseOption, fillField, pressButton } from "~/tests/formSteps";
import {
  renderProductionScreen,
  type ProductionScreenOptions,
} from "~/tests/renderProductionScreen";
import { playHaptic } from "~/utils/haptics";

jest.mock("~/utils/haptics");

const warehouse = buildWarehouse({ name: "Stage B" });
const decor = buildDecor({ name: "Diner" });
const actor = buildActor({ name: "Detective" });

async function renderCapture(options: ProductionScreenOptions = {}) {
  const rendered = await renderProductionScreen(CaptureScreen, {
    params: { warehouseId: warehouse.id },
    warehouses: [warehouse],
    decors: [decor],
    actors: [actor],
    ...options,
  });
  return { ...rendered, getProps: () => rendered.getView().props };
}

async function fillInDetails() {
  await fillField("Name (optional)", "  Brass lamp ");
  await fireEvent.press(screen.getByRole("checkbox", { name: "Diner" }));
  await fireEvent.press(screen.getByRole("checkbox", { name: "Detective" }));
}

describe("camera", () => {
  it("stays open and counts the shots", async () => {
    await renderCapture();

    await pressButton("Take photo");
    await pressButton("Take photo");

    expect(await screen.findByText("2 photos")).toBeOnTheScreen();
  });

  it("gives haptic feedback on a shot", async () => {
    await renderCapture();
    jest.mocked(playHaptic).mockClear();

    await pressButton("Take photo");

    expect(playHaptic).toHaveBeenCalledWith("impact");
  });

  it("names the warehouse before the first shot", async () => {
    await renderCapture();

    expect(await screen.findByRole("button", { name: "Save to Stage B" })).toBeDisabled();
  });

  it("dismisses a toast, which would cover the shutter", async () => {
    showToast({ message: "Lamp returned" });

    await renderCapture();

    expect(screen.queryByText("Lamp returned")).not.toBeOnTheScreen();
  });

  it("turns the torch on", async () => {
    await renderCapture();

    await pressButton("Turn torch on");

    expect(screen.getByTestId("camera")).toHaveProp("enableTorch", true);
  });

  it("saves a shot to the preselected warehouse", async () => {
    const { getProps } = await renderCapture();

    await pressButton("Take photo");
    await pressButton("Save 1 prop to Stage B");

    await screen.findByText("Saved!");
    expect(getProps()).toMatchObject([{ warehouseId: warehouse.id, status: "pulled" }]);
  });

  it("waits for a running shot before it closes", async () => {
    const shot = Promise.withResolvers();
    fakeCamera.takePictureAsync.mockReturnValue(shot.promise);
    await renderCapture();

    void pressButton("Take photo");
    await screen.findByRole("button", { name: "Take photo", disabled: true });
    const closing = pressButton("Close");
    await act(async () => shot.resolve({ uri: "file:///cache/shot.jpg" }));
    await closing;

    expect(await screen.findByText("Pull 1 prop")).toBeOnTheScreen();
  });

  it("says when a shot failed", async () => {
    fakeCamera.takePictureAsync.mockRejectedValue(new Error("Capture failed"));
    await renderCapture();

    await pressButton("Take photo");

    expect(await screen.findByText(/That photo was not taken/)).toBeOnTheScreen();
  });

  it("says when storage is too full for a shot", async () => {
    const { services } = await renderCapture();
    jest.mocked(services.files.persist).mockRejectedValue(new Error("Disk full"));

    await pressButton("Take photo");

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  });

  it("offers the library when it does not start", async () => {
    fakeCamera.canMount = false;
    await renderCapture();

    await pickPhotos(buildFiles(1), "Choose from library");

    expect(await screen.findByText("Pull 1 prop")).toBeOnTheScreen();
  });

  it("R5 saves a full batch and reopens", async () => {
    const { getProps } = await renderCapture();
    await pickPhotos(buildFiles(29));
    await pressButton("Camera");
    await pressButton("Take photo");

    await pressButton("Save and keep shooting");

    await screen.findByRole("button", { name: "Take photo", disabled: false }, { timeout: 10_000 });
    expect(getProps()).toHaveLength(30);
  });
});

describe("a production without decors", () => {
  it("lets a Manager create one for the new prop", async () => {
    const { getProps } = await renderCapture({ role: "manager", decors: [] });
    await pickPhotos(buildFiles(1));

    await pressButton("Add a decor");
    await fillField("Find or add a decor", "Rooftop");
    await pressButton("Add “Rooftop”");
    await screen.findByRole("checkbox", { name: "Rooftop", checked: true });
    await pressButton("Save 1 prop to Stage B");

    await screen.findByText("Saved!");
    expect(getProps()).toMatchObject([{ decorId: expect.any(String) }]);
  });

  it("shows a Member no decor field", async () => {
    await renderCapture({ role: "member", decors: [] });

    await pickPhotos(buildFiles(1));

    await screen.findByRole("heading", { name: "Actor" });
    expect(screen.queryByRole("heading", { name: "Decor" })).not.toBeOnTheScreen();
  });
});

describe("R11 camera access", () => {
  it("returns from the permission notice to the form on Android's back button", async () => {
    fakeCamera.isGranted = false;
    const pressBackButton = mockBackButton();
    await renderCapture();
    await pickPhotos(buildFiles(1), "Choose from library");
    await pressButton("Camera");

    await pressBackButton();

    expect(screen.queryAllByText("Pull 1 prop")).toHaveLength(Platform.OS === "android" ? 1 : 0);
  });

  it("offers Settings when camera access is denied", async () => {
    fakeCamera.isGranted = false;
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
    await renderCapture();

    await pressButton("Open Settings");

    expect(openSettings).toHaveBeenCalled();
  });

  it("keeps the library available when camera access is denied", async () => {
    fakeCamera.isGranted = false;
    await renderCapture();

    await pickPhotos(buildFiles(2), "Choose from library");

    expect(await screen.findByText("Pull 2 props")).toBeOnTheScreen();
  });

  it("opens the camera after access was granted in Settings", async () => {
    fakeCamera.isGranted = false;
    const { services } = await renderCapture();

    fakeCamera.isGranted = true;
    await act(async () => services.setForeground(true));

    expect(screen.getByRole("button", { name: "Take photo" })).toBeOnTheScreen();
  });
});

describe("details", () => {
  it("limits the library to the remaining capacity of the batch", async () => {
    await renderCapture();
    await pressButton("Take photo");

    await pickPhotos(buildFiles(1));

    expect(fakePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ selectionLimit: 29 }),
    );
  });

  it("saves the trimmed name, the decor and the actor", async () => {
    const { getProps } = await renderCapture();
    await pickPhotos(buildFiles(1));

    await fillInDetails();
    await pressButton("Save 1 prop to Stage B");

    await screen.findByText("Saved!");
    expect(getProps()).toMatchObject([
      { name: "Brass lamp", decorId: decor.id, actorId: actor.id },
    ]);
  });

  it("asks for a warehouse when none was preselected", async () => {
    await renderCapture({ params: {} });
    await pickPhotos(buildFiles(1));

    await pressButton("Save 1 prop");

    expect(screen.getByText("Choose a warehouse, or Decide later")).toBeOnTheScreen();
  });

  it("saves to Unassigned with Decide later", async () => {
    const { getProps } = await renderCapture();
    await pickPhotos(buildFiles(1));

    await chooseOption("Decide later");
    await pressButton("Save 1 prop");

    await screen.findByText("Saved!");
    expect(getProps()).toMatchObject([{ warehouseId: null }]);
  });

  it("does not save a name that is too long", async () => {
    const { getProps } = await renderCapture();
    await pickPhotos(buildFiles(1));

    await fillField("Name (optional)", "x".repeat(81));
    await pressButton("Save 1 prop to Stage B");

    expect(screen.getAllByText("Use at most 80 characters")).not.toHaveLength(0);
    expect(getProps()).toEqual([]);
  });

  it("removes a photo", async () => {
    await renderCapture();
    await pickPhotos(buildFiles(2));

    await pressButton("Remove photo 2");

    expect(await screen.findByText("Pull 1 prop")).toBeOnTheScreen();
  });

  it("asks before discarding photos", async () => {
    const { hasGoneBack } = await renderCapture();
    await pickPhotos(buildFiles(2));
    await screen.findByText("Pull 2 props");

    await pressButton("Close");

    expect(await screen.findByText("Discard 2 photos?")).toBeOnTheScreen();
    expect(hasGoneBack()).toBe(false);
  });
});

describe("saving", () => {
  it("R5 shows the progress of compression", async () => {
    await renderCapture();
    await pickPhotos(buildFiles(3));
    fakeManipulator.save.mockResolvedValueOnce(null).mockReturnValue(new Promise(() => {}));

    await pressButton("Save 3 props to Stage B");

    expect(await screen.findByLabelText("Preparing photo 2 of 3")).toBeOnTheScreen();
  });

  it("keeps warehouse, decor and actor, but not the name, for Pull another", async () => {
    const { getProps } = await renderCapture();
    await pickPhotos(buildFiles(1));
    await fillInDetails();
    await pressButton("Save 1 prop to Stage B");

    await pressButton("Pull another");
    await pressButton("Take photo");
    await pressButton("Save 1 prop to Stage B");

    await screen.findByText("Saved!");
    expect(getProps().find(({ name }) => name === "")).toMatchObject({
      warehouseId: warehouse.id,
      decorId: decor.id,
      actorId: actor.id,
    });
  });

  it("goes back with Done", async () => {
    const { hasGoneBack } = await renderCapture();
    await pressButton("Take photo");
    await pressButton("Save 1 prop to Stage B");

    await pressButton("Done");

    expect(hasGoneBack()).toBe(true);
  });
});

it("gives the preview the photo's ratio, so that Android does not crop it", async () => {
  await renderCapture();

  expect(await screen.findByTestId("camera")).toHaveProp("ratio", "4:3");
});
