import type { Notice } from "../api";

export interface Closures {
  /** The closure of the whole preserve that ends last, if any. */
  preserveClosure: Notice | undefined;
  /** Sorted, without duplicates. */
  closedTrailIds: string[];
}

const UPCOMING_WINDOW_MS = 7 * 24 * 60 * 60 * 1000;

function getStartTime(notice: Notice): number {
  return notice.startsAt === null ? Number.MIN_SAFE_INTEGER : Date.parse(notice.startsAt);
}

function getEndTime(notice: Notice): number {
  return notice.endsAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(notice.endsAt);
}

function getSeverityRank(notice: Notice): number {
  if (notice.kind === "advisory") return 2;
  return notice.trailId === null ? 0 : 1;
}

export function isNoticeActive(notice: Notice, now: Date): boolean {
  return getStartTime(notice) <= now.getTime() && now.getTime() < getEndTime(notice);
}

/** The notices in effect at now: preserve closures, then trail closures, then advisories. */
export function getActiveNotices(
  notices: readonly Notice[],
  preserveId: string,
  now: Date,
): Notice[] {
  return notices
    .filter((notice) => notice.preserveId === preserveId && isNoticeActive(notice, now))
    .sort((a, b) => getSeverityRank(a) - getSeverityRank(b) || getEndTime(b) - getEndTime(a));
}

/** The notices that start within seven days of now, earliest first. */
export function getUpcomingNotices(
  notices: readonly Notice[],
  preserveId: string,
  now: Date,
): Notice[] {
  return notices
    .filter((notice) => {
      const delayMs = getStartTime(notice) - now.getTime();
      return notice.preserveId === preserveId && delayMs > 0 && delayMs <= UPCOMING_WINDOW_MS;
    })
    .sort((a, b) => getStartTime(a) - getStartTime(b));
}

/** A preserve closure leaves closedTrailIds unchanged: a visitor inside still needs a route out. */
export function getClosures(notices: readonly Notice[], preserveId: string, now: Date): Closures {
  const closures = getActiveNotices(notices, preserveId, now).filter(
    (notice) => notice.kind === "closure",
  );
  return {
    preserveClosure: closures.find((notice) => notice.trailId === null),
    closedTrailIds: [...new Set(closures.flatMap((notice) => notice.trailId ?? []))].sort(),
  };
}
