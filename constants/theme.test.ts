import { darkTheme, lightTheme } from "~/constants/theme";
import { WAREHOUSE_COLORS } from "~/constants/warehouses";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function getLinearChannel(hexColor: string, offset: number) {
  const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hexColor: string) {
  const red = getLinearChannel(hexColor, 1);
  const green = getLinearChannel(hexColor, 3);
  const blue = getLinearChannel(hexColor, 5);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_AND_BACKGROUND_NAMES = [
  ...["onSurface", "onSurfaceVariant", "link", "pulled", "returned", "missing"].flatMap((text) =>
    ["background", "surface", "surfaceVariant"].map((background) => [text, background]),
  ),
  ...["link", "pulled", "returned", "missing"].map((text) => [text, `${text}Container`]),
  ["onAccent", "accent"],
  ["onDestructive", "destructive"],
  ["inverseOnSurface", "inverseSurface"],
  ["inversePrimary", "inverseSurface"],
];

describe.each([
  ["dark", darkTheme],
  ["light", lightTheme],
])("%s theme", (_, { colors }) => {
  const getColor = (name: string) => colors[name as keyof typeof colors] as string;

  it.each(TEXT_AND_BACKGROUND_NAMES)("has AA contrast for %s on %s", (text, background) => {
    expect(getContrast(getColor(text), getColor(background))).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(["background", "surface"])("has AA contrast for a field's outline on %s", (name) => {
    expect(getContrast(colors.outline, getColor(name))).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});

it.each(WAREHOUSE_COLORS)("has AA contrast for an icon on warehouse colour %s", (color) => {
  expect(getContrast(darkTheme.colors.onAccent, color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
