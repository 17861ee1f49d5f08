import type { CalendarDate } from "../time/easternTime";
import { formatCalendarDate } from "../time/format";
import type { VisitFields } from "./visit";

/** "Sat, May 1", with the year when it is not the year of today. */
export function formatVisitDate(date: CalendarDate, today: CalendarDate): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatCalendarDate(date, isSameYear ? "EEE, MMM d" : "EEE, MMM d, yyyy");
}

export function formatPhotoCaption({ preserveName, date }: VisitFields): string {
  return `At ${preserveName}, ${formatCalendarDate(date, "MMMM d, yyyy")}`;
}
