import type { Difficulty, PointOfInterestKind, Trail } from "@sassafras/shared/api";
import { formatMiles } from "@sassafras/shared/units/format";
import { colord } from "colord";

export const DIFFICULTY_LABELS: Record<Difficulty, string> = {
  easy: "Easy",
  moderate: "Moderate",
  hard: "Hard",
};

export const POI_KIND_LABELS: Record<PointOfInterestKind, string> = {
  parking: "Parking",
  viewpoint: "Viewpoint",
  bench: "Bench",
  restroom: "Restroom",
  feature: "Point of interest",
};

/** Each hue name with the angle at which it ends. */
const HUE_NAMES = [
  [15, "Red"],
  [40, "Orange"],
  [68, "Yellow"],
  [165, "Green"],
  [190, "Teal"],
  [250, "Blue"],
  [295, "Purple"],
  [345, "Pink"],
  [360, "Red"],
] as const;

/** The word that a walker would use for paint of a #rrggbb color. */
export function getColorName(colorHex: string): string {
  const { h: hue, s: saturation, l: lightness } = colord(colorHex).toHsl();
  if (lightness > 92) return "White";
  if (lightness < 14) return "Black";
  if (saturation < 22) return "Gray";
  const name = HUE_NAMES.find(([endDegrees]) => hue <= endDegrees)?.[1] ?? "Red";
  return name === "Orange" && lightness < 36 ? "Brown" : name;
}

export function formatTrailLength(trail: Trail): string {
  return formatMiles(trail.lengthKm * 1000);
}
