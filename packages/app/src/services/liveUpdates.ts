import type { LiveMessage } from "@sassafras/shared/api";

import type { Unsubscribe } from "../adapters/types";
import { useRegistrationStore } from "../stores/registrationStore";
import { setSeatsLeft } from "./events/eventFeed";
import { refreshEventsAndRegistrations } from "./events/eventServices";
import { synchronizeRegistrations } from "./events/registrationSynchronization";
import { synchronizeFeed } from "./feed/feedSynchronization";
import { startLiveSocket } from "./liveSocket";

function handleSeatChange(eventId: string, seatsLeft: number): void {
  setSeatsLeft(eventId, seatsLeft);
  const isWaitlisted = useRegistrationStore
    .getState()
    .records.some((record) => record.eventId === eventId && record.state === "waitlisted");
  if (isWaitlisted) void synchronizeRegistrations();
}

function handleMessage({ type, eventId, seatsLeft }: LiveMessage): void {
  if (type === "release") void synchronizeFeed();
  else if (type === "events") void refreshEventsAndRegistrations();
  else if (eventId !== undefined && seatsLeft !== undefined) handleSeatChange(eventId, seatsLeft);
}

function handleOpen(): void {
  void synchronizeFeed();
  void refreshEventsAndRegistrations();
}

/** Applies seat counts, event changes and new releases, which include closures, as they happen. */
export function startLiveUpdates(): Unsubscribe {
  return startLiveSocket({ onOpen: handleOpen, onMessage: handleMessage });
}
