import { configureClient } from "@sassafras/shared/api";

import { registerAdapters } from "../adapters/registry";
import type { Adapters, Unsubscribe } from "../adapters/types";
import { loadAccount, startAccountSynchronization } from "./account/session";
import { loadEvents, startEventFeed } from "./events/eventFeed";
import { startOutcomeToasts } from "./events/outcomeToasts";
import { loadRegistrations } from "./events/registrationRecords";
import { startRegistrationSynchronization } from "./events/registrationSynchronization";
import { loadFavorites } from "./favorites";
import { loadFeed, startFeedSynchronization } from "./feed/feedSynchronization";
import { startLiveUpdates } from "./liveUpdates";
import { startNetworkMonitor } from "./network";
import { loadPacks } from "./packs/packStartup";
import { loadParkingChoices } from "./parking";
import { showToast } from "./prompts";
import { loadVisits } from "./visits";
import { loadWalks } from "./walkRecorder";
import { loadWeather } from "./weather";

/** Never rejects: a read that fails at every launch must not block the rest of the app. */
async function loadStores(): Promise<void> {
  const results = await Promise.allSettled([
    loadFeed().finally(loadPacks),
    loadAccount(),
    loadRegistrations(),
    loadEvents(),
    loadFavorites(),
    loadVisits(),
    loadWalks(),
    loadParkingChoices(),
    loadWeather(),
  ]);
  if (results.some(({ status }) => status === "rejected")) {
    showToast("Some saved items could not be read. Reopen the app to try again.");
  }
}

/** Loads every store from the phone, then starts the background work. Waits for no request. */
export async function startServices(adapters: Adapters, apiBaseUrl: string): Promise<Unsubscribe> {
  registerAdapters(adapters);
  configureClient(apiBaseUrl);

  const [stopNetworkMonitor] = await Promise.all([startNetworkMonitor(), loadStores()]);
  const stops = [
    stopNetworkMonitor,
    startFeedSynchronization(),
    startAccountSynchronization(),
    startEventFeed(),
    startOutcomeToasts(),
    startRegistrationSynchronization(),
    startLiveUpdates(),
  ];
  return () => stops.forEach((stop) => stop());
}
