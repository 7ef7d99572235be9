import { act, screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo, Keyboard, Platform } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { Button } from "~/components/common/Button";
import { Sheet } from "~/components/popups/Sheet";
import { darkTheme } from "~/constants/theme";
import { usePreferencesStore } from "~/hooks/usePreferencesStore";
import { useSheetStore } from "~/hooks/useSheetStore";
import { mockBackButton } from "~/tests/backButton";
import { pressButton } from "~/tests/formSteps";
import { renderComponent } from "~/tests/renderScreen";
import { navigationRef } from "~/utils/navigation";

function EmptySheet({ title = "Title", onClose = () => {} }) {
  return (
    <Sheet title={title} onClose={onClose}>
      {null}
    </Sheet>
  );
}

/** Mounts the sheet after the navigator, which has a back button listener of its own. */
function SheetOpener({ onClose }: { onClose?: () => void }) {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) return <Button label="Open" onPress={() => setIsOpen(true)} />;
  return <EmptySheet onClose={onClose ?? (() => setIsOpen(false))} />;
}

async function openAndCloseSheet() {
  await renderComponent(<SheetOpener />);
  await pressButton("Open");
  await pressButton("Close");
}

function queryPanelTitle() {
  return screen.queryByText("Title", { includeHiddenElements: true });
}

it("closes on the hardware back button, which only Android has", async () => {
  const pressBackButton = mockBackButton();
  const onClose = jest.fn();
  await renderComponent(<SheetOpener onClose={onClose} />);
  await pressButton("Open");

  await pressBackButton();

  expect(onClose).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});

describe("while it animates out", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it("is still drawn", async () => {
    await openAndCloseSheet();

    expect(queryPanelTitle()).toBeOnTheScreen();
  });

  it("is hidden from screen readers", async () => {
    await openAndCloseSheet();

    expect(screen.queryByRole("heading", { name: "Title" })).not.toBeOnTheScreen();
  });

  it("lets taps through to the screen", async () => {
    await openAndCloseSheet();

    expect(screen.getByLabelText("Title", { includeHiddenElements: true })).toHaveStyle({
      pointerEvents: "none",
    });
  });
});

it("is removed after its exit animation", async () => {
  await openAndCloseSheet();

  await waitFor(() => expect(queryPanelTitle()).not.toBeOnTheScreen());
});

it("dismisses the keyboard when it closes", async () => {
  await renderComponent(<SheetOpener />);
  await pressButton("Open");
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await pressButton("Close");

  expect(dismissKeyboard).toHaveBeenCalled();
});

it("stops hiding the screen from screen readers once it is closed", async () => {
  await renderComponent(<EmptySheet />);

  await screen.unmount();

  expect(useSheetStore.getState().openCount).toBe(0);
});

it("hides while another screen covers its own", async () => {
  await renderComponent(<EmptySheet />);

  await act(() => navigationRef.navigate("Previous" as never));

  expect(screen.queryByRole("heading", { name: "Title" })).not.toBeOnTheScreen();
  expect(useSheetStore.getState().openCount).toBe(0);
});

it("announces its title", async () => {
  await renderComponent(<EmptySheet title="Delete prop?" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Delete prop?");
});

it("takes the theme of its screen, not of the app", async () => {
  usePreferencesStore.setState({ theme: "light" });

  await renderComponent(
    <ThemeProvider theme={darkTheme}>
      <EmptySheet />
    </ThemeProvider>,
  );

  expect(screen.getByText("Title")).toHaveStyle({ color: darkTheme.colors.onSurface });
});
