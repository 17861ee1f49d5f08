import type { Event } from "../api";
import { addCalendarDays, getEasternDate } from "../time/easternTime";
import { formatCalendarDate, formatEastern, formatTime } from "../time/format";

export interface EventSection {
  title: string;
  data: Event[];
}

export function hasStarted(event: Event, now: Date): boolean {
  return now.getTime() > Date.parse(event.startsAt);
}

export function hasEnded(event: Event, now: Date): boolean {
  return now.getTime() >= Date.parse(event.endsAt);
}

function getSectionTitle(event: Event, now: Date): string {
  const today = getEasternDate(now);
  const date = getEasternDate(new Date(event.startsAt));
  // The local day of the week runs from 1 on Sunday to 7 on Saturday.
  const saturday = addCalendarDays(today, 7 - Number(formatCalendarDate(today, "e")));

  if (hasEnded(event, now)) return "Past";
  if (date <= today) return "Today";
  if (date === addCalendarDays(today, 1)) return "Tomorrow";
  if (date < saturday) return "This week";
  if (date <= addCalendarDays(saturday, 1)) return "This weekend";
  if (date <= addCalendarDays(saturday, 7)) return "Next week";
  if (date.slice(0, 7) === today.slice(0, 7)) return `Later in ${formatCalendarDate(date, "MMMM")}`;
  return formatCalendarDate(date, date.slice(0, 4) === today.slice(0, 4) ? "MMMM" : "MMMM yyyy");
}

/** Upcoming events by start under Eastern calendar headings, then past events, latest first. */
export function groupEvents(events: readonly Event[], now: Date): EventSection[] {
  const sortedEvents = [...events].sort(
    (first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt),
  );
  const upcomingEvents = sortedEvents.filter((event) => !hasEnded(event, now));
  const pastEvents = sortedEvents.filter((event) => hasEnded(event, now)).reverse();

  const sections: EventSection[] = [];
  for (const event of [...upcomingEvents, ...pastEvents]) {
    const title = getSectionTitle(event, now);
    const lastSection = sections.at(-1);
    if (lastSection?.title === title) lastSection.data.push(event);
    else sections.push({ title, data: [event] });
  }
  return sections;
}

/** "Saturday, May 8", with the year when it is not the year of now. */
export function formatEventDate(event: Event, now: Date): string {
  const start = new Date(event.startsAt);
  const isSameYear = formatEastern(start, "yyyy") === formatEastern(now, "yyyy");
  return formatEastern(start, isSameYear ? "EEEE, MMMM d" : "EEEE, MMMM d, yyyy");
}

/** "7:00 AM – 9:00 AM". The end carries its date when it falls on a later day. */
export function formatEventHours(event: Event): string {
  const start = new Date(event.startsAt);
  const end = new Date(event.endsAt);
  const isSameDay = getEasternDate(start) === getEasternDate(end);
  const endDate = isSameDay ? "" : `${formatEastern(end, "MMM d")}, `;
  return `${formatTime(start)} – ${endDate}${formatTime(end)}`;
}
