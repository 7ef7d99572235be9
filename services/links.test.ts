import * as Linking from "expo-linking";

import { links } from "~/services/links";

jest.mock("expo-linking", () => ({ getInitialURL: jest.fn(), addEventListener: jest.fn() }));

const INVITE_URL = "pullsheet://join/ABCD2345";
const SHARE_URL = "pullsheet://dataUrl=pullsheetShareKey#media";

it.each([
  { url: INVITE_URL, expected: INVITE_URL },
  { url: SHARE_URL, expected: null },
  { url: null, expected: null },
])("returns $expected when the app was launched with $url", async ({ url, expected }) => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);

  expect(await links.getInitialUrl()).toBe(expected);
});

it("passes on incoming links except the share extension's", () => {
  const listener = jest.fn();
  links.subscribe(listener);
  const [, emitUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;

  emitUrl({ url: SHARE_URL });
  emitUrl({ url: INVITE_URL });

  expect(listener.mock.calls).toEqual([[INVITE_URL]]);
});
