import { addCalendarDays, type CalendarDate, getEasternDate } from "../time/easternTime";
import { formatCalendarDate, formatEastern, formatTime } from "../time/format";
import { METERS_PER_MILE } from "../units/format";
import type { WeatherSnapshot } from "../api";
import { classifySky } from "./sky";

const WEEKDAY_RANGE_DAYS = 6;

/** Whole degrees Fahrenheit, as "64°". A missing value is a dash, never 0. */
export function formatTemperature(celsius: number | null): string {
  return celsius === null ? "–" : `${Math.round((celsius * 9) / 5 + 32)}°`;
}

/** "Wind 6 mph", or null when the speed is missing. */
export function formatWind({ windKph }: WeatherSnapshot): string | null {
  return windKph === null ? null : `Wind ${Math.round((windKph * 1000) / METERS_PER_MILE)} mph`;
}

/** "Rain 10%" or "Snow 60%", or null when the probability is missing. */
export function formatPrecipitation({
  precipProb,
  condition,
  tempC,
}: WeatherSnapshot): string | null {
  if (precipProb === null) return null;
  const sky = classifySky(condition);
  const isSnow = sky === "snow" || (sky !== "rain" && tempC !== null && tempC <= 0);
  return `${isSnow ? "Snow" : "Rain"} ${Math.round(precipProb)}%`;
}

/** "7:41 AM" on the date of now, otherwise "Friday 7:41 AM" or, beyond a week, "May 9, 7:41 AM". */
export function formatNearbyTime(instant: Date, now: Date): string {
  const date = getEasternDate(instant);
  const today = getEasternDate(now);
  if (date === today) return formatTime(instant);
  const dayPattern = date > addCalendarDays(today, WEEKDAY_RANGE_DAYS) ? "MMM d," : "EEEE";
  return `${formatEastern(instant, dayPattern)} ${formatTime(instant)}`;
}

export function formatForecastDay(date: CalendarDate, today: CalendarDate): string {
  return date === today ? "Today" : formatCalendarDate(date, "EEEE");
}

/** Rewrites the provider's teletype labels: "* WHAT...Flooding" becomes "What: Flooding". */
export function formatAlertText(text: string): string {
  return text.replace(
    /^(?:\* )?([A-Z][A-Z ]+)\.{3} ?/gm,
    (_match, label: string) => `${toSentenceCase(label)}: `,
  );
}

/** The provider capitalizes every word of a condition. */
export function toSentenceCase(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1).toLowerCase();
}
