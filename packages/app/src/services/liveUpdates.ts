import type { LiveMessage } from "@sassafras/shared/api";
import { AppState } from "react-native";

import type { Unsubscribe } from "../adapters/types";
import { useAccountStore } from "../stores/accountStore";
import { getUserRecords } from "../stores/registrationStore";
import { setSeatsLeft } from "./events/eventFeed";
import { refreshEventsAndRegistrations } from "./events/eventServices";
import { synchronizeRegistrations } from "./events/registrationSynchronization";
import { synchronizeFeed } from "./feed/feedSynchronization";
import { startLiveSocket } from "./liveSocket";

/** A promotion that takes exactly the freed seats changes no count, so no message announces it. */
const WAITLIST_POLL_INTERVAL_MS = 30_000;

function getWaitlistedEventIds(): string[] {
  return getUserRecords(useAccountStore.getState().profile?.id)
    .filter(({ state }) => state === "waitlisted")
    .map(({ eventId }) => eventId);
}

function pollWaitlist(): void {
  const isForeground = AppState.currentState !== "background";
  if (isForeground && getWaitlistedEventIds().length > 0) void synchronizeRegistrations();
}

function handleSeatChange(eventId: string, seatsLeft: number): void {
  setSeatsLeft(eventId, seatsLeft);
  if (getWaitlistedEventIds().includes(eventId)) void synchronizeRegistrations();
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
  const stopSocket = startLiveSocket({ onOpen: handleOpen, onMessage: handleMessage });
  const pollTimer = setInterval(pollWaitlist, WAITLIST_POLL_INTERVAL_MS);
  return () => {
    stopSocket();
    clearInterval(pollTimer);
  };
}
