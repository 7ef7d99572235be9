import { screen } from "@testing-library/react-native";

import { ErrorText } from "~/components/common/ErrorText";
import { Notice } from "~/components/common/Notice";
import { SwitchRow } from "~/components/common/SwitchRow";
import { TextField } from "~/components/common/TextField";
import { Sheet } from "~/components/popups/Sheet";
import { renderComponent } from "~/tests/renderScreen";
import { i18n } from "~/utils/i18n";

// Browsers and Testing Library accept `aria-*` props that native views ignore, so these tests name
// the props that iOS and Android read.

afterEach(() => i18n.changeLanguage("en"));

describe("SwitchRow", () => {
  beforeEach(() =>
    renderComponent(<SwitchRow icon="alert" label="Damaged" isOn={false} onChange={jest.fn()} />),
  );

  it("labels the native switch", () => {
    expect(screen.getByLabelText("Damaged")).toHaveProp("accessibilityLabel", "Damaged");
  });

  it("centres the switch in its row", () => {
    expect(screen.getByLabelText("Damaged")).toHaveStyle({ alignSelf: "center" });
  });
});

it("shows an error in a live region for TalkBack", async () => {
  await renderComponent(<ErrorText message="Wrong password" />);

  expect(screen.getByText("Wrong password")).toHaveProp("accessibilityLiveRegion", "polite");
});

it("keeps a notice's live region from being flattened", async () => {
  await renderComponent(<Notice message="Offline" />);

  expect(screen.getByText("Offline").parent).toHaveProp("collapsable", false);
});

it("makes the view with a sheet's escape handler modal for VoiceOver", async () => {
  await renderComponent(
    <Sheet title="Title" onClose={jest.fn()}>
      {null}
    </Sheet>,
  );

  const [dialog] = screen.container.queryAll(({ props }) => "onAccessibilityEscape" in props);
  expect(dialog).toHaveProp("accessibilityViewIsModal", true);
});

it.each([
  ["next", "Weiter"],
  ["done", "Fertig"],
] as const)("translates the %s button above a number pad", async (returnKeyType, expectedLabel) => {
  await i18n.changeLanguage("de");

  await renderComponent(
    <TextField label="Telefon" inputMode="tel" returnKeyType={returnKeyType} />,
  );

  expect(screen.getByLabelText("Telefon")).toHaveProp(
    "inputAccessoryViewButtonLabel",
    expectedLabel,
  );
});
