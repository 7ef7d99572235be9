import { getInitials } from "~/utils/initials";

it.each([
  ["Night Shift", "NS"],
  ["the glass orchard", "TG"],
  ["Nocturne", "N"],
  ["“Étoile” – 2", "É2"],
  ["🎬 Pilot", "P"],
  ["🎬", "🎬"],
])("abbreviates %s as %s", (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
