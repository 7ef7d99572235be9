import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import { showToast } from "~/hooks/useToastStore";
import { renderComponent } from "~/tests/renderScreen";

const MESSAGE = "Lamp returned";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function showToastFor(elapsedMs: number, recommendedTimeoutMs: number) {
  jest
    .mocked(AccessibilityInfo.getRecommendedTimeoutMillis)
    .mockResolvedValue(recommendedTimeoutMs);
  await renderComponent(<></>);
  await act(() => showToast({ message: MESSAGE }));
  await act(() => jest.advanceTimersByTime(elapsedMs));
}

it("shows a toast for 6 seconds", async () => {
  await showToastFor(5999, 6000);
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTime(1));

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

it("keeps a toast for a longer accessibility timeout, which only Android has", async () => {
  await showToastFor(29_000, 30_000);

  expect(screen.queryAllByText(MESSAGE)).toHaveLength(Platform.OS === "android" ? 1 : 0);
});
