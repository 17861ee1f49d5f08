import type { Preserve, TimeOfDay, Weekday } from "../api";
import {
  addCalendarDays,
  getEasternDate,
  getEasternInstant,
  type CalendarDate,
} from "../time/easternTime";
import { getSunTimes } from "../time/sun";

type Schedule = Pick<Preserve, "lat" | "lng" | "openingHours">;

/** A moment at which a preserve opens or closes. */
export interface Transition {
  instant: Date;
  /** Set when the schedule names the sun rather than a clock time. */
  sunEvent: "sunrise" | "sunset" | null;
}

export type OpenStatus =
  /** closes is null when the preserve stays open for the coming week. */
  { isOpen: true; closes: Transition | null } | { isOpen: false; opens: Transition | null };

interface OpenInterval {
  opens: Transition;
  closes: Transition;
}

const WEEKDAYS: readonly Weekday[] = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];
const LOOKAHEAD_DAYS = 7;

function getTransition(schedule: Schedule, date: CalendarDate, time: TimeOfDay): Transition {
  if (time === "sunrise" || time === "sunset") {
    return { instant: getSunTimes(schedule, date)[time], sunEvent: time };
  }
  const minuteOfDay = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return { instant: getEasternInstant(date, minuteOfDay), sunEvent: null };
}

/** The intervals that start on date, by opening time. */
function getIntervals(schedule: Schedule, date: CalendarDate): OpenInterval[] {
  const weekday = WEEKDAYS[new Date(date).getUTCDay()];
  return schedule.openingHours
    .filter(({ days }) => days.some((day) => day === weekday))
    .flatMap(({ opensAt, closesAt }) => {
      const opens = getTransition(schedule, date, opensAt);
      const closes = getTransition(schedule, date, closesAt);
      if (closes.instant > opens.instant) return [{ opens, closes }];
      // "17:00 to sunset" is empty in winter. It does not run until the next day's sunset.
      if (closesAt === "sunset") return [];
      return [{ opens, closes: getTransition(schedule, addCalendarDays(date, 1), closesAt) }];
    })
    .sort((first, second) => first.opens.instant.getTime() - second.opens.instant.getTime());
}

/** Whether the schedule is open at now, and its next transition. Null without opening hours. */
export function getOpenStatus(schedule: Schedule, now: Date): OpenStatus | null {
  if (schedule.openingHours.length === 0) return null;

  const today = getEasternDate(now);
  let closes: Transition | null = null;
  // Starts a day early, since yesterday's interval can run past midnight.
  for (let dayOffset = -1; dayOffset <= LOOKAHEAD_DAYS; dayOffset += 1) {
    for (const interval of getIntervals(schedule, addCalendarDays(today, dayOffset))) {
      const openUntil: Date = closes?.instant ?? now;
      if (interval.opens.instant > openUntil) {
        return closes ? { isOpen: true, closes } : { isOpen: false, opens: interval.opens };
      }
      if (interval.closes.instant > openUntil) closes = interval.closes;
    }
  }
  if (!closes) return { isOpen: false, opens: null };
  const isOpenAllWeek = getEasternDate(closes.instant) > addCalendarDays(today, LOOKAHEAD_DAYS);
  return { isOpen: true, closes: isOpenAllWeek ? null : closes };
}
