import { act, screen } from "@testing-library/react-native";

import { NewDocumentScreen } from "~/app/authenticated/NewDocumentScreen";
import { useDocumentStore } from "~/hooks/useDocumentStore";
import { buildDecor, buildProp, buildWarehouse } from "~/tests/factories";
import { chooseOption, pressButton } from "~/tests/formSteps";
import {
  renderProductionScreen,
  type ProductionScreenOptions,
} from "~/tests/renderProductionScreen";
import { replyNever, replyWithError, replyWithJson } from "~/tests/sync/StubApi";

const CREATE_ROUTE = /^POST .*\/documents$/;
const stage = buildWarehouse({ name: "Stage B" });
const diner = buildDecor({ name: "Diner" });
const lamp = buildProp({ warehouseId: stage.id });
const chair = buildProp({ warehouseId: stage.id, status: "returned" });
const fern = buildProp({ decorId: diner.id });

async function renderNewDocument(options: ProductionScreenOptions = {}) {
  const rendered = await renderProductionScreen(NewDocumentScreen, {
    warehouses: [stage],
    decors: [diner],
    props: [lamp, chair, fern],
    ...options,
  });
  const job = { id: "1", status: "done", progress: 100, propCount: 2 };
  rendered.api.respond(CREATE_ROUTE, replyWithJson(job));
  return { ...rendered, getRequest: () => rendered.api.findRequests(CREATE_ROUTE)[0] };
}

beforeEach(() => useDocumentStore.setState({ documents: [] }));

it("passes the finished document to the share sheet", async () => {
  const { services } = await renderNewDocument();
  await pressButton("Create PDF");

  await pressButton("Open or share");

  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/Pull list Night Shift .*\.pdf$/),
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
});

it("starts with the warehouse that it was opened from", async () => {
  const { getRequest } = await renderNewDocument({ params: { warehouseId: stage.id } });

  await pressButton("Create PDF");

  expect(getRequest()?.body).toMatchObject({ kind: "pull_list", warehouseId: stage.id });
});

it("requests exactly the selected props", async () => {
  const { getRequest } = await renderNewDocument({ params: { propIds: [chair.id] } });

  await pressButton("Create PDF");

  expect(getRequest()?.body.propIds).toEqual([chair.id]);
});

it("requests the chosen decor", async () => {
  const { getRequest } = await renderNewDocument();
  await pressButton(/Whole production/);
  await chooseOption(/Diner/);

  await pressButton("Create PDF");

  expect(getRequest()?.body.decorId).toBe(diner.id);
});

it("requests labels from the chosen position on the chosen stock", async () => {
  const { getRequest } = await renderNewDocument();
  await chooseOption(/QR labels/);
  await chooseOption(/5160/);
  await chooseOption("Label 30");

  await pressButton("Create PDF");

  expect(getRequest()?.body).toMatchObject({ labelStock: "5160", startPosition: 30 });
});

it("counts the sheets that the labels need from the start position", async () => {
  await renderNewDocument();
  await chooseOption(/QR labels/);
  await chooseOption(/L7160/);

  await chooseOption("Label 21");

  expect(screen.getByText("2 props · 2 sheets")).toBeVisible();
});

it("explains why a report would be empty", async () => {
  await renderNewDocument();

  await chooseOption(/Loss and damage report/);

  expect(screen.getByText("Nothing here is missing or damaged")).toBeVisible();
  expect(screen.getByRole("button", { name: "Create PDF" })).toBeDisabled();
});

it("states the limit when the scope has too many props", async () => {
  await renderNewDocument({ props: Array.from({ length: 1001 }, () => buildProp()) });

  expect(screen.getByText(/a document holds 1,000/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Create PDF" })).toBeDisabled();
});

it("warns about changes that are still waiting", async () => {
  const { engine, productionId } = await renderNewDocument();

  await act(() => engine.editProp(productionId, lamp.id, { isDamaged: true }));

  expect(screen.getByText(/1 change is still waiting/)).toBeVisible();
});

it("needs a connection", async () => {
  const { services } = await renderNewDocument();

  await act(async () => services.setOnline(false));

  expect(screen.getByText(/You're offline/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Create PDF" })).toBeDisabled();
});

it("succeeds on retry after the job queue was down", async () => {
  const { api } = await renderNewDocument();
  const restoreQueue = api.respond(CREATE_ROUTE, replyWithError(503, "queue_unavailable"));
  await pressButton("Create PDF");
  await screen.findByText(/make documents right now/);
  restoreQueue();

  await pressButton("Try again");

  expect(await screen.findByRole("button", { name: "Open or share" })).toBeOnTheScreen();
});

it("keeps no document whose download failed", async () => {
  const { services } = await renderNewDocument();
  jest.mocked(services.files.download).mockRejectedValue(new Error("Connection lost"));

  await pressButton("Create PDF");

  expect(await screen.findByText(/download did not finish/)).toBeOnTheScreen();
  expect(useDocumentStore.getState().documents).toEqual([]);
});

it("aborts the request on Cancel", async () => {
  const { api, getRequest } = await renderNewDocument();
  api.respond(CREATE_ROUTE, replyNever);
  await pressButton("Create PDF");

  await pressButton("Cancel");

  expect(getRequest()?.signal?.aborted).toBe(true);
});
