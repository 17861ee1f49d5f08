import type { WeatherSnapshot } from "../api";
import { classifySky } from "./sky";

export type Gear =
  | "rainJacket"
  | "boots"
  | "warmCoat"
  | "hatAndGloves"
  | "windbreaker"
  | "lightLayer"
  | "flashlight"
  | "sunscreen"
  | "extraWater"
  | "water";

const RAIN_LIKELY_PERCENT = 40;
const FREEZING_C = 0;
const COLD_C = 7;
const COOL_C = 19;
const SUNSCREEN_C = 15;
const HOT_C = 28;
const WINDY_KPH = 24;
const DUSK_MINUTES = 90;

export interface GearConditions {
  snapshot: WeatherSnapshot;
  /** The calendar date at the preserve, as YYYY-MM-DD. */
  today: string;
  daylightMinutesLeft: number;
}

/** What to bring on a walk that starts now, most important first. A missing value adds no item. */
export function recommendGear({ snapshot, today, daylightMinutesLeft }: GearConditions): Gear[] {
  const { tempC, windKph, precipProb } = snapshot;
  const forecast = snapshot.daily.find((day) => day.date === today);
  const currentSky = classifySky(snapshot.condition);
  const skies = [currentSky, classifySky(forecast?.condition ?? "")];
  const highC = Math.max(tempC ?? -Infinity, forecast?.maxC ?? -Infinity);

  const isSnowy = skies.includes("snow");
  const isRainy =
    skies.includes("rain") ||
    skies.includes("storm") ||
    (!isSnowy && precipProb !== null && precipProb >= RAIN_LIKELY_PERCENT);
  const isCold = tempC !== null && tempC < COLD_C;
  const isSunny = skies.includes("clear") || skies.includes("partlyCloudy");
  const isLightShort = daylightMinutesLeft < DUSK_MINUTES;

  const rules: [Gear, boolean][] = [
    ["rainJacket", isRainy],
    ["warmCoat", isCold],
    ["hatAndGloves", tempC !== null && tempC <= FREEZING_C],
    ["boots", isSnowy || currentSky === "rain" || currentSky === "storm"],
    ["extraWater", highC >= HOT_C],
    ["windbreaker", !isCold && !isRainy && windKph !== null && windKph >= WINDY_KPH],
    ["lightLayer", !isCold && tempC !== null && tempC < COOL_C],
    ["flashlight", isLightShort],
    ["sunscreen", isSunny && !isLightShort && highC >= SUNSCREEN_C],
    ["water", highC < HOT_C],
  ];
  return rules.filter(([, isNeeded]) => isNeeded).map(([gear]) => gear);
}
