import { act, screen } from "@testing-library/react-native";

import { ProductionSettingsScreen } from "~/app/authenticated/ProductionSettingsScreen";
import { USER_ID, buildDecor, buildMember, buildProp } from "~/tests/factories";
import { chooseOption, fillField, pressButton, pressSheetButton } from "~/tests/formSteps";
import {
  renderProductionScreen,
  type ProductionScreenOptions,
} from "~/tests/renderProductionScreen";
import { replyWithJson } from "~/tests/sync/StubApi";

const admin = buildMember({ userId: USER_ID, displayName: "Prop Master", role: "admin" });
const dresser = buildMember({ displayName: "Set Dresser" });
const diner = buildDecor({ name: "Diner" });

function renderSettings(options: ProductionScreenOptions = {}) {
  return renderProductionScreen(ProductionSettingsScreen, {
    members: [{ ...admin, role: options.role ?? "admin" }, dresser],
    decors: [diner],
    ...options,
  });
}

describe("R3 controls by role", () => {
  const MANAGER_CONTROLS = ["Add decor", "Add actor", "Remove Diner"];
  const ADMIN_CONTROLS = ["Regenerate code", /^Set Dresser/, /^Currency/, "Delete production"];

  it.each([
    ["admin", [...MANAGER_CONTROLS, ...ADMIN_CONTROLS]],
    ["manager", MANAGER_CONTROLS],
    ["member", []],
  ] as const)("shows the %s only the permitted controls", async (role, expectedControls) => {
    await renderSettings({ role });

    const controls = [...MANAGER_CONTROLS, ...ADMIN_CONTROLS].filter((name) =>
      screen.queryByRole("button", { name }),
    );
    expect(controls).toEqual(expectedControls);
  });
});

it("shows the user's own role", async () => {
  await renderSettings({ role: "manager" });

  expect(screen.getByText("Your role: Manager")).toBeOnTheScreen();
});

it("says what needs a connection while offline", async () => {
  const { services } = await renderSettings();

  await act(() => services.setOnline(false));

  expect(await screen.findByText(/other changes here need a connection/)).toBeOnTheScreen();
});

describe("invite", () => {
  it("shares the link and the code", async () => {
    const { services } = await renderSettings();

    await pressButton("Share link");

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      "Join “Night Shift” on Pullsheet: https://api.example.com/join/ABCD2345 (invite code ABCD-2345)",
    );
  });

  it("shows a QR code", async () => {
    await renderSettings();

    await pressButton("QR code");

    expect(await screen.findByRole("img", { name: "QR code" })).toBeOnTheScreen();
  });
});

describe("crew", () => {
  it("collapses a long list until asked", async () => {
    const runners = Array.from({ length: 9 }, () => buildMember({ displayName: "Runner" }));
    await renderSettings({ members: [admin, ...runners] });
    expect(screen.getAllByText("Runner")).toHaveLength(4);

    await pressButton("Show all 10");

    expect(screen.getAllByText("Runner")).toHaveLength(9);
  });

  it("keeps the role sheet open with the error of a failed change", async () => {
    const { api } = await renderSettings();
    api.respond(/^PATCH /, new Error("Network request failed"));

    await pressButton(/^Set Dresser/);
    await chooseOption(/^Manager/);

    expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();
  });

  it("R3 offers the sole Admin no other role", async () => {
    await renderSettings();

    await pressButton(/^Prop Master/);

    expect(await screen.findAllByRole("radio")).toHaveLength(1);
  });

  it("asks before an Admin gives up their own role", async () => {
    const { api } = await renderSettings({ members: [admin, { ...dresser, role: "admin" }] });

    await pressButton(/^Prop Master/);
    await chooseOption(/^Member/);

    expect(await screen.findByText("Change your role to Member?")).toBeOnTheScreen();
    expect(api.findRequests(/^PATCH /)).toEqual([]);
  });

  it("offers to regenerate the code after a removal", async () => {
    const { api } = await renderSettings();
    api.respond(/^DELETE /, replyWithJson());

    await pressButton(/^Set Dresser/);
    await pressButton("Remove from production");
    await pressButton("Remove");

    expect(await screen.findByText(/^Set Dresser was removed/)).toBeOnTheScreen();
  });
});

describe("decors and actors", () => {
  it("lists a new actor at once", async () => {
    await renderSettings();

    await pressButton("Add actor");
    await fillField("Actor or character name", "Night cook");
    await pressButton("Add");

    expect(await screen.findByRole("button", { name: "Remove Night cook" })).toBeOnTheScreen();
  });

  it("refuses a name that is already listed", async () => {
    await renderSettings();

    await pressButton("Add decor");
    await fillField("Decor name", " diner");
    await pressButton("Add");

    expect(await screen.findByText("That name is already in the list")).toBeOnTheScreen();
  });

  it("R9 says how many props lose their decor", async () => {
    const props = [buildProp({ decorId: diner.id }), buildProp({ decorId: diner.id }), buildProp()];
    await renderSettings({ props });

    await pressButton("Remove Diner");

    expect(await screen.findByText(/cleared from 2 props/)).toBeOnTheScreen();
  });
});

describe("leaving and deleting", () => {
  it("R3 tells the sole Admin to appoint another Admin before leaving", async () => {
    await renderSettings();

    await pressButton("Leave production");

    expect(await screen.findByText(/Make someone else Admin first/)).toBeOnTheScreen();
  });

  it("says how many props a deletion removes", async () => {
    await renderSettings({ props: [buildProp(), buildProp()] });

    await pressButton("Delete production");

    expect(await screen.findByText(/^This deletes 2 props/)).toBeOnTheScreen();
  });

  it("deletes nothing without the typed word", async () => {
    const { api } = await renderSettings();

    await pressButton("Delete production");
    await pressSheetButton("Delete production");

    expect(await screen.findByText("Type the word DELETE first")).toBeOnTheScreen();
    expect(api.findRequests(/^DELETE /)).toEqual([]);
  });
});
