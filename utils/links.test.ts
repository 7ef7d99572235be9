import { formatInviteCode, parseInviteCode, parsePropLink } from "~/utils/links";

const PROP_ID = "0b6f3a52-7c1d-4e0a-9d55-2f8c41e7ab90";

describe("parseInviteCode", () => {
  it.each([
    ["a clean code", "ABCD2345"],
    ["lower case", "abcd2345"],
    ["spaces and a dash", " abcd - 2345\n"],
    ["a typographic dash", "ABCD–2345"],
    ["the app's link", "pullsheet://join/ABCD2345"],
    ["the server's link", "https://example.com/props/join/abcd2345/?source=chat"],
    ["a link at the end of a sentence", "Use https://example.com/join/ABCD2345."],
    ["a message whose name looks like a link", "“A/join/B”: https://example.com/join/ABCD2345 (x)"],
  ])("R10 reads %s", (_description, text) => {
    expect(parseInviteCode(text)).toBe("ABCD2345");
  });

  it.each(["", "ABCD234", "ABCD23456", "ABCD234O", "pullsheet://join/ABCD23456"])(
    "rejects %j",
    (text) => {
      expect(parseInviteCode(text)).toBeNull();
    },
  );
});

describe("parsePropLink", () => {
  it("returns the id in lower case", () => {
    expect(parsePropLink(`pullsheet://props/${PROP_ID}`.toUpperCase())).toBe(PROP_ID);
  });

  it.each([PROP_ID, `https://example.com/props/${PROP_ID}`, "pullsheet://props/142"])(
    "rejects %s",
    (text) => {
      expect(parsePropLink(text)).toBeNull();
    },
  );
});

it("formats an invite code as two groups", () => {
  expect(formatInviteCode("ABCD2345")).toBe("ABCD-2345");
});
