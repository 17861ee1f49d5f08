const MINUTE_MS = 60_000;
/** The turn-back time is announced this long before it. */
const ADVANCE_WARNING_MS = 20 * MINUTE_MS;
/** A shorter walk back needs no warning. */
const MIN_WALK_SECONDS = 120;

export interface DaySchedule {
  sunrise: Date;
  sunset: Date;
  /** The end of the current opening period. Undefined when closed, or when hours are unknown. */
  closesAt: Date | undefined;
}

export interface Deadline {
  kind: "sunset" | "closing";
  time: Date;
}

export type Daylight =
  | { phase: "beforeSunrise"; sunrise: Date }
  | { phase: "day"; deadline: Deadline }
  | { phase: "afterSunset"; closesAt: Date | undefined };

export interface TurnBackWarning {
  deadline: Deadline;
  turnBackAt: Date;
  /** True when a walk back that starts now ends after the deadline. */
  isLate: boolean;
}

/** During the day, the deadline is sunset or closing, whichever is first. */
export function getDaylight({ sunrise, sunset, closesAt }: DaySchedule, now: Date): Daylight {
  if (now < sunrise) return { phase: "beforeSunrise", sunrise };
  if (now >= sunset) return { phase: "afterSunset", closesAt };
  // Hours of "sunrise to sunset" can differ from sunset by rounding.
  const closesFirst = closesAt !== undefined && closesAt.getTime() < sunset.getTime() - MINUTE_MS;
  return {
    phase: "day",
    deadline: closesFirst ? { kind: "closing", time: closesAt } : { kind: "sunset", time: sunset },
  };
}

/** After sunset, only closing remains. */
export function getDeadline(daylight: Daylight): Deadline | undefined {
  if (daylight.phase === "day") return daylight.deadline;
  if (daylight.phase === "afterSunset" && daylight.closesAt) {
    return { kind: "closing", time: daylight.closesAt };
  }
  return undefined;
}

export function getTurnBackWarning(
  daylight: Daylight,
  walkBackSeconds: number,
  now: Date,
): TurnBackWarning | undefined {
  const deadline = getDeadline(daylight);
  if (!deadline || walkBackSeconds < MIN_WALK_SECONDS) return undefined;

  const turnBackAt = new Date(deadline.time.getTime() - walkBackSeconds * 1000);
  const slackMs = turnBackAt.getTime() - now.getTime();
  return slackMs <= ADVANCE_WARNING_MS ? { deadline, turnBackAt, isLate: slackMs < 0 } : undefined;
}
