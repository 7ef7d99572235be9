import { act, fireEvent, screen } from "@testing-library/react-native";

import { NewDocumentScreen } from "~/app/authenticated/NewDocumentScreen";
import { useDocumentStore } from "~/hooks/useDocumentStore";
import { buildDecor, buildProp, buildWarehouse } from "~/tests/factories";
import { createFakeServices } from "~/tests/fakeServices";
import { openTestProduction } from "~/tests/openTestProduction";
import { renderScreen } from "~/tests/renderScreen";
import { replyNever, replyWithError, replyWithJson } from "~/tests/sync/StubApi";

const CREATE_ROUTE = /^POST .*\/documents$/;
const stage = buildWarehouse({ name: "Stage B" });
const diner = buildDecor({ name: "Diner" });
const lamp = buildProp({ warehouseId: stage.id });
const chair = buildProp({ warehouseId: stage.id, status: "returned" });
const fern = buildProp({ decorId: diner.id });

async function setUp(params?: object, props = [lamp, chair, fern]) {
  const services = createFakeServices();
  const content = { warehouses: [stage], decors: [diner], props };
  const { api, engine, productionId } = await openTestProduction(services, content);
  api.respond(
    CREATE_ROUTE,
    replyWithJson({ id: "1", status: "done", progress: 100, propCount: 2 }),
  );
  await renderScreen(NewDocumentScreen, { services, productionId, params });
  const getRequest = () => api.findRequests(CREATE_ROUTE)[0];
  return { services, api, engine, productionId, getRequest };
}

const pressButton = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole("button", { name }));
const pressRadio = (name: string | RegExp) => fireEvent.press(screen.getByRole("radio", { name }));

beforeEach(() => useDocumentStore.setState({ documents: [] }));

it("hands the finished document to the share sheet", async () => {
  const { services } = await setUp();
  await pressButton("Create PDF");

  await pressButton("Open or share");

  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/Pull list Night Shift .*\.pdf$/),
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
});

it("starts with the warehouse that it was opened from", async () => {
  const { getRequest } = await setUp({ warehouseId: stage.id });

  await pressButton("Create PDF");

  expect(getRequest()?.body).toMatchObject({ kind: "pull_list", warehouseId: stage.id });
});

it("requests exactly the selected props", async () => {
  const { getRequest } = await setUp({ propIds: [chair.id] });

  await pressButton("Create PDF");

  expect(getRequest()?.body.propIds).toEqual([chair.id]);
});

it("requests the chosen decor", async () => {
  const { getRequest } = await setUp();
  await pressButton(/Whole production/);
  await pressRadio(/Diner/);

  await pressButton("Create PDF");

  expect(getRequest()?.body.decorId).toBe(diner.id);
});

it("requests labels from the chosen position on the chosen stock", async () => {
  const { getRequest } = await setUp();
  await pressRadio(/QR labels/);
  await pressRadio(/5160/);
  await pressRadio("Label 30");

  await pressButton("Create PDF");

  expect(getRequest()?.body).toMatchObject({ labelStock: "5160", startPosition: 30 });
});

it("counts the sheets that the labels need from the start position", async () => {
  await setUp();
  await pressRadio(/QR labels/);
  await pressRadio(/L7160/);

  await pressRadio("Label 21");

  expect(screen.getByText("2 props · 2 sheets")).toBeVisible();
});

it("explains why a report would be empty", async () => {
  await setUp();

  await pressRadio(/Loss and damage report/);

  expect(screen.getByText("Nothing here is missing or damaged")).toBeVisible();
  expect(screen.getByRole("button", { name: "Create PDF" })).toBeDisabled();
});

it("states the limit when the scope has too many props", async () => {
  await setUp(
    undefined,
    Array.from({ length: 1001 }, () => buildProp()),
  );

  expect(screen.getByText(/a document holds 1,000/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Create PDF" })).toBeDisabled();
});

it("warns about changes that are still waiting", async () => {
  const { engine, productionId } = await setUp();

  await act(() => engine.editProp(productionId, lamp.id, { isDamaged: true }));

  expect(screen.getByText(/1 change is still waiting/)).toBeVisible();
});

it("needs a connection", async () => {
  const { services } = await setUp();

  await act(async () => services.setOnline(false));

  expect(screen.getByText(/You're offline/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Create PDF" })).toBeDisabled();
});

it("succeeds on retry after the job queue was down", async () => {
  const { api } = await setUp();
  const restoreQueue = api.respond(CREATE_ROUTE, replyWithError(503, "queue_unavailable"));
  await pressButton("Create PDF");
  await screen.findByText(/make documents right now/);
  restoreQueue();

  await pressButton("Try again");

  expect(await screen.findByRole("button", { name: "Open or share" })).toBeOnTheScreen();
});

it("keeps no document whose download failed", async () => {
  const { services } = await setUp();
  jest.mocked(services.files.download).mockRejectedValue(new Error("Connection lost"));

  await pressButton("Create PDF");

  expect(await screen.findByText(/download did not finish/)).toBeOnTheScreen();
  expect(useDocumentStore.getState().documents).toEqual([]);
});

it("aborts the request on Cancel", async () => {
  const { api, getRequest } = await setUp();
  api.respond(CREATE_ROUTE, replyNever);
  await pressButton("Create PDF");

  await pressButton("Cancel");

  expect(getRequest()?.signal?.aborted).toBe(true);
});
