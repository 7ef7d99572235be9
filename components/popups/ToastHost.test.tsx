import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import { Sheet } from "~/components/popups/Sheet";
import { hideToast, showToast } from "~/hooks/useToastStore";
import { renderComponent } from "~/tests/renderScreen";

const MESSAGE = "Lamp returned";

beforeEach(() => {
  hideToast();
  jest.clearAllMocks();
});

it("announces a toast on iOS, which has no live regions", async () => {
  await renderComponent(<></>);

  await act(() => showToast({ message: MESSAGE }));

  const expectedCalls = Platform.OS === "ios" ? [[MESSAGE]] : [];
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(expectedCalls);
});

it("shows a toast in a live region for TalkBack", async () => {
  await renderComponent(<></>);

  await act(() => showToast({ message: MESSAGE }));

  const [liveRegion] = screen.container.queryAll(
    ({ props }) => props.accessibilityLiveRegion === "polite",
  );
  expect(liveRegion).toHaveTextContent(MESSAGE);
});

it("keeps a toast's action within reach of screen readers above a sheet", async () => {
  await renderComponent(
    <Sheet title="Title" onClose={jest.fn()}>
      {null}
    </Sheet>,
  );

  await act(() => showToast({ message: MESSAGE, action: { label: "Undo", onPress: jest.fn() } }));

  expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
});
