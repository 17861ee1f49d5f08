// The preserves keep America/New_York time whatever the phone's zone. This is the only module that
// converts between zones. It uses numeric Intl output alone, which Hermes supports without polyfills.
import { format } from "date-fns/format";

/** A date without a time or a zone, as YYYY-MM-DD. */
export type CalendarDate = string;

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MINUTES = 24 * 60;

const hourFormat = new Intl.DateTimeFormat("en-US", {
  timeZone: "America/New_York",
  hour: "numeric",
  hour12: false,
});

// Intl calls cross into native code on Hermes, and the offset changes only on the hour.
const offsetsByHour = new Map<number, number>();

/** Eastern time's offset from UTC at instant: -300 in winter, -240 in summer. */
export function getUtcOffsetMinutes(instant: Date): number {
  const hourIndex = Math.floor(instant.getTime() / HOUR_MS);
  let offsetMinutes = offsetsByHour.get(hourIndex);
  if (offsetMinutes === undefined) {
    const easternHour = Number.parseInt(hourFormat.format(instant), 10);
    // Modulo 12, because a phone's 12-hour setting can override hour12 in the system's formatter.
    offsetMinutes = -((instant.getUTCHours() - easternHour + 24) % 12) * 60;
    offsetsByHour.set(hourIndex, offsetMinutes);
  }
  return offsetMinutes;
}

/** What the Eastern clock reads at instant, as YYYY-MM-DDTHH:mm. */
export function getEasternClockReading(instant: Date): string {
  const clockMs = instant.getTime() + getUtcOffsetMinutes(instant) * MINUTE_MS;
  return new Date(clockMs).toISOString().slice(0, 16);
}

export function getEasternDate(instant: Date): CalendarDate {
  return getEasternClockReading(instant).slice(0, 10);
}

/** The instant at which the Eastern clock reads minuteOfDay on date. */
export function getEasternInstant(date: CalendarDate, minuteOfDay: number): Date {
  const clockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const noon = new Date(Date.parse(date) + (DAY_MINUTES / 2) * MINUTE_MS);
  const estimate = new Date(clockMs - getUtcOffsetMinutes(noon) * MINUTE_MS);
  return new Date(clockMs - getUtcOffsetMinutes(estimate) * MINUTE_MS);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MINUTES * MINUTE_MS).toISOString().slice(0, 10);
}

/** The date on the phone's own calendar. */
export function getDeviceDate(instant: Date): CalendarDate {
  return format(instant, "yyyy-MM-dd");
}

export function isDeviceOnEasternTime(instant: Date): boolean {
  return -instant.getTimezoneOffset() === getUtcOffsetMinutes(instant);
}
