import { act, screen } from "@testing-library/react-native";

import { SyncBanner } from "~/components/outbox/SyncBanner";
import { openOutbox } from "~/tests/capture/openOutbox";
import { pressButton } from "~/tests/formSteps";
import { renderComponent } from "~/tests/renderScreen";

async function renderBanner() {
  const outbox = await openOutbox();
  const rendered = await renderComponent(<SyncBanner />, { services: outbox.services });

  async function disconnectNetwork() {
    outbox.api.isReachable = false;
    await act(async () => outbox.services.setOnline(false));
  }

  return { ...outbox, ...rendered, disconnectNetwork };
}

afterEach(() => jest.useRealTimers());

it("R6 counts the changes that wait offline", async () => {
  const { disconnectNetwork, queuePhoto } = await renderBanner();
  await disconnectNetwork();

  await queuePhoto();
  await queuePhoto();

  expect(screen.getByText("Offline – 2 changes waiting")).toBeOnTheScreen();
});

it("opens the waiting changes", async () => {
  const { disconnectNetwork, onNavigate } = await renderBanner();
  await disconnectNetwork();

  await pressButton("Offline");

  expect(onNavigate).toHaveBeenCalledWith("WaitingChanges", undefined);
});

describe("online", () => {
  async function renderWaitingEdit() {
    const { engine, productionId, prop, services } = await renderBanner();
    jest.useFakeTimers({ doNotFake: ["setImmediate"] });
    await act(() => engine.editProp(productionId, prop.id, { status: "returned" }));
    return { services };
  }

  it("stays hidden for a quick edit", async () => {
    await renderWaitingEdit();

    await act(async () => jest.advanceTimersByTime(1900));

    expect(screen.queryByRole("button")).toBeNull();
  });

  it("appears when changes keep waiting", async () => {
    await renderWaitingEdit();

    await act(async () => jest.advanceTimersByTime(2000));

    expect(screen.getByText("Uploading – 1 change waiting")).toBeOnTheScreen();
  });

  it("appears at once on a screen that opens during a slow upload", async () => {
    const { services } = await renderWaitingEdit();
    await act(async () => jest.advanceTimersByTime(2000));

    await renderComponent(<SyncBanner />, { services });

    expect(screen.getByText("Uploading – 1 change waiting")).toBeOnTheScreen();
  });
});

it("R12 reports a failed change", async () => {
  const { queueFailedPhoto } = await renderBanner();

  await queueFailedPhoto();

  expect(screen.getByText("1 change could not be sent")).toBeOnTheScreen();
});

it("reports a rejected photo", async () => {
  const { queueRejectedPhoto } = await renderBanner();

  await queueRejectedPhoto();

  expect(screen.getByText("1 photo was not saved")).toBeOnTheScreen();
});

it("reports a rejected note", async () => {
  const { queueRejectedNote } = await renderBanner();

  await queueRejectedNote("Shade is torn");

  expect(screen.getByText("1 note was not saved")).toBeOnTheScreen();
});
