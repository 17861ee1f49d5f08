import type { WeatherSnapshot } from "@sassafras/shared/api";
import { addCalendarDays, getEasternDate } from "@sassafras/shared/time/easternTime";

/** The fake API's reply to GET /weather: always the same values, dated from fetchedAt. */
export function buildFixedSnapshot(preserveId: string, fetchedAt: Date): WeatherSnapshot {
  const today = getEasternDate(fetchedAt);
  return {
    preserveId,
    tempC: 17.78,
    condition: "Partly Sunny",
    windKph: 9.66,
    precipProb: 10,
    daily: [
      { date: today, minC: 10.56, maxC: 21.67, condition: "Partly Sunny" },
      { date: addCalendarDays(today, 1), minC: 8.89, maxC: 16.67, condition: "Showers" },
      { date: addCalendarDays(today, 2), minC: 11.67, maxC: 24.44, condition: "Sunny" },
    ],
    alerts: [],
    fetchedAt: fetchedAt.toISOString(),
  };
}
