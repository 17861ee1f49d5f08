import type { Notice, Preserve } from "../api";
import { addCalendarDays, getEasternDate } from "../time/easternTime";
import { formatEastern, formatShortDate, formatTime } from "../time/format";
import { getClosures } from "../trails/notices";
import { getOpenStatus, type Transition } from "./openStatus";

const CLOSING_SOON_MS = 60 * 60_000;

export interface OpenStatusText {
  kind: "open" | "closingSoon" | "closed" | "closedByNotice";
  /** For a pill: "Open", "Opens 10 AM". */
  label: string;
  /** "Closes at sunset, 7:52 PM". */
  detail: string;
}

function formatDay(instant: Date, now: Date): string {
  const today = getEasternDate(now);
  const date = getEasternDate(instant);
  if (date === today) return "";
  return date === addCalendarDays(today, 1) ? "tomorrow " : `${formatEastern(instant, "EEEE")} `;
}

function formatTransition({ instant, sunEvent }: Transition, now: Date): string {
  return `${formatDay(instant, now)}at ${sunEvent ? `${sunEvent}, ` : ""}${formatTime(instant)}`;
}

function describeClosure({ endsAt }: Notice, now: Date): string {
  if (endsAt === null) return "Until further notice";
  // endsAt is exclusive, so the last closed day is that of the moment before it.
  return `Through ${formatShortDate(new Date(Date.parse(endsAt) - 1), now)}`;
}

/** Null when the preserve has no opening hours and no closure. A closure overrides the hours. */
export function describeOpenStatus(
  preserve: Preserve,
  notices: readonly Notice[],
  now: Date,
): OpenStatusText | null {
  const { preserveClosure } = getClosures(notices, preserve.id, now);
  if (preserveClosure) {
    const detail = describeClosure(preserveClosure, now);
    return { kind: "closedByNotice", label: "Closed", detail };
  }

  const status = getOpenStatus(preserve, now);
  if (!status) return null;
  if (status.isOpen) {
    if (!status.closes) return { kind: "open", label: "Open", detail: "Open 24 hours" };
    const detail = `Closes ${formatTransition(status.closes, now)}`;
    return status.closes.instant.getTime() - now.getTime() <= CLOSING_SOON_MS
      ? { kind: "closingSoon", label: "Closes soon", detail }
      : { kind: "open", label: "Open", detail };
  }

  if (!status.opens) return { kind: "closed", label: "Closed", detail: preserve.hours };
  const { instant } = status.opens;
  const opensToday = getEasternDate(instant) === getEasternDate(now);
  return {
    kind: "closed",
    label: opensToday ? `Opens ${formatTime(instant).replace(":00", "")}` : "Closed",
    detail: `Opens ${formatTransition(status.opens, now)}`,
  };
}
