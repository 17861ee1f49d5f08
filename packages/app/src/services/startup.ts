import { configureClient } from "@sassafras/shared/api";

import { registerAdapters } from "../adapters/registry";
import type { Adapters, Unsubscribe } from "../adapters/types";
import { startAccount } from "./account/session";
import { startEvents } from "./events/eventServices";
import { loadFavorites } from "./favorites";
import { startFeed } from "./feed/feedSynchronization";
import { startLiveUpdates } from "./liveUpdates";
import { startNetworkMonitor } from "./network";
import { loadPacks } from "./packs/packStartup";
import { loadParkingChoices } from "./parking";
import { loadVisits } from "./visits";
import { loadWalks } from "./walkRecorder";
import { loadWeather } from "./weather";

/** Loads every store from the phone and starts the background work. Waits for no request. */
export async function startServices(adapters: Adapters, apiBaseUrl: string): Promise<Unsubscribe> {
  registerAdapters(adapters);
  configureClient(apiBaseUrl);

  const stops = [
    await startNetworkMonitor(),
    await startFeed(),
    await startAccount(),
    await startEvents(),
    startLiveUpdates(),
  ];
  await Promise.all([
    loadPacks(),
    loadFavorites(),
    loadVisits(),
    loadWalks(),
    loadParkingChoices(),
    loadWeather(),
  ]);

  return () => stops.forEach((stop) => stop());
}
