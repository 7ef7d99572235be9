import { act, screen, waitFor } from "@testing-library/react-native";

import { LinkHandler } from "~/components/productions/LinkHandler";
import { hideInvite } from "~/hooks/useInviteStore";
import { useSessionStore } from "~/hooks/useSessionStore";
import { PRODUCTION_ID, buildProduction, buildProp, buildUser } from "~/tests/factories";
import { createFakeServices } from "~/tests/fakeServices";
import { pressButton } from "~/tests/formSteps";
import { openTestProduction, restoreTestSession } from "~/tests/openTestProduction";
import { renderComponent } from "~/tests/renderScreen";
import { replyWithError, replyWithJson, type StubReply } from "~/tests/sync/StubApi";
import { showProduction } from "~/utils/navigation";

jest.mock("~/utils/navigation", () => ({
  ...jest.requireActual("~/utils/navigation"),
  showProduction: jest.fn(),
}));

const INVITE_LINK = "pullsheet://join/abcd2345";
const INVITE_ROUTE = /^GET \/invites\/ABCD2345$/;
const invite = { productionId: PRODUCTION_ID, name: "Harbour Lights", isMember: false };
const storedProp = buildProp();

async function openLink(
  link: string,
  lookupReply: StubReply | Promise<StubReply> = replyWithJson(invite),
) {
  const services = createFakeServices();
  const { api } = await openTestProduction(services, { props: [storedProp] });
  api.respond(/^GET \/(invites|props)\//, () => lookupReply);
  await renderComponent(<LinkHandler />, { services });
  await act(() => services.emitLink(link));
  return api;
}

beforeEach(() => {
  hideInvite();
  jest.mocked(showProduction).mockClear();
});

describe("invite link", () => {
  it("opens the production after Join", async () => {
    const api = await openLink(INVITE_LINK);
    api.respond(/^POST \/productions\/join$/, replyWithJson(buildProduction()));

    await pressButton("Join");

    await waitFor(() => expect(showProduction).toHaveBeenCalledWith(PRODUCTION_ID));
  });

  it("joins nothing after Cancel", async () => {
    const api = await openLink(INVITE_LINK);

    await pressButton("Cancel");

    expect(screen.queryByText("Harbour Lights")).toBeNull();
    expect(api.findRequests(/^POST /)).toEqual([]);
  });

  it("waits for sign-in when it launched the app", async () => {
    const services = createFakeServices({ initialUrl: INVITE_LINK });
    const api = await restoreTestSession(services);
    api.respond(INVITE_ROUTE, replyWithJson(invite));
    await renderComponent(<LinkHandler />, { services });
    expect(api.requests).toEqual([]);

    await act(() =>
      useSessionStore.getState().acceptAuthentication({ user: buildUser(), token: "token" }),
    );

    expect(await screen.findByText("Harbour Lights")).toBeOnTheScreen();
  });

  it("takes a member straight to the production", async () => {
    await openLink(INVITE_LINK, replyWithJson({ ...invite, isMember: true }));

    expect(await screen.findByText("Already a member")).toBeOnTheScreen();
    expect(showProduction).toHaveBeenCalledWith(PRODUCTION_ID);
  });

  it("navigates nowhere when it is closed before the response", async () => {
    const lookup = Promise.withResolvers<StubReply>();
    await openLink(INVITE_LINK, lookup.promise);

    await pressButton("Close");
    await act(async () => lookup.resolve(replyWithJson({ ...invite, isMember: true })));

    expect(showProduction).not.toHaveBeenCalled();
  });

  it.each([
    ["an unknown", INVITE_LINK],
    ["a truncated", "pullsheet://join/ABCD"],
  ])("reports %s code as invalid", async (_description, link) => {
    await openLink(link, replyWithError(404, "invalid_code"));

    expect(await screen.findByText("Invalid code")).toBeOnTheScreen();
  });

  it("keeps the code for a retry when the server is unreachable", async () => {
    const api = await openLink(INVITE_LINK, new Error("Network request failed"));
    await screen.findByText("Can't reach server");
    api.respond(INVITE_ROUTE, replyWithJson(invite));

    await pressButton("Continue");

    expect(await screen.findByText("Harbour Lights")).toBeOnTheScreen();
  });
});

describe("label link", () => {
  it("opens a stored prop without a connection", async () => {
    await openLink(`pullsheet://props/${storedProp.id}`, new Error("Network request failed"));

    await waitFor(() =>
      expect(showProduction).toHaveBeenCalledWith(PRODUCTION_ID, {
        name: "PropDetail",
        params: { propId: storedProp.id },
      }),
    );
  });

  it.each([403, 404])("gives the same message for status %d", async (status) => {
    await openLink(`pullsheet://props/${buildProp().id}`, replyWithError(status, "refused"));

    expect(await screen.findByText(/not from one of your productions/)).toBeOnTheScreen();
  });
});
