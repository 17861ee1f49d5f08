import { fixedColors } from "./colors";

function getLuminance(colorHex: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((index) => {
    const channel = Number.parseInt(colorHex.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio of two #rrggbb colors, from 1 to 21. */
export function getContrastRatio(firstHex: string, secondHex: string): number {
  const first = getLuminance(firstHex) + 0.05;
  const second = getLuminance(secondHex) + 0.05;
  return Math.max(first, second) / Math.min(first, second);
}

/** White or black, whichever reaches 4.5:1 on a color that the publisher chose. */
export function getReadableTextColor(backgroundHex: string): string {
  return getContrastRatio(backgroundHex, fixedColors.white) >= 4.5
    ? fixedColors.white
    : fixedColors.black;
}
