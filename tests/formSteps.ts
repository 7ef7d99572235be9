import { fireEvent, screen } from "@testing-library/react-native";

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("button", { name }));
}

export async function chooseOption(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("radio", { name }));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses the open sheet's button when the screen behind it has one with the same name. */
export async function pressSheetButton(name: string) {
  await fireEvent.press((await screen.findAllByRole("button", { name })).at(-1)!);
}
