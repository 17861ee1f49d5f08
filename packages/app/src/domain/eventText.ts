import type { Event } from "@sassafras/shared/api";
import {
  isTakingPlace,
  type Availability,
  type EventState,
} from "@sassafras/shared/events/eventState";
import { isActive, type RegistrationRecord } from "@sassafras/shared/events/registrationRecord";
import { formatSeatsLeft } from "@sassafras/shared/events/seats";

import type { PillProps } from "../components/ui";

const LOW_SEAT_COUNT = 5;

export type RegistrationStatus = "confirmed" | "waitlisted" | "pending" | "failed" | "cancelling";

export const REGISTRATION_PILLS = {
  confirmed: { label: "Registered", tone: "success", icon: "checkmark-circle" },
  waitlisted: { label: "On the waitlist", tone: "warning", icon: "hourglass" },
  pending: { label: "Pending", tone: "warning", icon: "time" },
  failed: { label: "Sign-up failed", tone: "danger", icon: "alert-circle" },
  cancelling: { label: "Cancellation pending", tone: "neutral", icon: "time" },
} as const satisfies Record<RegistrationStatus, PillProps>;

const AVAILABILITY_PILLS: Record<Exclude<Availability, "open">, PillProps> = {
  full: { label: "Full · join the waitlist" },
  started: { label: "In progress" },
  ended: { label: "Ended" },
  cancelled: { label: "Event cancelled", tone: "danger" },
  unlisted: { label: "No longer listed", tone: "danger" },
};

export function getRegistrationStatus(record: RegistrationRecord): RegistrationStatus {
  return record.isCancellationPending || record.state === "cancelled" ? "cancelling" : record.state;
}

export function formatParty({ partySize }: RegistrationRecord): string {
  return `Party of ${partySize}`;
}

export function getSeatPill({ seatsLeft }: Event): PillProps {
  const tone = seatsLeft <= LOW_SEAT_COUNT ? "warning" : "neutral";
  return { label: formatSeatsLeft(seatsLeft), tone };
}

/** The user's registration when there is one for an event that takes place, or else the seats. */
export function getEventPills({ event, availability, registration }: EventState): PillProps[] {
  if (!registration || !isTakingPlace(availability)) {
    return [availability === "open" ? getSeatPill(event) : AVAILABILITY_PILLS[availability]];
  }
  const statusPill = REGISTRATION_PILLS[getRegistrationStatus(registration)];
  return isActive(registration) ? [statusPill, { label: formatParty(registration) }] : [statusPill];
}
