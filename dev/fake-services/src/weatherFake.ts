import type { WeatherSnapshot } from "@sassafras/shared/api";

const DAY_MS = 24 * 60 * 60 * 1000;

/** The Eastern calendar date dayCount days after instant. The sv-SE locale prints YYYY-MM-DD. */
function getForecastDate(instant: Date, dayCount: number): string {
  const today = instant.toLocaleDateString("sv-SE", { timeZone: "America/New_York" });
  return new Date(Date.parse(today) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The fake API's reply to GET /weather: always the same values, dated from fetchedAt. */
export function buildFixedSnapshot(preserveId: string, fetchedAt: Date): WeatherSnapshot {
  return {
    preserveId,
    tempC: 17.78,
    condition: "Partly Sunny",
    windKph: 9.66,
    precipProb: 10,
    daily: [
      { date: getForecastDate(fetchedAt, 0), minC: 10.56, maxC: 21.67, condition: "Partly Sunny" },
      { date: getForecastDate(fetchedAt, 1), minC: 8.89, maxC: 16.67, condition: "Showers" },
      { date: getForecastDate(fetchedAt, 2), minC: 11.67, maxC: 24.44, condition: "Sunny" },
    ],
    alerts: [],
    fetchedAt: fetchedAt.toISOString(),
  };
}
