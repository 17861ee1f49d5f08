import type { Event, Registration, RegistrationRequest, UserProfile } from "@sassafras/shared/api";
import { hasStarted } from "@sassafras/shared/events/schedule";
import { getSeatError } from "@sassafras/shared/events/seats";

import { ReplyError } from "./apiError";

function refuseStartedEvent(event: Event): void {
  if (hasStarted(event, new Date())) {
    throw new ReplyError(409, "event_started", "This event has already started.");
  }
}

/** The fake API's events and registrations, in memory. Tests may change both directly. */
export class FakeEvents {
  readonly registrations: Registration[] = [];
  /** Ids whose cancellation arrived before their request. */
  private readonly cancelledIds = new Set<string>();

  constructor(public events: Event[]) {}

  getEvent(eventId: string): Event {
    const event = this.events.find(({ id }) => id === eventId);
    if (!event) throw new ReplyError(404, "event_not_found", "This event is no longer listed.");
    return event;
  }

  listRegistrations(user: UserProfile): Registration[] {
    return this.registrations.filter(
      ({ userId, eventId }) => userId === user.id && this.events.some(({ id }) => id === eventId),
    );
  }

  register(user: UserProfile, request: RegistrationRequest): Registration {
    const { id, eventId, partySize, phone = null, notes = "" } = request;
    const stored = this.listRegistrations(user).find((other) => other.id === id);
    if (stored) return stored;

    const event = this.getEvent(eventId);
    this.validateRequest(user, id, event);
    const seatError = getSeatError(partySize, event.seatsLeft);
    if (seatError && !request.joinWaitlist)
      throw new ReplyError(409, "not_enough_seats", seatError);

    const registration: Registration = {
      id,
      eventId,
      userId: user.id,
      partySize,
      phone,
      notes,
      state: "waitlisted",
      createdAt: new Date().toISOString(),
    };
    this.registrations.push(registration);
    this.allocateSeats(event);
    return registration;
  }

  cancel(user: UserProfile, id: string): void {
    const registration = this.listRegistrations(user).find((other) => other.id === id);
    if (registration) {
      const event = this.getEvent(registration.eventId);
      refuseStartedEvent(event);
      if (registration.state === "confirmed") event.seatsLeft += registration.partySize;
      registration.state = "cancelled";
      this.allocateSeats(event);
    }
    this.cancelledIds.add(id);
  }

  cancelUpcoming(user: UserProfile): void {
    for (const { id, eventId } of this.listRegistrations(user)) {
      if (!hasStarted(this.getEvent(eventId), new Date())) this.cancel(user, id);
    }
  }

  /** Confirms the earliest waiting parties that fit. */
  allocateSeats(event: Event): void {
    for (const registration of this.registrations) {
      const { eventId, state, partySize } = registration;
      if (eventId !== event.id || state !== "waitlisted" || partySize > event.seatsLeft) continue;
      registration.state = "confirmed";
      event.seatsLeft -= partySize;
    }
  }

  private validateRequest(user: UserProfile, id: string, event: Event): void {
    const isRegistered = this.listRegistrations(user).some(
      ({ eventId, state }) => eventId === event.id && state !== "cancelled",
    );
    if (this.cancelledIds.has(id)) {
      throw new ReplyError(409, "registration_cancelled", "This sign-up was cancelled.");
    }
    if (isRegistered) throw new ReplyError(409, "already_registered", "You've already signed up.");
    if (!user.displayName) throw new ReplyError(409, "display_name_required", "Add your name.");
    if (event.status === "cancelled")
      throw new ReplyError(409, "event_cancelled", "Event cancelled");
    refuseStartedEvent(event);
  }
}
