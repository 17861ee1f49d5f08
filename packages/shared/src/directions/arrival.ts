import type { Notice, Preserve } from "../api";
import { describeOpenStatus } from "../preserves/openStatusText";

export interface ArrivalNote {
  title: string;
  message: string;
}

export function getArrivalTime(departure: Date, drivingSeconds: number): Date {
  return new Date(departure.getTime() + drivingSeconds * 1000);
}

/** Null when the preserve will be open for more than an hour, or has no opening hours. */
export function describeArrival(
  preserve: Preserve,
  notices: readonly Notice[],
  arrival: Date,
): ArrivalNote | null {
  const status = describeOpenStatus(preserve, notices, arrival);
  if (!status || status.kind === "open") return null;
  const title =
    status.kind === "closingSoon" ? "Closes soon after you arrive." : "Closed when you arrive.";
  return { title, message: `${status.detail}.` };
}
