import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { isDeviceOnEasternTime, getEasternClockReading, type CalendarDate } from "./easternTime";

/** No zone changes its clock on this date, so every time of day exists on it. */
const DATE_WITHOUT_TRANSITION = "2001-01-10";

/** Formats the Eastern date of instant with a date-fns pattern. Use formatTime for the time. */
export function formatEastern(instant: Date, pattern: string): string {
  return format(parseISO(getEasternClockReading(instant)), pattern);
}

/** "7:52 PM", or "7:52 PM ET" on a phone in another zone. */
export function formatTime(instant: Date): string {
  const timeOfDay = getEasternClockReading(instant).slice(11);
  const time = format(parseISO(`${DATE_WITHOUT_TRANSITION}T${timeOfDay}`), "h:mm a");
  return isDeviceOnEasternTime(instant) ? time : `${time} ET`;
}

/** "May 2", with the year when it is not the year of now. */
export function formatShortDate(instant: Date, now: Date): string {
  const isSameYear = formatEastern(instant, "yyyy") === formatEastern(now, "yyyy");
  return formatEastern(instant, isSameYear ? "MMM d" : "MMM d, yyyy");
}

/** Formats date with a date-fns pattern. The result is the same in every zone. */
export function formatCalendarDate(date: CalendarDate, pattern: string): string {
  return format(parseISO(date), pattern);
}
