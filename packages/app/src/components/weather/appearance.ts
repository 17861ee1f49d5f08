import type { Gear } from "@sassafras/shared/weather/gear";
import { classifySky, type Sky } from "@sassafras/shared/weather/sky";

import { fairNightColors, type SkyColors, skyColors } from "../../theme/weatherColors";
import type { IconName } from "../ui";

const DAY_ICONS: Record<Sky, IconName> = {
  clear: "sunny",
  partlyCloudy: "partly-sunny",
  cloudy: "cloudy",
  fog: "cloud",
  rain: "rainy",
  snow: "snow",
  storm: "thunderstorm",
  unknown: "thermometer",
};

const NIGHT_ICONS: Partial<Record<Sky, IconName>> = { clear: "moon", partlyCloudy: "cloudy-night" };

export const GEAR_APPEARANCE: Record<Gear, { label: string; advice: string; icon: IconName }> = {
  rainJacket: { label: "Rain jacket", advice: "Bring a rain jacket", icon: "umbrella-outline" },
  boots: { label: "Waterproof boots", advice: "Wear boots", icon: "footsteps-outline" },
  warmCoat: { label: "Warm coat", advice: "Bring a warm coat", icon: "shirt-outline" },
  hatAndGloves: { label: "Hat and gloves", advice: "Bring gloves", icon: "snow-outline" },
  windbreaker: { label: "Windbreaker", advice: "Bring a windbreaker", icon: "flag-outline" },
  lightLayer: { label: "Light layer", advice: "Bring a light layer", icon: "shirt-outline" },
  flashlight: { label: "Flashlight", advice: "Bring a flashlight", icon: "flashlight-outline" },
  sunscreen: { label: "Sunscreen", advice: "Bring sunscreen", icon: "sunny-outline" },
  extraWater: { label: "Extra water", advice: "Bring extra water", icon: "water-outline" },
  water: { label: "Water", advice: "Bring water", icon: "water-outline" },
};

const OFFLINE = {
  title: "Weather unavailable offline",
  icon: "cloud-offline-outline",
  tone: "neutral",
} as const;

export const UNAVAILABLE_APPEARANCE = {
  offline: { ...OFFLINE, message: "It will load as soon as you have a connection." },
  unreachable: { ...OFFLINE, message: "The signal is too weak to load it right now." },
  providerDown: {
    title: "Weather could not load",
    message: "The weather service is not answering.",
    icon: "alert-circle-outline",
    tone: "warning",
  },
} as const;

export function getSkyAppearance(
  condition: string,
  isNight = false,
): SkyColors & { icon: IconName } {
  const sky = classifySky(condition);
  const nightIcon = isNight ? NIGHT_ICONS[sky] : undefined;
  return nightIcon
    ? { ...fairNightColors, icon: nightIcon }
    : { ...skyColors[sky], icon: DAY_ICONS[sky] };
}
