import { act, screen } from "@testing-library/react-native";

import { SyncToasts } from "~/components/outbox/SyncToasts";
import { openOutbox } from "~/tests/capture/openOutbox";
import { pressButton } from "~/tests/formSteps";
import { renderComponent } from "~/tests/renderScreen";
import { replyWithJson } from "~/tests/sync/StubApi";

it("R7 says that another member's note won", async () => {
  const { api, engine, services, productionId, prop } = await openOutbox();
  await renderComponent(<SyncToasts />, { services });
  api.respond(/^PATCH \/props/, replyWithJson({ ...prop, supersededFields: ["note"] }));

  await act(() => engine.editProp(productionId, prop.id, { note: "Shade is torn" }));

  expect(await screen.findByText("Note changed by another member")).toBeOnTheScreen();
});

it("leads from a rejected photo to the waiting changes", async () => {
  const { services, queueRejectedPhoto } = await openOutbox();
  const { onNavigate } = await renderComponent(<SyncToasts />, { services });
  await queueRejectedPhoto();

  await pressButton("View");

  expect(onNavigate).toHaveBeenCalledWith("WaitingChanges", undefined);
});
