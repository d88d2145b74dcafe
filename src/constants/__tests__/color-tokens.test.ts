import {
  ARTWORK_FOREGROUND_COLOR,
  colorTokens,
  FEATURE_GLYPH_COLOR,
  featureColors,
  toneColorNames,
  type ColorName,
} from "@/constants/color-tokens";
import { artworkByHabitat, getHabitatArtwork } from "@/constants/habitat-artwork";

const MIN_CONTRAST_RATIO = 4.5;
const MIN_LARGE_TEXT_CONTRAST_RATIO = 3;

/** WCAG 2.2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const surfaces: ColorName[] = ["page", "card", "input"];
const colorPairs: [ColorName, ColorName][] = [
  ["onAccent", "accent"],
  ["page", "text"],
  ...Object.values(toneColorNames).flatMap(({ foreground, background }) => [
    ...[background, ...surfaces].map((surface): [ColorName, ColorName] => [foreground, surface]),
    ["text", background] as [ColorName, ColorName],
    ["textSecondary", background] as [ColorName, ColorName],
  ]),
];

test("black on white has the maximum contrast ratio", () => {
  expect(getContrastRatio("#000000", "#FFFFFF")).toBeCloseTo(21);
});

test.each(["light", "dark"] as const)(
  "every %s text and background pair reaches 4.5:1",
  (scheme) => {
    const colors = colorTokens[scheme];

    const failingPairs = colorPairs.filter(
      ([text, background]) =>
        getContrastRatio(colors[text], colors[background]) < MIN_CONTRAST_RATIO,
    );

    expect(failingPairs).toEqual([]);
  },
);

test.each(Object.entries(featureColors))("a glyph on the %s color reaches 4.5:1", (_, color) => {
  expect(getContrastRatio(FEATURE_GLYPH_COLOR, color)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

test.each([...artworkByHabitat.keys(), null])(
  "a title on the %s artwork reaches 3:1",
  (habitat) => {
    const { topColor } = getHabitatArtwork(habitat);

    expect(getContrastRatio(ARTWORK_FOREGROUND_COLOR, topColor)).toBeGreaterThanOrEqual(
      MIN_LARGE_TEXT_CONTRAST_RATIO,
    );
  },
);
