import { act, screen, waitFor } from "@testing-library/react-native";

import { DocumentsScreen } from "~/app/authenticated/DocumentsScreen";
import { useDocumentStore } from "~/hooks/useDocumentStore";
import { useSessionStore } from "~/hooks/useSessionStore";
import { PRODUCTION_ID, USER_ID } from "~/tests/factories";
import { createFakeServices } from "~/tests/fakeServices";
import { pressButton } from "~/tests/formSteps";
import { openTestProduction } from "~/tests/openTestProduction";
import { renderScreen } from "~/tests/renderScreen";
import type { SavedDocument } from "~/types/documents";
import type { Role } from "~/types/entities";

const returnSheet: SavedDocument = {
  fileName: "documents/Return sheet.pdf",
  userId: USER_ID,
  productionId: PRODUCTION_ID,
  kind: "return_sheet",
  scopeName: "Stage B",
  propCount: 12,
  createdAt: "2027-01-10T09:00:00.000Z",
};

async function renderDocuments({ role = "admin" as Role, document = returnSheet } = {}) {
  const services = createFakeServices();
  const { productionId } = await openTestProduction(services, { role });
  await services.files.persist("file:///download", document.fileName);
  useDocumentStore.setState({ documents: [document] });
  await renderScreen(DocumentsScreen, { services, productionId });
  return services;
}

it("opens a saved document while offline", async () => {
  const services = await renderDocuments();
  await act(async () => services.setOnline(false));

  await pressButton(/^Return sheet/);

  expect(services.sharing.shareFile).toHaveBeenCalledWith(returnSheet.fileName, expect.anything());
});

it("deletes the file of a document after a confirmation", async () => {
  const services = await renderDocuments();
  await pressButton("Delete Return sheet, Stage B");

  await pressButton("Delete");

  await screen.findByText("No documents yet");
  expect(await services.files.exists(returnSheet.fileName)).toBe(false);
});

it("reports a document whose file is missing", async () => {
  const services = await renderDocuments();
  await services.files.delete(returnSheet.fileName);

  await pressButton(/^Return sheet/);

  expect(await screen.findByText(/no longer on this phone/)).toBeOnTheScreen();
});

it.each(["userId", "productionId"])("hides a document with another %s", async (field) => {
  await renderDocuments({ document: { ...returnSheet, [field]: "other" } });

  expect(screen.getByText("No documents yet")).toBeVisible();
});

it("deletes the account's documents at sign-out", async () => {
  const services = await renderDocuments();
  await screen.unmount();

  await useSessionStore.getState().signOut();

  await waitFor(() => expect(useDocumentStore.getState().documents).toEqual([]));
  expect(await services.files.exists(returnSheet.fileName)).toBe(false);
});

it("downloads the spreadsheet with the session's token", async () => {
  const services = await renderDocuments({ role: "member" });

  await pressButton(/CSV file/);

  expect(services.files.download).toHaveBeenCalledWith(
    expect.objectContaining({
      url: expect.stringContaining(`${services.apiUrl}/productions/${PRODUCTION_ID}/export.csv?`),
      headers: { Authorization: "Bearer token" },
    }),
  );
});

it("deletes a download that finishes after the screen has closed", async () => {
  const services = await renderDocuments();
  const download = Promise.withResolvers<void>();
  jest.mocked(services.files.download).mockReturnValue(download.promise);
  await pressButton(/CSV file/);
  await screen.unmount();

  await act(async () => download.resolve());

  expect(services.files.delete).toHaveBeenCalledWith(expect.stringMatching(/\.csv$/));
});

it.each([
  ["admin", 1],
  ["manager", 0],
] as const)("shows the role %s %i ZIP export rows", async (role, expectedCount) => {
  await renderDocuments({ role });

  expect(screen.queryAllByText("Whole production")).toHaveLength(expectedCount);
});
