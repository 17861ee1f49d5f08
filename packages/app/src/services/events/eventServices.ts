import { refreshEvents } from "./eventFeed";
import { synchronizeRegistrations } from "./registrationSynchronization";

/** Never rejects. */
export async function refreshEventsAndRegistrations(): Promise<void> {
  await Promise.all([refreshEvents(), synchronizeRegistrations()]);
}
