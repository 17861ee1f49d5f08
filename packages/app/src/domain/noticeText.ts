import type { Notice, Trail } from "@sassafras/shared/api";
import { getEasternDate } from "@sassafras/shared/time/easternTime";
import { formatEastern, formatShortDate, formatTime } from "@sassafras/shared/time/format";
import { isNoticeActive } from "@sassafras/shared/trails/notices";

import { findTrail } from "./guidanceText";

function isMidnight(instant: Date): boolean {
  return formatEastern(instant, "HH:mm") === "00:00";
}

/** "7:52 PM" today, and "May 2, 7:52 PM" on another day. */
export function formatMoment(instant: Date, now: Date): string {
  const time = formatTime(instant);
  const isToday = getEasternDate(instant) === getEasternDate(now);
  return isToday ? time : `${formatShortDate(instant, now)}, ${time}`;
}

function formatStart(start: Date, now: Date): string {
  return isMidnight(start) ? formatShortDate(start, now) : formatMoment(start, now);
}

/** The end is exclusive, so midnight means "through" the day before. */
function formatEnd(end: Date, now: Date): string {
  return isMidnight(end)
    ? `through ${formatShortDate(new Date(end.getTime() - 1), now)}`
    : `until ${formatMoment(end, now)}`;
}

function formatPeriod(notice: Notice, now: Date): string {
  const start =
    notice.startsAt === null || isNoticeActive(notice, now)
      ? ""
      : ` from ${formatStart(new Date(notice.startsAt), now)}`;
  const end = notice.endsAt === null ? "" : ` ${formatEnd(new Date(notice.endsAt), now)}`;
  return start + end;
}

/** "Ridge Trail closed through May 9." */
export function formatNoticeTitle(notice: Notice, trails: readonly Trail[], now: Date): string {
  const trailName =
    notice.trailId === null ? undefined : (findTrail(trails, notice.trailId)?.name ?? "Trail");
  const period = formatPeriod(notice, now);
  if (notice.kind === "closure") return `${trailName ?? "Preserve"} closed${period}.`;
  return trailName ? `${trailName} notice${period}.` : `Notice${period}.`;
}
