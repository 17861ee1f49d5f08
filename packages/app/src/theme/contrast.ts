import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";

import { fixedColors } from "./colors";

extend([a11yPlugin]);

/** The WCAG contrast ratio of two #rrggbb colors, from 1 to 21. */
export function getContrastRatio(firstHex: string, secondHex: string): number {
  return colord(firstHex).contrast(secondHex);
}

/** White or black, whichever reaches 4.5:1 on a color that the publisher chose. */
export function getReadableTextColor(backgroundHex: string): string {
  return getContrastRatio(backgroundHex, fixedColors.white) >= 4.5
    ? fixedColors.white
    : fixedColors.black;
}
