import { normalizeText } from "~/utils/normalizeText";

it.each([
  [" Étagère ", "etagere"],
  ["Straße", "strasse"],
  ["ŒIL d’or", "oeil d'or"],
  ["Łódź", "lodz"],
])("normalises %j to %j", (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});
