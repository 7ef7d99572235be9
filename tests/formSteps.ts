import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl, type RefreshControlProps } from "react-native";

/** Waits until the control is enabled, since a press on a disabled one does nothing. */
export async function pressByRole(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressByRole("button", name);
}

export function chooseOption(name: string | RegExp) {
  return pressByRole("radio", name);
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses the open sheet's button when the screen behind it has one with the same name. */
export async function pressSheetButton(name: string) {
  await fireEvent.press((await screen.findAllByRole("button", { name })).at(-1)!);
}

export function pullToRefresh() {
  // React Native's mock of RefreshControl keeps its latest instance.
  const { latestRef } = RefreshControl as unknown as { latestRef: { props: RefreshControlProps } };
  return act(async () => latestRef.props.onRefresh!());
}
