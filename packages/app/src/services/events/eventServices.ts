import type { Unsubscribe } from "../../adapters/types";
import { refreshEvents, startEventFeed } from "./eventFeed";
import { startOutcomeToasts } from "./outcomeToasts";
import { loadRegistrations } from "./registrationRecords";
import {
  startRegistrationSynchronization,
  synchronizeRegistrations,
} from "./registrationSynchronization";

/** Never rejects. */
export async function refreshEventsAndRegistrations(): Promise<void> {
  await Promise.all([refreshEvents(), synchronizeRegistrations()]);
}

/** Call it after startAccount. */
export async function startEvents(): Promise<Unsubscribe> {
  // The registrations load first, because they decide which unlisted events the feed keeps.
  await loadRegistrations();
  const stops = [await startEventFeed(), startOutcomeToasts(), startRegistrationSynchronization()];
  return () => stops.forEach((stop) => stop());
}
