import { act, screen } from "@testing-library/react-native";
import { useCameraPermissions } from "expo-camera";
import { randomUUID } from "node:crypto";

import { ScannerScreen } from "~/app/authenticated/ScannerScreen";
import { showInvite } from "~/hooks/useInviteStore";
import { buildProp, buildWarehouse } from "~/tests/factories";
import { chooseOption, pressButton } from "~/tests/formSteps";
import { renderProductionScreen } from "~/tests/renderProductionScreen";
import { playHaptic } from "~/utils/haptics";

jest.mock("expo-camera", () => ({ useCameraPermissions: jest.fn() }));
jest.mock("~/hooks/useInviteStore");
jest.mock("~/utils/haptics");

const stage = buildWarehouse({ name: "Stage B" });
const greens = buildWarehouse({ name: "Greens" });
const lamp = buildProp({ name: "Lamp", warehouseId: stage.id });
const clock = buildProp({ name: "Clock", warehouseId: stage.id, status: "missing" });
const chair = buildProp({ name: "Chair", warehouseId: stage.id, status: "returned" });
const fern = buildProp({ name: "Fern", warehouseId: greens.id });
const STAGE_PARAMS = { warehouseId: stage.id };

async function renderScanner(params?: object) {
  const { services, onNavigate, getView } = await renderProductionScreen(ScannerScreen, {
    warehouses: [stage, greens],
    props: [lamp, clock, chair, fern],
    params,
  });
  const scanCode = (code: string) => act(async () => services.emitScan(code));
  return {
    services,
    onNavigate,
    scanCode,
    scanLabel: ({ id }: { id: string }) => scanCode(`pullsheet://props/${id}`),
    getStatus: ({ id }: { id: string }) => getView().propsById.get(id)?.status,
  };
}

function mockCameraPermission({ granted }: { granted: boolean }) {
  jest.mocked(useCameraPermissions).mockReturnValue([{ granted }, jest.fn(), jest.fn()] as never);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockCameraPermission({ granted: true });
  // A slow test run must not look like a label that has left the view.
  jest.spyOn(Date, "now").mockReturnValue(Date.UTC(2027, 0, 10));
});

describe("Look up", () => {
  it("opens the prop without changing it", async () => {
    const { scanLabel, onNavigate, getStatus } = await renderScanner();

    await scanLabel(lamp);

    expect(onNavigate).toHaveBeenCalledWith("PropDetail", { propId: lamp.id });
    expect(getStatus(lamp)).toBe("pulled");
  });

  it("passes an invite link to the join dialog", async () => {
    const { scanCode } = await renderScanner();

    await scanCode("https://api.example.com/join/WXYZ2345");

    expect(showInvite).toHaveBeenCalledWith("WXYZ2345");
  });

  it("says that a foreign code is unknown", async () => {
    const { scanCode } = await renderScanner();

    await scanCode("https://example.com/menu");

    expect(screen.getByText("Unknown code")).toBeVisible();
  });

  it("says that a label without a prop is unknown", async () => {
    const { scanLabel } = await renderScanner();

    await scanLabel({ id: randomUUID() });

    expect(await screen.findByText("Unknown label")).toBeVisible();
  });
});

describe("Return", () => {
  it("counts a scanned prop as back while offline", async () => {
    const { services, scanLabel } = await renderScanner(STAGE_PARAMS);
    await act(async () => services.setOnline(false));

    await scanLabel(lamp);

    expect(await screen.findByText("2 of 3 back")).toBeVisible();
  });

  it("acts once on a label that stays in view", async () => {
    const { scanLabel } = await renderScanner(STAGE_PARAMS);
    await scanLabel(lamp);
    await screen.findByText("Returned");

    await scanLabel(lamp);

    expect(jest.mocked(playHaptic).mock.calls).toEqual([["success"]]);
  });

  it("restores the previous status on Undo", async () => {
    const { scanLabel, getStatus } = await renderScanner(STAGE_PARAMS);
    await scanLabel(clock);

    await pressButton("Undo");

    await screen.findByText("Missing");
    expect(getStatus(clock)).toBe("missing");
  });

  it("does not return an undone prop again while its label is in view", async () => {
    const { scanLabel, getStatus } = await renderScanner(STAGE_PARAMS);
    await scanLabel(lamp);
    await pressButton("Undo");
    await screen.findByText("Pulled");

    await scanLabel(lamp);

    expect(getStatus(lamp)).toBe("pulled");
  });

  it("warns that a prop is already back", async () => {
    const { scanLabel } = await renderScanner(STAGE_PARAMS);

    await scanLabel(chair);

    expect(screen.getByText("Already back")).toBeVisible();
    expect(playHaptic).toHaveBeenCalledWith("warning");
  });

  it("leaves a prop of another warehouse out and names that warehouse", async () => {
    const { scanLabel, getStatus } = await renderScanner(STAGE_PARAMS);

    await scanLabel(fern);

    expect(screen.getByText("Belongs to Greens")).toBeVisible();
    expect(getStatus(fern)).toBe("pulled");
  });

  it("returns a prop of another warehouse on request", async () => {
    const { scanLabel, getStatus } = await renderScanner(STAGE_PARAMS);
    await scanLabel(fern);

    await pressButton("Return anyway");

    await screen.findByText("Returned");
    expect(getStatus(fern)).toBe("returned");
  });

  it("covers every warehouse when none was chosen", async () => {
    const { scanLabel } = await renderScanner();
    await chooseOption("Return");

    await scanLabel(fern);

    expect(await screen.findByText("2 of 4 back")).toBeVisible();
  });

  it("reports a return that could not be stored", async () => {
    const { services, scanLabel, getStatus } = await renderScanner(STAGE_PARAMS);
    jest.spyOn(services.keyValueStore, "setItem").mockRejectedValue(new Error("Disk full"));

    await scanLabel(lamp);

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(getStatus(lamp)).toBe("pulled");
  });
});

it("R11 offers Settings when the camera is denied", async () => {
  mockCameraPermission({ granted: false });

  await renderScanner();

  expect(screen.getByRole("button", { name: "Open Settings" })).toBeVisible();
});
