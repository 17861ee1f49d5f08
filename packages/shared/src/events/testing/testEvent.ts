import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";

import type { Event } from "../../api";

/** A two-hour walk with 3 seats left. By default it starts in a week. */
export function createTestEvent(overrides: Partial<Event> = {}): Event {
  const startsAt = overrides.startsAt ?? addDays(new Date(), 7).toISOString();
  return {
    id: "bird-walk",
    preserveId: "oak-hill",
    title: "Bird Walk",
    startsAt,
    endsAt: addHours(new Date(startsAt), 2).toISOString(),
    description: "Meet at the kiosk.",
    capacity: 12,
    seatsLeft: 3,
    status: "scheduled",
    ...overrides,
  };
}
