import type { Event } from "@sassafras/shared/api";
import { getAvailability, type EventState } from "@sassafras/shared/events/eventState";
import { findCurrentRecord } from "@sassafras/shared/events/registrationRecord";
import { hasEnded } from "@sassafras/shared/events/schedule";

import { selectListedEvents, useEventStore } from "../stores/eventStore";
import { useRegistrations } from "../stores/registrationStore";

/** The listed events that have not ended, by start, at preserveId or at every preserve. */
export function useUpcomingEvents(now: Date, preserveId?: string): Event[] {
  return useEventStore(selectListedEvents).filter(
    (event) => !hasEnded(event, now) && (!preserveId || event.preserveId === preserveId),
  );
}

/** The events of the signed-in account's registrations, including those that left the feed. */
export function useRegisteredEvents(): Event[] {
  const listedEvents = useEventStore(selectListedEvents);
  const unlistedEvents = useEventStore((state) => state.unlistedEvents);
  const eventIds = new Set(useRegistrations().map(({ eventId }) => eventId));
  return [...listedEvents, ...unlistedEvents].filter(({ id }) => eventIds.has(id));
}

export function useEventState(event: Event, now: Date): EventState {
  const isListed = useEventStore((state) => !state.unlistedEvents.includes(event));
  const registration = findCurrentRecord(useRegistrations(), event.id);
  return { event, availability: getAvailability(event, isListed, now), registration };
}
