import type { Sky } from "@sassafras/shared/weather/sky";

export type Gradient = readonly [from: string, to: string];

export interface SkyColors {
  /** The current conditions card. White text has 4.5:1 or more on both stops. */
  gradient: Gradient;
  iconOnGradient: string;
  iconOnSurface: string;
}

const fair: SkyColors = {
  gradient: ["#1c5c96", "#3276ad"],
  iconOnGradient: "#fde68a",
  iconOnSurface: "#f59e0b",
};
const overcast: SkyColors = {
  gradient: ["#42536b", "#5d7089"],
  iconOnGradient: "#e2e8f0",
  iconOnSurface: "#8593a6",
};

export const skyColors: Record<Sky, SkyColors> = {
  clear: fair,
  partlyCloudy: fair,
  cloudy: overcast,
  fog: overcast,
  unknown: overcast,
  rain: { gradient: ["#27435f", "#426686"], iconOnGradient: "#bfdbfe", iconOnSurface: "#3b82f6" },
  snow: { gradient: ["#38597d", "#52749a"], iconOnGradient: "#ffffff", iconOnSurface: "#38a3dc" },
  storm: { gradient: ["#2d2b4a", "#4d4b76"], iconOnGradient: "#fde68a", iconOnSurface: "#8b7cf0" },
};

export const fairNightColors: SkyColors = {
  gradient: ["#16224a", "#2f4173"],
  iconOnGradient: "#e0e7ff",
  iconOnSurface: "#818cf8",
};

export const temperatureGradient: Gradient = ["#60a5fa", "#fbbf24"];

export const pillOnGradient = "rgba(15, 23, 42, 0.32)";
