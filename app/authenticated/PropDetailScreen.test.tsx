import { fireEvent, screen } from "@testing-library/react-native";

import { PropDetailScreen } from "~/app/authenticated/PropDetailScreen";
import { buildDecor, buildProp, buildPropEvent, buildWarehouse } from "~/tests/factories";
import { createFakeServices } from "~/tests/fakeServices";
import { chooseOption, fillField, pressButton } from "~/tests/formSteps";
import { openTestProduction, type ProductionContent } from "~/tests/openTestProduction";
import { renderScreen } from "~/tests/renderScreen";
import { replyWithJson } from "~/tests/sync/StubApi";
import type { PropEvent, ServerProp } from "~/types/entities";

async function renderPropDetail(
  prop: ServerProp,
  { events = [], ...content }: ProductionContent & { events?: PropEvent[] } = {},
) {
  const services = createFakeServices();
  const { api, engine, productionId } = await openTestProduction(services, {
    props: [prop],
    ...content,
  });
  api.respond(/^GET \/props\/.+\/events$/, replyWithJson(events));
  const navigation = await renderScreen(PropDetailScreen, {
    services,
    productionId,
    params: { propId: prop.id },
  });
  return {
    ...navigation,
    getProp: () => engine.store.getState().openProduction!.propsById.get(prop.id)!,
  };
}

it("titles an unnamed prop by its number", async () => {
  await renderPropDetail(buildProp({ name: "", serialNumber: 142 }));

  expect(screen.getByRole("heading", { name: "Prop 142" })).toBeOnTheScreen();
});

it("R1 disables Missing for a returned prop", async () => {
  await renderPropDetail(buildProp({ status: "returned" }));

  expect(screen.getByRole("radio", { name: "Missing" })).toBeDisabled();
});

it("restores the status on Undo", async () => {
  await renderPropDetail(buildProp({ status: "missing" }));
  await chooseOption("Returned");

  await pressButton("Undo");

  expect(await screen.findByRole("radio", { name: "Missing", checked: true })).toBeOnTheScreen();
});

it("changes the warehouse", async () => {
  const warehouse = buildWarehouse({ name: "Greens" });
  await renderPropDetail(buildProp(), { warehouses: [warehouse] });

  await pressButton(/Warehouse/);
  await chooseOption(/Greens/);

  expect(await screen.findByRole("button", { name: /Warehouse.*Greens/ })).toBeOnTheScreen();
});

it("reuses a location that is typed in another case", async () => {
  const prop = buildProp();
  const props = [prop, buildProp({ currentLocation: "Prop truck" })];
  await renderPropDetail(prop, { props });

  await pressButton(/Now at/);
  const field = await screen.findByLabelText("Find or type a location");
  await fireEvent.changeText(field, " prop TRUCK ");
  await fireEvent(field, "submitEditing");

  expect(await screen.findByRole("button", { name: /Now at.*Prop truck/ })).toBeOnTheScreen();
});

it("R3 does not let a Member add a decor", async () => {
  await renderPropDetail(buildProp(), { role: "member", decors: [buildDecor()] });

  await pressButton(/Decor/);
  await screen.findByRole("radio", { name: /Diner/ });

  expect(screen.queryByLabelText("Find or add a decor")).toBeNull();
});

it("R3 does not let a Member delete the prop of another user", async () => {
  await renderPropDetail(buildProp({ createdBy: "another-user" }), { role: "member" });

  await pressButton("More options");
  await screen.findByRole("button", { name: /Print a label or document/ });

  expect(screen.queryByRole("button", { name: /Delete prop/ })).toBeNull();
});

it("stores a replacement value exactly", async () => {
  const { getProp } = await renderPropDetail(buildProp());

  await pressButton(/Replacement value/);
  await fillField("Amount in USD", "$1,250.5");
  await pressButton("Save");
  await screen.findByText("$1,250.50");

  expect(getProp().replacementValue).toBe("1250.50");
});

it("names the cause when an amount is ambiguous", async () => {
  await renderPropDetail(buildProp());

  await pressButton(/Replacement value/);
  await fillField("Amount in USD", "1.250");
  await pressButton("Save");

  expect(await screen.findByText(/could mean thousands or decimals/)).toBeOnTheScreen();
});

it("attributes the event of a deleted account to a former member", async () => {
  const events = [buildPropEvent({ userId: null, userDisplayName: null })];

  await renderPropDetail(buildProp(), { events });

  expect(await screen.findByText(/^Former member ·/)).toBeOnTheScreen();
});

it("reports a prop that no longer exists", async () => {
  await renderPropDetail(buildProp(), { props: [] });

  expect(screen.getByText("This prop is gone")).toBeOnTheScreen();
});
