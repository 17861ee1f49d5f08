import { UTCDate } from "@date-fns/utc";
import { format } from "date-fns";

import { isDeviceOnEasternTime, toEasternClock, type CalendarDate } from "./easternTime";

/** Formats instant in Eastern time with a date-fns pattern. */
export function formatEastern(instant: Date, pattern: string): string {
  return format(toEasternClock(instant), pattern);
}

/** "7:52 PM", or "7:52 PM ET" on a phone in another zone. */
export function formatTime(instant: Date, pattern = "h:mm a"): string {
  const time = formatEastern(instant, pattern);
  return isDeviceOnEasternTime(instant) ? time : `${time} ET`;
}

/** "May 2", with the year when it is not the year of now. */
export function formatShortDate(instant: Date, now: Date): string {
  const isSameYear = formatEastern(instant, "yyyy") === formatEastern(now, "yyyy");
  return formatEastern(instant, isSameYear ? "MMM d" : "MMM d, yyyy");
}

/** Formats date with a date-fns pattern. The result is the same in every zone. */
export function formatCalendarDate(date: CalendarDate, pattern: string): string {
  return format(new UTCDate(date), pattern);
}
