import { colord } from "colord";

import { fixedColors } from "./colors";

/** Overlays on the trail map. Both themes use the same tiles, so these do not depend on the theme. */
export const trailMapColors = {
  edge: "#475569",
  casing: fixedColors.white,
  closed: "#6b7280",
  path: "#9a845c",
  boundary: "#3f8f5f",
  /** The preserve's area, on a plain ground. */
  preserveFill: "#dce9c9",
  route: fixedColors.ink,
  track: "#701a75",
  daylight: "#d97706",
  poi: fixedColors.slate,
  activePoi: fixedColors.green,
} as const;

const FADE_RATIO = 0.55;

/** Mixes a #rrggbb color with white. Translucency would darken wherever two lines meet. */
export function fadeColor(colorHex: string): string {
  const { r, g, b } = colord(colorHex).toRgb();
  const fade = (channel: number): number => channel + (255 - channel) * FADE_RATIO;
  return colord({ r: fade(r), g: fade(g), b: fade(b) }).toHex();
}
