import { fireEvent, screen, within } from "@testing-library/react-native";

import { ChangePasswordScreen } from "~/app/authenticated/ChangePasswordScreen";
import { DeleteAccountScreen } from "~/app/authenticated/DeleteAccountScreen";
import { WarehouseFormScreen } from "~/app/authenticated/WarehouseFormScreen";
import { ForgotPasswordScreen } from "~/app/ForgotPasswordScreen";
import { SignInScreen } from "~/app/SignInScreen";
import { SignUpScreen } from "~/app/SignUpScreen";
import { Button } from "~/components/common/Button";
import { ScrollBody } from "~/components/common/ScrollBody";
import { CreateProductionSheet } from "~/components/popups/CreateProductionSheet";
import { renderProductionScreen } from "~/tests/renderProductionScreen";
import { renderComponent } from "~/tests/renderScreen";

// The library's mock renders plain views. Host components with their names can be queried.
jest.mock("react-native-keyboard-controller", () => ({
  ...jest.requireActual("react-native-keyboard-controller/jest"),
  KeyboardAvoidingView: "KeyboardAvoidingView",
  KeyboardAwareScrollView: "KeyboardAwareScrollView",
  KeyboardStickyView: "KeyboardStickyView",
}));

function queryAllByType(type: string, ancestor = screen.container) {
  return ancestor.queryAll((element) => element.type === type);
}

function getByType(type: string) {
  const elements = queryAllByType(type);
  expect(elements).toHaveLength(1);
  return elements[0]!;
}

function renderBodyWithFooter() {
  const footer = <Button label="Save" onPress={jest.fn()} />;
  return renderComponent(<ScrollBody footer={footer}>{null}</ScrollBody>);
}

it.each([
  ["sign-in", SignInScreen, 2],
  ["sign-up", SignUpScreen, 3],
  ["forgot password", ForgotPasswordScreen, 1],
  ["change password", ChangePasswordScreen, 2],
  ["delete account", DeleteAccountScreen, 1],
  ["warehouse form", WarehouseFormScreen, 3],
])("scrolls the fields of the %s screen above the keyboard", async (_, Screen, fieldCount) => {
  await renderProductionScreen(Screen, { params: {} });

  const scrollView = getByType("KeyboardAwareScrollView");

  expect(queryAllByType("TextInput", scrollView)).toHaveLength(fieldCount);
});

it("keeps a screen's footer above the keyboard", async () => {
  await renderBodyWithFooter();

  const footer = within(getByType("KeyboardStickyView"));

  expect(footer.getByRole("button", { name: "Save" })).toBeOnTheScreen();
});

it("scrolls the focused field clear of the footer", async () => {
  const footerHeight = 120;
  await renderBodyWithFooter();

  await fireEvent(getByType("KeyboardStickyView"), "layout", {
    nativeEvent: { layout: { height: footerHeight } },
  });

  expect(getByType("KeyboardAwareScrollView").props.bottomOffset).toBeGreaterThan(footerHeight);
});

it("passes the first tap to a button while the keyboard is open", async () => {
  await renderBodyWithFooter();

  expect(getByType("KeyboardAwareScrollView")).toHaveProp("keyboardShouldPersistTaps", "handled");
});

it("lifts a sheet's field above the keyboard", async () => {
  await renderComponent(<CreateProductionSheet onClose={jest.fn()} onCreated={jest.fn()} />);

  expect(queryAllByType("TextInput", getByType("KeyboardAvoidingView"))).toHaveLength(1);
});
