import { Platform } from "react-native";

import { getMapUrl, getPhoneUrl } from "~/utils/contactLinks";

it.each([
  ["(818) 555-0142", "tel:8185550142"],
  ["+44 (0)20 7946 0958", "tel:+442079460958"],
  ["030/1234567", "tel:0301234567"],
  ["01.99.00.12.34", "tel:0199001234"],
  ["Front desk: 555 0142", "tel:5550142"],
  ["Fax 5550142", "tel:5550142"],
  ["555 0142 ext. 12", "tel:5550142,12"],
  ["555-0142x12", "tel:5550142,12"],
  ["＋８１ ３ １２３４ ５６７８", "tel:+81312345678"],
])("dials %j as %s", (phone, expectedUrl) => {
  expect(getPhoneUrl(phone)).toBe(expectedUrl);
});

it.each(["", "ask at the gate", "818 555 0142 or 818 555 0143", "555 0142 or 555 0143"])(
  "finds no single number in %j",
  (phone) => {
    expect(getPhoneUrl(phone)).toBeNull();
  },
);

it("keeps an address as text in the platform's maps URL", () => {
  const scheme = Platform.select({ ios: "maps", android: "geo" });

  expect(getMapUrl("A&B #2\nLondon")).toBe(`${scheme}:0,0?q=A%26B%20%232%2C%20London`);
});
