import { validateText } from "~/utils/textValidation";

it("treats spaces alone as missing text", () => {
  expect(validateText("  ", { maxLength: 5, isRequired: true })).toBe("Fill this in");
});

it("names the limit that the text exceeds", () => {
  expect(validateText("abcdef", { maxLength: 5 })).toBe("Use at most 5 characters");
});

it("counts an emoji as one character", () => {
  expect(validateText("🎬🎬🎬", { maxLength: 3 })).toBeUndefined();
});
