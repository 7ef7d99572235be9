import { act, screen } from "@testing-library/react-native";

import { InviteScannerScreen } from "~/app/authenticated/InviteScannerScreen";
import { hideInvite, useInviteStore } from "~/hooks/useInviteStore";
import { createFakeServices } from "~/tests/fakeServices";
import { pressButton } from "~/tests/formSteps";
import { renderScreen } from "~/tests/renderScreen";

jest.mock("expo-camera", () => ({ useCameraPermissions: () => [{ granted: true }] }));
jest.mock("~/utils/haptics");

async function renderScanner() {
  const services = createFakeServices();
  const { hasGoneBack } = await renderScreen(InviteScannerScreen, { services });
  return { hasGoneBack, scanCode: (code: string) => act(async () => services.emitScan(code)) };
}

beforeEach(hideInvite);

it("closes and opens the join sheet with a scanned invite", async () => {
  const { scanCode, hasGoneBack } = await renderScanner();

  await scanCode("https://props.example.com/join/ABCD2345");

  expect(hasGoneBack()).toBe(true);
  expect(useInviteStore.getState().code).toBe("ABCD2345");
});

it("keeps scanning after a code that is no invite", async () => {
  const { scanCode, hasGoneBack } = await renderScanner();

  await scanCode("https://example.com/menu");

  expect(screen.getByText("Not an invite")).toBeOnTheScreen();
  expect(hasGoneBack()).toBe(false);
});

it("returns to the empty code field", async () => {
  await renderScanner();

  await pressButton("Type the code instead");

  expect(useInviteStore.getState().code).toBe("");
});
