import { configureClient } from "@sassafras/shared/api";

import { registerAdapters } from "../adapters/registry";
import type { Adapters, Unsubscribe } from "../adapters/types";
import { loadFavorites } from "./favorites";
import { startFeed } from "./feed/feedSynchronization";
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

  const stopNetworkMonitor = await startNetworkMonitor();
  const stopFeed = await startFeed();
  await Promise.all([
    loadPacks(),
    loadFavorites(),
    loadVisits(),
    loadWalks(),
    loadParkingChoices(),
    loadWeather(),
  ]);

  return () => [stopNetworkMonitor, stopFeed].forEach((stop) => stop());
}
