export type Sky =
  "storm" | "snow" | "rain" | "fog" | "partlyCloudy" | "cloudy" | "clear" | "unknown";

/** In order of precedence: a description such as "Sunny then Showers" takes its worst part. */
const SKY_PATTERNS: [Sky, RegExp][] = [
  ["storm", /thunder|t-storm|tornado|hurricane|tropical storm/i],
  ["snow", /snow|flurr|blizzard|sleet|freezing (rain|drizzle)|\bice\b|wintry/i],
  ["rain", /rain|shower|drizzle|hail/i],
  ["fog", /fog|mist|haze|smoke|dust/i],
  ["partlyCloudy", /partly|few clouds|(in|de)creasing clouds|clearing/i],
  ["cloudy", /cloud|overcast/i],
  ["clear", /sunny|clear|fair/i],
];

/** Classifies the provider's free text, such as "Chance Showers And Thunderstorms". */
export function classifySky(condition: string): Sky {
  return SKY_PATTERNS.find(([, pattern]) => pattern.test(condition))?.[0] ?? "unknown";
}
