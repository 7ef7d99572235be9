import {
  validateEmail,
  validateNewPassword,
  validatePassword,
  validateResetCode,
} from "~/utils/credentialValidation";

it.each([" Props@Example.com ", "art+props@mail.example.co.uk", "décor@example.com"])(
  "accepts the email %j",
  (email) => {
    expect(validateEmail(email)).toBeUndefined();
  },
);

it.each(["", "props", "props@example", "props@example..com", "prop master@example.com"])(
  "rejects the email %j",
  (email) => {
    expect(validateEmail(email)).toBe("Enter a valid email address");
  },
);

it("leaves a short password at sign-in to the server", () => {
  expect(validatePassword("short")).toBeUndefined();
});

it.each([
  ["a".repeat(7), "Use at least 8 characters"],
  ["🔑".repeat(4), "Use at least 8 characters"],
  ["a".repeat(8), undefined],
  ["🔑".repeat(256), undefined],
  ["a".repeat(257), "Use at most 256 characters"],
])("counts the code points of new password %#", (password, expectedMessage) => {
  expect(validateNewPassword(password)).toBe(expectedMessage);
});

it("accepts a reset code with separators", () => {
  expect(validateResetCode(" 1234-56 78")).toBeUndefined();
});

it("rejects an incomplete reset code, which would use up an attempt", () => {
  expect(validateResetCode("1234567")).toBe("Enter the 8 digits from the email");
});
