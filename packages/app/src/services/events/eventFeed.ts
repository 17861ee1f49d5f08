import { fetchIfChanged, getEvents, zEvent, zEventList, type Event } from "@sassafras/shared/api";
import { z } from "zod";

import type { Unsubscribe } from "../../adapters/types";
import { selectListedEvents, useEventStore } from "../../stores/eventStore";
import { isOnline } from "../../stores/networkStore";
import { useRegistrationStore } from "../../stores/registrationStore";
import { createRetryLoop } from "../retryLoop";
import { defineRecord } from "../storage";

const storedEvents = defineRecord(
  "events",
  1,
  z.object({
    list: z.object({ data: zEventList, etag: z.string().nullable() }),
    unlistedEvents: z.array(zEvent),
    checkedAt: z.iso.datetime(),
  }),
);

/** The known events that have a registration on this phone and are missing from listedEvents. */
function findUnlistedEvents(listedEvents: readonly Event[]): Event[] {
  const state = useEventStore.getState();
  const { records } = useRegistrationStore.getState();
  const listedIds = new Set(listedEvents.map(({ id }) => id));
  return [...state.unlistedEvents, ...selectListedEvents(state)].filter(
    ({ id }) => !listedIds.has(id) && records.some(({ eventId }) => eventId === id),
  );
}

async function refreshOnce(): Promise<void> {
  if (!isOnline()) {
    useEventStore.setState({ hasRefreshFailed: true });
    return;
  }
  const cachedList = useEventStore.getState().list;
  const list = await fetchIfChanged(getEvents, cachedList).catch((error: unknown) => {
    useEventStore.setState({ hasRefreshFailed: true });
    throw error;
  });
  // A seat count that arrived during the request may be newer than the reply.
  if (useEventStore.getState().list !== cachedList) void refreshEvents();

  const unlistedEvents = findUnlistedEvents(list.data.events);
  const content = { list, unlistedEvents, checkedAt: new Date().toISOString() };
  useEventStore.setState({ ...content, hasRefreshFailed: false });
  await storedEvents.write(content);
}

const eventLoop = createRetryLoop(refreshOnce);

/** Never rejects: a failure keeps the last good list and is retried. */
export function refreshEvents(): Promise<void> {
  return eventLoop.run();
}

/** Clears the ETag, which no longer describes the list. */
export function setSeatsLeft(eventId: string, seatsLeft: number): void {
  const { list } = useEventStore.getState();
  if (!list) return;
  const events = list.data.events.map((event) =>
    event.id === eventId ? { ...event, seatsLeft } : event,
  );
  useEventStore.setState({ list: { data: { events }, etag: null } });
}

export async function loadEvents(): Promise<void> {
  const content = await storedEvents.read();
  if (content) useEventStore.setState(content);
}

/** The registrations must be loaded first, because they decide which unlisted events are kept. */
export function startEventFeed(): Unsubscribe {
  return eventLoop.start();
}
