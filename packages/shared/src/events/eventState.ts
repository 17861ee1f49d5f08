import type { Event } from "../api";
import type { RegistrationRecord } from "./registrationRecord";
import { hasEnded, hasStarted } from "./schedule";

export type Availability = "open" | "full" | "started" | "ended" | "cancelled" | "unlisted";

/** Everything that decides how an event is shown to the current user. */
export interface EventState {
  event: Event;
  availability: Availability;
  registration: RegistrationRecord | undefined;
}

export function getAvailability(event: Event, isListed: boolean, now: Date): Availability {
  if (event.status === "cancelled") return "cancelled";
  if (hasEnded(event, now)) return "ended";
  if (!isListed) return "unlisted";
  if (hasStarted(event, now)) return "started";
  return event.seatsLeft === 0 ? "full" : "open";
}

export function isSignUpOpen(availability: Availability): boolean {
  return availability === "open" || availability === "full";
}

/** Also true while the event is in progress: the server's clock decides, not the phone's. */
export function isTakingPlace(availability: Availability): boolean {
  return isSignUpOpen(availability) || availability === "started";
}
