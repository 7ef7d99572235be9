import { act, screen } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo, BackHandler, Platform } from "react-native";

import { Button } from "~/components/common/Button";
import { Sheet } from "~/components/popups/Sheet";
import { useSheetStore } from "~/hooks/useSheetStore";
import { pressButton } from "~/tests/formSteps";
import { renderComponent } from "~/tests/renderScreen";
import { navigationRef } from "~/utils/navigation";

/** Mounts the sheet after the navigator, which has a back button listener of its own. */
function SheetOpener({ onClose }: { onClose: () => void }) {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) return <Button label="Open" onPress={() => setIsOpen(true)} />;
  return (
    <Sheet title="Title" onClose={onClose}>
      {null}
    </Sheet>
  );
}

it("closes on the hardware back button, which only Android has", async () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  const onClose = jest.fn();
  await renderComponent(<SheetOpener onClose={onClose} />);
  await pressButton("Open");

  // BackHandler calls the latest listener first and stops at the first that returns true.
  const listeners = addEventListener.mock.calls.map(([, listener]) => listener).reverse();
  await act(() => listeners.some((listener) => listener()));

  expect(onClose).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});

it("stops hiding the screen from screen readers once it is closed", async () => {
  await renderComponent(
    <Sheet title="Title" onClose={jest.fn()}>
      {null}
    </Sheet>,
  );

  await screen.unmount();

  expect(useSheetStore.getState().openCount).toBe(0);
});

it("hides while another screen covers its own", async () => {
  await renderComponent(
    <Sheet title="Title" onClose={jest.fn()}>
      {null}
    </Sheet>,
  );

  await act(() => navigationRef.navigate("Previous" as never));

  expect(screen.queryByRole("heading", { name: "Title" })).not.toBeOnTheScreen();
  expect(useSheetStore.getState().openCount).toBe(0);
});

it("announces its title", async () => {
  await renderComponent(
    <Sheet title="Delete prop?" onClose={jest.fn()}>
      {null}
    </Sheet>,
  );

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Delete prop?");
});
