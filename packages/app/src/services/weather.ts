import { getWeather, toApiError, zWeatherSnapshot } from "@sassafras/shared/api";
import { getCacheState } from "@sassafras/shared/weather/cacheState";

import type { Unsubscribe } from "../adapters/types";
import { storeSnapshot, setWeatherFailure, useWeatherStore } from "../stores/weatherStore";
import { startRetryLoop } from "./retryLoop";
import { defineCollection } from "./storage";

const snapshotRecords = defineCollection("weather", 1, zWeatherSnapshot);

export async function loadWeather(): Promise<void> {
  const { records } = await snapshotRecords.readAll();
  records.forEach(storeSnapshot);
}

/** Never rejects: it writes the snapshot or the failure to the store. */
export async function refreshWeather(preserveId: string): Promise<void> {
  try {
    const { data: snapshot } = await getWeather({ query: { preserveId } });
    storeSnapshot(snapshot);
    const isExpired = getCacheState(snapshot.fetchedAt, new Date()) === "expired";
    setWeatherFailure(preserveId, isExpired ? "providerDown" : null);
    // When the disk is full, the snapshot is still shown from memory.
    await Promise.allSettled([snapshotRecords.write(preserveId, snapshot)]);
  } catch (error) {
    setWeatherFailure(
      preserveId,
      toApiError(error).kind === "server" ? "providerDown" : "unreachable",
    );
  }
}

/** Requests the weather of preserveId, with backoff, until the store has a fresh snapshot. */
export function refreshWeatherUntilFresh(preserveId: string): Unsubscribe {
  const loop = startRetryLoop(async () => {
    await refreshWeather(preserveId);
    // While the provider is down, the server answers with its last snapshot.
    const snapshot = useWeatherStore.getState().snapshotsByPreserveId[preserveId];
    if (!snapshot || getCacheState(snapshot.fetchedAt, new Date()) !== "fresh") {
      throw new Error(`No fresh snapshot for preserveId ${preserveId}`);
    }
  });
  return loop.stop;
}
