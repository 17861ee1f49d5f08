import type { Event, EventList, Tagged } from "@sassafras/shared/api";
import { create } from "zustand";

export interface EventStoreState {
  list: Tagged<EventList> | null;
  /** The last version of each event that has left the feed and has a registration on this phone. */
  unlistedEvents: Event[];
  /** When the server last confirmed the list, as an ISO date and time. */
  checkedAt: string | null;
  hasRefreshFailed: boolean;
}

export const useEventStore = create<EventStoreState>(() => ({
  list: null,
  unlistedEvents: [],
  checkedAt: null,
  hasRefreshFailed: false,
}));

const NO_EVENTS: Event[] = [];

export function selectListedEvents(state: EventStoreState): Event[] {
  return state.list?.data.events ?? NO_EVENTS;
}

export function selectEvent(state: EventStoreState, eventId: string): Event | undefined {
  const hasId = ({ id }: Event): boolean => id === eventId;
  return selectListedEvents(state).find(hasId) ?? state.unlistedEvents.find(hasId);
}
