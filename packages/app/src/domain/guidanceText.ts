import type { Trail } from "@sassafras/shared/api";
import { formatTime } from "@sassafras/shared/time/format";
import type { Daylight, TurnBackWarning } from "@sassafras/shared/trails/daylight";
import type { Maneuver, TurnDirection } from "@sassafras/shared/trails/maneuvers";
import type { NearestTrail } from "@sassafras/shared/trails/nearestTrail";
import { getCompassPoint } from "@sassafras/shared/trails/position";
import { formatDuration, formatShortDistance } from "@sassafras/shared/units/format";

const TURN_LABELS: Record<TurnDirection, string> = {
  straight: "Straight",
  slightLeft: "Bear left",
  left: "Left",
  slightRight: "Bear right",
  right: "Right",
};

export function findTrail(trails: readonly Trail[], id: string | undefined): Trail | undefined {
  return trails.find((trail) => trail.id === id);
}

/** "200 ft northeast". */
export function formatDirection(vector: {
  distanceMeters: number;
  bearingDegrees: number;
}): string {
  return `${formatShortDistance(vector.distanceMeters)} ${getCompassPoint(vector.bearingDegrees)}`;
}

/** "Left onto Creek Trail". */
export function formatManeuver(maneuver: Maneuver, trails: readonly Trail[]): string {
  const name = findTrail(trails, maneuver.trailId)?.name;
  const target = maneuver.isSameTrail
    ? `to stay on ${name ?? "the path"}`
    : `onto ${name ?? "an unblazed path"}`;
  return `${TURN_LABELS[maneuver.direction]} ${target}`;
}

/** "Creek Trail is 200 ft northeast." */
export function formatNearestTrail(nearest: NearestTrail, trails: readonly Trail[]): string {
  const name = findTrail(trails, nearest.trailId)?.name ?? "An unblazed path";
  return `${name} is ${formatDirection(nearest)}.`;
}

/** "45 s", then "2 min". */
export function formatAge(ageMs: number): string {
  const seconds = Math.floor(ageMs / 1000);
  return seconds < 60 ? `${seconds} s` : formatDuration(seconds);
}

function formatCountdown(time: Date, eventName: string, now: Date): string {
  return `${formatDuration((time.getTime() - now.getTime()) / 1000)} until ${eventName}`;
}

export function formatDaylight(daylight: Daylight, now: Date): string {
  switch (daylight.phase) {
    case "beforeSunrise":
      return `Sunrise at ${formatTime(daylight.sunrise)}`;
    case "day":
      return formatCountdown(daylight.deadline.time, daylight.deadline.kind, now);
    case "afterSunset":
      return daylight.closesAt
        ? formatCountdown(daylight.closesAt, "closing", now)
        : "The sun has set";
  }
}

export function formatTurnBackWarning(
  { deadline, turnBackAt, isLate }: TurnBackWarning,
  lotName: string,
  walkBackSeconds: number,
): { title: string; message: string } {
  const walkBack = `${lotName} is ${formatDuration(walkBackSeconds)} away`;
  const limit = `${deadline.kind} is at ${formatTime(deadline.time)}`;
  return isLate
    ? {
        title: "Turn back now.",
        message: `${walkBack} and ${limit}. The time to turn back was ${formatTime(turnBackAt)}.`,
      }
    : { title: `Turn back by ${formatTime(turnBackAt)}.`, message: `${walkBack} and ${limit}.` };
}
